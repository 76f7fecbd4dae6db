import { screen } from "@testing-library/react-native";

import {
  openAccount,
  openProfiles,
  queryAccountRow,
  renderSaved,
  selectRowAction,
  storeNsc,
  storeSpouse,
  switchProfile,
} from "./saved-accounts";
import { failStorageCall } from "./storage-faults";
import { openTab, pressButton, replaceText, saveAsAccount } from "../user-actions";

const SAVE_ERROR = /^Couldn’t save\. Nothing was changed/;

async function renderWithFailingWrite() {
  await storeSpouse();
  await storeNsc("Certificate");
  const user = await renderSaved();
  failStorageCall();
  return user;
}

describe("a failed write shows an error toast and", () => {
  it("keeps the name typed for a new account", async () => {
    const user = await renderWithFailingWrite();
    await openTab(user, "Home");
    await pressButton(user, "NSC");
    await pressButton(user, "Calculate");

    await saveAsAccount(user, "School fees");

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText("Account name")).toHaveDisplayValue("School fees");
  });

  it("keeps the edits in a saved account's form", async () => {
    const user = await renderWithFailingWrite();
    await openAccount(user, "Certificate");
    await replaceText(user, "Deposit", "200000");

    await pressButton(user, "Save");

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText("Deposit")).toHaveDisplayValue("2,00,000");
  });

  it("keeps the name typed for a rename", async () => {
    const user = await renderWithFailingWrite();
    await selectRowAction(user, "Certificate", "Rename");
    await replaceText(user, "Account name", "School fees");

    await pressButton(user, "Rename");

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText("Account name")).toHaveDisplayValue("School fees");
  });

  it("lists no duplicate", async () => {
    const user = await renderWithFailingWrite();

    await selectRowAction(user, "Certificate", "Duplicate");

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(queryAccountRow("Certificate copy")).toBeNull();
  });

  it("keeps a moved account in its list", async () => {
    const user = await renderWithFailingWrite();
    await selectRowAction(user, "Certificate", "Move to another profile");

    await pressButton(user, "Spouse");

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(queryAccountRow("Certificate")).toBeOnTheScreen();
  });

  it("keeps the active profile", async () => {
    const user = await renderWithFailingWrite();

    await switchProfile(user, "Spouse");

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Switch profile, Me" })).toBeOnTheScreen();
  });

  it("keeps the name typed for a new profile", async () => {
    const user = await renderWithFailingWrite();
    await pressButton(user, /^Switch profile/);
    await pressButton(user, "Add profile");
    await replaceText(user, "Name", "Father");

    await pressButton(user, "Save");

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Father");
  });

  it("keeps the edits to a profile", async () => {
    const user = await renderWithFailingWrite();
    await openProfiles(user);
    await pressButton(user, "Spouse");
    await replaceText(user, "Name", "Wife");

    await pressButton(user, "Save");

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Wife");
  });

  it("keeps a deleted profile in the list", async () => {
    const user = await renderWithFailingWrite();
    await openProfiles(user);
    await pressButton(user, "Delete Spouse");

    await pressButton(user, "Delete profile");

    expect(screen.getByText("Couldn’t delete “Spouse”. Please try again.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Spouse" })).toBeOnTheScreen();
  });
});
