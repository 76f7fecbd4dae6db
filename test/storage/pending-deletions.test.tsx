import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import { UNDO_WINDOW_MS } from "@/features/accounts/delete-with-undo";

import { queryAccountRow, renderSaved, selectRowAction, storeNsc } from "./saved-accounts";
import { failStorageCall, listStoredAccountNames } from "./storage-faults";
import { advanceTimers, restartApp, setAppState } from "../render-app";
import { openTab, pressButton } from "../user-actions";

async function renderWithPendingDeletion() {
  await Promise.all(["First", "Second", "Third"].map((name) => storeNsc(name)));
  const user = await renderSaved();
  await selectRowAction(user, "First", "Delete");
  return user;
}

it("hides the account but keeps it in storage during the undo window", async () => {
  await renderWithPendingDeletion();

  await advanceTimers(UNDO_WINDOW_MS - 1000);

  expect(queryAccountRow("First")).toBeNull();
  expect(await listStoredAccountNames()).toEqual(["First", "Second", "Third"]);
});

it("gives haptic feedback", async () => {
  await renderWithPendingDeletion();

  expect(notificationAsync).toHaveBeenLastCalledWith("warning");
});

it("commits or undoes each of several deletions independently", async () => {
  const user = await renderWithPendingDeletion();
  await selectRowAction(user, "Second", "Delete");
  await selectRowAction(user, "Third", "Delete");

  await pressButton(user, "Undo deleting Second");
  await advanceTimers(UNDO_WINDOW_MS);

  expect(await listStoredAccountNames()).toEqual(["Second"]);
});

it("starts a new undo window when an account is deleted again after Undo", async () => {
  const user = await renderWithPendingDeletion();
  await advanceTimers(UNDO_WINDOW_MS / 2);
  await pressButton(user, "Undo");

  await selectRowAction(user, "First", "Delete");
  await advanceTimers(UNDO_WINDOW_MS - 1000);

  expect(await listStoredAccountNames()).toContain("First");
});

it("commits every pending deletion when the app enters the background", async () => {
  const user = await renderWithPendingDeletion();
  await selectRowAction(user, "Second", "Delete");

  await setAppState("background");

  expect(await listStoredAccountNames()).toEqual(["Third"]);
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

it("keeps the account when the process is killed during the undo window", async () => {
  await renderWithPendingDeletion();

  const user = await restartApp();
  await openTab(user, "Saved");

  expect(queryAccountRow("First")).toBeOnTheScreen();
});

it("restores the row with an error toast when the removal fails", async () => {
  await renderWithPendingDeletion();
  failStorageCall();

  await advanceTimers(UNDO_WINDOW_MS);

  expect(screen.getByText("Couldn’t delete “First”. It’s back in your list.")).toBeOnTheScreen();
  expect(queryAccountRow("First")).toBeOnTheScreen();
});
