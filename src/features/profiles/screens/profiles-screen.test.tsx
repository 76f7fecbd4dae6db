import { screen } from "@testing-library/react-native";

import { renderApp, restartApp } from "@test/render-app";
import { openProfiles, storeNsc, storeSpouse, switchProfile } from "@test/storage/saved-accounts";
import { listStoredAccountNames } from "@test/storage/storage-faults";
import { storeProfile } from "@test/stored-data";
import { pressButton, replaceText, selectOption } from "@test/user-actions";

async function renderProfiles() {
  const user = await renderApp();
  await openProfiles(user);
  return user;
}

async function addProfile(user, name) {
  await pressButton(user, "Add profile");
  await replaceText(user, "Name", name);
  await pressButton(user, "Save");
}

beforeEach(() => storeProfile());

it("adds a profile with a 40-character Devanagari name", async () => {
  const name = "दादी".repeat(10);
  const user = await renderProfiles();

  await addProfile(user, name);

  expect(screen.getByRole("button", { name })).toHaveTextContent(/No accounts/);
});

it.each([
  ["   ", "Enter a name"],
  ["a".repeat(41), "Use at most 40 characters"],
  ["me", "Another profile has this name"],
])("rejects the name %j", async (name, expectedError) => {
  const user = await renderProfiles();

  await addProfile(user, name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it("changes a profile's name and age band", async () => {
  const user = await renderProfiles();
  await pressButton(user, "Me");
  await replaceText(user, "Name", "Father");
  await selectOption(user, "60 to 79");

  await pressButton(user, "Save");

  expect(screen.getByRole("button", { name: "Father" })).toHaveTextContent(/60 to 79/);
});

it("offers no Delete for the last profile", async () => {
  await renderProfiles();

  expect(screen.queryByRole("button", { name: "Delete Me" })).toBeNull();
});

describe("with a second profile", () => {
  beforeEach(async () => {
    await storeSpouse();
    await storeNsc("Mine");
    await storeNsc("First", { profileId: "spouse" });
    await storeNsc("Second", { profileId: "spouse" });
  });

  it("counts its accounts in the delete confirmation", async () => {
    const user = await renderProfiles();

    await pressButton(user, "Delete Spouse");

    expect(
      screen.getByText(/^This profile’s 2 saved accounts will be deleted too/),
    ).toBeOnTheScreen();
  });

  it("deletes its accounts and no others", async () => {
    const user = await renderProfiles();
    await pressButton(user, "Delete Spouse");

    await pressButton(user, "Delete profile");

    expect(await listStoredAccountNames()).toEqual(["Mine"]);
  });

  it("activates the first profile when the active one is deleted", async () => {
    const user = await renderApp();
    await switchProfile(user, "Spouse");
    await openProfiles(user);
    await pressButton(user, "Delete Spouse");

    await pressButton(user, "Delete profile");
    await pressButton(user, "Back");

    expect(screen.getByRole("button", { name: "Switch profile, Me" })).toBeOnTheScreen();
  });

  it("keeps the active profile through a restart", async () => {
    await switchProfile(await renderApp(), "Spouse");

    await restartApp();

    expect(screen.getByRole("button", { name: "Switch profile, Spouse" })).toBeOnTheScreen();
  });
});
