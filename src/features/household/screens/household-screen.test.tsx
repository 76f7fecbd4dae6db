import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { buildCalculation } from "@test/household/calculations";
import { renderApp, setAppState } from "@test/render-app";
import { renderSaved, storeSpouse } from "@test/storage/saved-accounts";
import { storeAccount, storeProfile } from "@test/stored-data";
import { pressButton } from "@test/user-actions";

async function storeCouple() {
  await storeSpouse();
  await storeAccount(buildCalculation("PPF"));
  await storeAccount(buildCalculation("MIS"), { name: "Income", profileId: "spouse" });
}

async function renderHousehold() {
  const user = await renderSaved();
  await pressButton(user, "Whole family");
  return user;
}

it("names the active profile's next event on Home", async () => {
  await storeProfile();
  await storeCouple();

  await renderApp();

  expect(await screen.findByText("1 account · PPF deposit 1 Apr")).toBeOnTheScreen();
});

it("totals only the active profile on Saved", async () => {
  await storeCouple();

  await renderSaved();

  expect(screen.getByText("₹1,50,000")).toBeOnTheScreen();
});

it("updates the totals when the app returns on a later day", async () => {
  await storeCouple();
  const services = createFakeServices();
  await renderSaved(services);

  services.clock.setNow("2027-03-31T10:00");
  await setAppState("active");

  expect(screen.getByText("₹1,60,650")).toBeOnTheScreen();
});

it("totals every member on Whole family", async () => {
  await storeCouple();

  await renderHousehold();

  expect(screen.getByRole("img", { name: "Chart: ₹10.5L savings" })).toBeOnTheScreen();
});

it("opens the account of a timeline row", async () => {
  await storeCouple();
  const user = await renderHousehold();

  await pressButton(user, /^Income, Payout · Spouse, 1\sFeb\s2027, \+₹5,550/);

  expect(screen.getByLabelText("Deposit")).toHaveDisplayValue("9,00,000");
});

it("shows the rest of a long month on request", async () => {
  await Promise.all(Array.from({ length: 9 }, () => storeAccount(buildCalculation("MIS"))));
  const user = await renderHousehold();

  await pressButton(user, "Show 3 more, February 2027");

  expect(screen.getAllByRole("button", { name: /Payout · Me, 1\sFeb/ })).toHaveLength(9);
});

it("shows the empty state when every account is a plan", async () => {
  await storeAccount(buildCalculation("FD"), { isPlan: true });

  await renderHousehold();

  expect(screen.getByText("Nothing to add up yet")).toBeOnTheScreen();
});
