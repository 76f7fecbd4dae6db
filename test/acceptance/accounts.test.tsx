import { screen } from "@testing-library/react-native";

import { UNDO_WINDOW_MS } from "@/features/accounts/delete-with-undo";

import { createFakeServices } from "../fakes/fake-services";
import { advanceTimers, renderApp, restartApp } from "../render-app";
import {
  openAccount,
  queryAccountRow,
  selectRowAction,
  switchProfile,
} from "../storage/saved-accounts";
import { openTab, pressButton, replaceText, saveAsAccount } from "../user-actions";

/** Saves the default FD from Home, and ends on the Saved tab. */
async function saveFd(user) {
  await pressButton(user, "Fixed deposit");
  await pressButton(user, "Calculate");
  await saveAsAccount(user, "Bank FD");
  await pressButton(user, "Back");
  await pressButton(user, "Back");
  await openTab(user, "Saved");
}

it("acceptance 8: an FD saved under Spouse is not listed under Me", async () => {
  const user = await renderApp();
  await pressButton(user, /^Switch profile/);
  await pressButton(user, "Add profile");
  await replaceText(user, "Name", "Spouse");
  await pressButton(user, "Save");
  await saveFd(user);
  expect(queryAccountRow("Bank FD")).toBeOnTheScreen();

  await switchProfile(user, "Me");

  expect(queryAccountRow("Bank FD")).toBeNull();
  expect(screen.getByText("Calculate and tap Save")).toBeOnTheScreen();
});

it("acceptance 9: saving a new rate changes the listed maturity and update date", async () => {
  await saveFd(await renderApp(createFakeServices({ now: "2027-01-02T10:00" })));
  const user = await restartApp();
  await openTab(user, "Saved");
  expect(queryAccountRow("Bank FD")).toHaveAccessibleName(
    "Bank FD, Maturity ₹1,36,354, Updated 2 Jan 2027",
  );

  await openAccount(user, "Bank FD");
  await replaceText(user, "Interest rate", "8");
  await pressButton(user, "Save");
  await pressButton(user, "Back");

  expect(queryAccountRow("Bank FD")).toHaveAccessibleName(
    "Bank FD, Maturity ₹1,48,595, Updated today",
  );
});

it("acceptance 10: Undo restores a deleted account", async () => {
  const user = await renderApp();
  await saveFd(user);
  await selectRowAction(user, "Bank FD", "Delete");
  expect(queryAccountRow("Bank FD")).toBeNull();

  await pressButton(user, "Undo");
  await advanceTimers(UNDO_WINDOW_MS);

  expect(queryAccountRow("Bank FD")).toBeOnTheScreen();
});

it("acceptance 10: without Undo the account is gone after a restart", async () => {
  const user = await renderApp();
  await saveFd(user);
  await selectRowAction(user, "Bank FD", "Delete");
  await advanceTimers(UNDO_WINDOW_MS);

  await openTab(await restartApp(), "Saved");

  expect(screen.getByText("Calculate and tap Save")).toBeOnTheScreen();
});
