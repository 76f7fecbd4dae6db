import { screen } from "@testing-library/react-native";

import {
  NSC_CALCULATION,
  openAccount,
  renderSaved,
  selectRowAction,
  storeNsc,
  storeSpouse,
} from "./saved-accounts";
import { dumpStorage } from "./storage-faults";
import { storeAccount, storeProfile } from "../stored-data";
import { openTab, pressButton, replaceText, saveAsAccount } from "../user-actions";

describe("with 1,000 accounts", () => {
  const LIMIT_MESSAGE = "You can keep up to 1,000 accounts. Delete one to save another.";

  beforeEach(async () => {
    await storeSpouse();
    await storeNsc("Certificate");
    await Promise.all(
      Array.from({ length: 999 }, () => storeNsc("Other", { profileId: "spouse" })),
    );
  });

  it("refuses a new account", async () => {
    const user = await renderSaved();
    const initialStorage = await dumpStorage();
    await openTab(user, "Home");
    await pressButton(user, "NSC");
    await pressButton(user, "Calculate");

    await saveAsAccount(user, "Extra");

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(await dumpStorage()).toEqual(initialStorage);
  });

  it("refuses a duplicate", async () => {
    const user = await renderSaved();

    await selectRowAction(user, "Certificate", "Duplicate");

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});

it("refuses a 51st profile", async () => {
  await Promise.all(
    Array.from({ length: 49 }, (_, index) =>
      storeProfile({ id: `${index}`, name: `Member ${index}` }),
    ),
  );
  const user = await renderSaved();
  const initialStorage = await dumpStorage();
  await pressButton(user, /^Switch profile/);
  await pressButton(user, "Add profile");
  await replaceText(user, "Name", "Extra");

  await pressButton(user, "Save");

  expect(
    screen.getByText("You can keep up to 50 profiles. Delete one to add another."),
  ).toBeOnTheScreen();
  expect(await dumpStorage()).toEqual(initialStorage);
});

describe("a stored account outside today's limits", () => {
  beforeEach(() =>
    storeAccount(
      { type: "NSC", input: { ...NSC_CALCULATION.input, principal: 500 } },
      { name: "Certificate" },
    ),
  );

  it("opens with the inline error", async () => {
    const user = await renderSaved();

    await openAccount(user, "Certificate");

    expect(screen.getByText("NSC takes ₹1,000 or more")).toBeOnTheScreen();
  });

  it("closes without the unsaved-edits prompt", async () => {
    const user = await renderSaved();
    await openAccount(user, "Certificate");

    await pressButton(user, "Back");

    expect(screen.getByRole("heading", { name: "Saved" })).toBeOnTheScreen();
  });
});
