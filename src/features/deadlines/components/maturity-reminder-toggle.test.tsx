import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp } from "@test/render-app";
import { storeAccount, storeProfile } from "@test/stored-data";
import { openTab, pressButton } from "@test/user-actions";

const TOGGLE_QUERY = { name: "Remind me at maturity" };
const NSC = { type: "NSC", input: { startDate: "2022-02-20", annualRate: 7, principal: 100_000 } };

async function openAccountResult({ permission = "undetermined", isPlan = false } = {}) {
  await storeProfile();
  await storeAccount(NSC, { name: "Certificate", isPlan });
  const services = createFakeServices();
  services.scheduler.permission = permission;
  const user = await renderApp(services);
  await openTab(user, "Saved");
  await pressButton(user, /^Certificate/);
  await pressButton(user, "Calculate");
  return { user, scheduler: services.scheduler };
}

it("schedules the dates that the row names", async () => {
  const { user, scheduler } = await openAccountResult();

  await user.press(screen.getByRole("switch", TOGGLE_QUERY));

  expect(screen.getByText("Reminds on 13 and 20 Feb")).toBeOnTheScreen();
  expect(scheduler.pendingNotifications.size).toBe(2);
});

it("is disabled, with a hint, when the permission is denied", async () => {
  await openAccountResult({ permission: "denied" });

  expect(screen.getByRole("switch", TOGGLE_QUERY)).toBeDisabled();
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

it("is absent for a plan", async () => {
  await openAccountResult({ isPlan: true });

  expect(screen.queryByRole("switch", TOGGLE_QUERY)).toBeNull();
});
