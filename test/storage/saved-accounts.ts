import { screen } from "@testing-library/react-native";

import { renderApp } from "@test/render-app";
import { storeAccount, storeProfile } from "@test/stored-data";
import { openTab, pressButton } from "@test/user-actions";

/** Matures at ₹1,44,903. */
export const NSC_CALCULATION = {
  type: "NSC",
  input: { principal: 100_000, annualRate: 7.7, startDate: "2026-12-05" },
};

export function storeNsc(name, overrides) {
  return storeAccount(NSC_CALCULATION, { name, ...overrides });
}

export function storeSpouse() {
  return storeProfile({ id: "spouse", name: "Spouse", createdAt: "2026-12-20T04:30:00.000Z" });
}

/** Stores the profile "Me", starts the app and opens the Saved tab. */
export async function renderSaved(services) {
  await storeProfile();
  const user = await renderApp(services);
  await openTab(user, "Saved");
  return user;
}

export function queryAccountRow(name) {
  return screen.queryByRole("button", { name: new RegExp(`^${name}, `) });
}

export async function openAccount(user, name) {
  await pressButton(user, new RegExp(`^${name}, `));
}

export async function selectRowAction(user, accountName, actionName) {
  await pressButton(user, `Options for ${accountName}`);
  await pressButton(user, actionName);
}

export async function switchProfile(user, name) {
  await pressButton(user, /^Switch profile/);
  await pressButton(user, name);
}

export async function openProfiles(user) {
  await pressButton(user, /^Switch profile/);
  await pressButton(user, "Manage");
}
