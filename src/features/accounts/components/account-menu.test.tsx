import { screen } from "@testing-library/react-native";

import {
  openAccount,
  queryAccountRow,
  renderSaved,
  selectRowAction,
  storeNsc,
  storeSpouse,
  switchProfile,
} from "@test/storage/saved-accounts";
import { pressButton, replaceText } from "@test/user-actions";

beforeEach(() => storeNsc("Certificate"));

it("renames an account without changing its update date", async () => {
  const user = await renderSaved();
  await selectRowAction(user, "Certificate", "Rename");
  await replaceText(user, "Account name", "  School   fees ");

  await pressButton(user, "Rename");

  expect(queryAccountRow("School fees")).toHaveTextContent(/Updated 5 Dec 2026/);
});

it("lists a duplicate beside its original", async () => {
  const user = await renderSaved();

  await selectRowAction(user, "Certificate", "Duplicate");

  expect(queryAccountRow("Certificate")).toBeOnTheScreen();
  expect(queryAccountRow("Certificate copy")).toHaveTextContent(/₹1,44,903/);
});

it("makes a duplicate a plan and says so", async () => {
  const user = await renderSaved();

  await selectRowAction(user, "Certificate", "Duplicate");

  expect(queryAccountRow("Certificate copy")).toHaveTextContent(/Plan/);
  expect(screen.getByText(/^“Certificate copy” added as a plan/)).toBeOnTheScreen();
});

it("moves an account to another profile", async () => {
  await storeSpouse();
  const user = await renderSaved();
  await selectRowAction(user, "Certificate", "Move to another profile");

  await pressButton(user, "Spouse");

  expect(queryAccountRow("Certificate")).toBeNull();
  await switchProfile(user, "Spouse");
  expect(queryAccountRow("Certificate")).toBeOnTheScreen();
});

it("offers no move while there is one profile", async () => {
  const user = await renderSaved();

  await pressButton(user, "Options for Certificate");

  expect(screen.queryByText("Move to another profile")).toBeNull();
});

it("marks a held account as a plan", async () => {
  const user = await renderSaved();

  await selectRowAction(user, "Certificate", "Mark as a plan");

  expect(queryAccountRow("Certificate")).toHaveTextContent(/Plan/);
});

it("marks a plan as held", async () => {
  await storeNsc("Next year", { isPlan: true });
  const user = await renderSaved();

  await selectRowAction(user, "Next year", "Mark as one I have");

  expect(queryAccountRow("Next year")).not.toHaveTextContent(/Plan/);
});

describe("in the header of a form with unsaved edits", () => {
  async function renderEditedForm() {
    const user = await renderSaved();
    await openAccount(user, "Certificate");
    await replaceText(user, "Deposit", "200000");
    return user;
  }

  it("keeps the edits through a rename", async () => {
    const user = await renderEditedForm();
    await pressButton(user, "Account options");
    await pressButton(user, "Rename");
    await replaceText(user, "Account name", "School fees");

    await pressButton(user, "Rename");

    expect(screen.getByRole("heading", { name: "School fees" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Deposit")).toHaveDisplayValue("2,00,000");
  });

  it("closes the form on Delete", async () => {
    const user = await renderEditedForm();
    await pressButton(user, "Account options");

    await pressButton(user, "Delete");

    expect(screen.getByText("Calculate and tap Save")).toBeOnTheScreen();
  });

  it("closes the result and the form on Delete", async () => {
    const user = await renderEditedForm();
    await pressButton(user, "Calculate");
    await pressButton(user, "Account options");

    await pressButton(user, "Delete");

    expect(screen.getByText("Calculate and tap Save")).toBeOnTheScreen();
  });
});
