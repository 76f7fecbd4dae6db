import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { advanceTimers, renderApp } from "@test/render-app";
import { storeSpouse } from "@test/storage/saved-accounts";
import { interceptStorageCalls, listStoredAccountNames } from "@test/storage/storage-faults";
import { getStoreState } from "@test/storage/store-state";
import { storeProfile } from "@test/stored-data";
import { pressButton, saveAsAccount, selectOption } from "@test/user-actions";

async function renderNscResult(services) {
  const user = await renderApp(services);
  await pressButton(user, "NSC");
  await pressButton(user, "Calculate");
  return user;
}

describe("Save as account", () => {
  it("stores one account on a double tap", async () => {
    const user = await renderNscResult();
    interceptStorageCalls((runCall) =>
      new Promise((resolve) => setTimeout(resolve, 1000)).then(runCall),
    );

    await saveAsAccount(user, "Certificate");
    await pressButton(user, "Save");
    await advanceTimers(3000);

    expect(await listStoredAccountNames()).toEqual(["Certificate"]);
  });

  it("stores a plan under the chosen profile", async () => {
    await storeProfile();
    await storeSpouse();
    const user = await renderNscResult();
    await pressButton(user, "Save as account");
    await selectOption(user, "Only planning");
    await selectOption(user, "Spouse");

    await pressButton(user, "Save");

    expect(getStoreState().accounts).toMatchObject([{ profileId: "spouse", isPlan: true }]);
  });
});

describe("Share", () => {
  it("sends the inputs, the figures and the disclaimer", async () => {
    const services = createFakeServices();
    const user = await renderNscResult(services);

    await pressButton(user, "Share");

    expect(services.sharer.shareFile.mock.lastCall[0].content).toMatch(
      /Deposit: ₹1,00,000.*Maturity amount: ₹1,44,903.*not guaranteed/s,
    );
  });

  it("ignores a second tap while the share sheet is open", async () => {
    const services = createFakeServices();
    services.sharer.shareFile.mockReturnValue(new Promise(() => {}));
    const user = await renderNscResult(services);

    await pressButton(user, "Share");
    await pressButton(user, "Share");

    expect(services.sharer.shareFile).toHaveBeenCalledTimes(1);
  });

  it("shows an error toast when sharing fails", async () => {
    const services = createFakeServices();
    services.sharer.shareFile.mockRejectedValue(new Error("Disk full"));
    const user = await renderNscResult(services);

    await pressButton(user, "Share");

    expect(screen.getByText("Couldn’t share this. Please try again.")).toBeOnTheScreen();
  });
});
