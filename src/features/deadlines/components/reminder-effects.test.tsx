import { act, screen } from "@testing-library/react-native";

import { updateAccountCalculation } from "@/core/stores/account-writes";
import { deleteProfile } from "@/core/stores/profile-writes";
import { createFakeServices } from "@test/fakes/fake-services";
import { buildTaxInput } from "@test/reference-cases/tax-input-builder";
import { renderApp } from "@test/render-app";
import { storeAccount, storeProfile } from "@test/stored-data";
import { pressButton } from "@test/user-actions";

const DEADLINE_ID = "deadline:2026-27-RETURN:2027-07-24";

const TAP_TARGETS = [
  [DEADLINE_ID, "Tax deadlines"],
  ["salary:2026-12:2027-01-01", "Salary tax"],
  ["maturity:deleted-account:2027-01-09", "Whole family"],
  ["unknown", "Tax deadlines"],
];

function buildNsc(startDate) {
  return { type: "NSC", input: { startDate, annualRate: 7, principal: 100_000 } };
}

describe("a notification tap", () => {
  beforeEach(async () => {
    await storeProfile();
    const input = buildTaxInput({ fy: "2026-27", yearlySalary: 1_200_000 });
    await storeAccount({ type: "INCOME_TAX", input }, { name: "Salary tax" });
  });

  it.each(TAP_TARGETS)("on %s opens %j in a running app", async (notificationId, heading) => {
    const services = createFakeServices();
    await renderApp(services);

    await act(async () => services.scheduler.emitTap(notificationId));

    expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
  });

  it.each(TAP_TARGETS)("on %s opens %j from a cold start", async (notificationId, heading) => {
    const services = createFakeServices();
    services.scheduler.launchNotificationId = notificationId;

    await renderApp(services);

    expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
  });

  it("closes an open calculator to show Deadlines", async () => {
    const services = createFakeServices();
    const user = await renderApp(services);
    await pressButton(user, "NSC");

    await act(async () => services.scheduler.emitTap(DEADLINE_ID));

    expect(screen.getByRole("heading", { name: "Tax deadlines" })).toBeOnTheScreen();
  });
});

describe("an inactive profile's maturity reminder", () => {
  async function renderWithMaturingAccount() {
    await storeProfile();
    await storeProfile({ id: "father", name: "Father", createdAt: "2027-01-01T00:00:00.000Z" });
    const account = await storeAccount(buildNsc("2022-02-20"), {
      profileId: "father",
      hasMaturityReminder: true,
    });
    const services = createFakeServices();
    services.scheduler.permission = "granted";
    await renderApp(services);
    return { ...services, account };
  }

  it("moves when the account's maturity date changes", async () => {
    const { scheduler, clock, account } = await renderWithMaturingAccount();

    await act(() => updateAccountCalculation(account.id, buildNsc("2022-05-20"), clock.getNow()));

    expect([...scheduler.pendingNotifications.values()]).toMatchObject([
      { triggerTime: new Date("2027-05-13T09:00") },
      { triggerTime: new Date("2027-05-20T09:00") },
    ]);
  });

  it("is cancelled when the profile is deleted", async () => {
    const { scheduler } = await renderWithMaturingAccount();

    await act(() => deleteProfile("father"));

    expect(scheduler.cancelNotification).toHaveBeenCalledTimes(2);
  });
});
