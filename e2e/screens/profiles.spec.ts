import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

const LONG_NAME = "Grandmother on my mother’s side (Mysuru)";

test("Profiles on first launch, and a new profile with the longest name", async ({ app }) => {
  await app.openApp();
  await app.pressButton("Switch profile, Me");
  await app.pressButton("Manage");
  await expect(app.getText("Plan for the whole family")).toBeVisible();
  await app.inspectScreen("profiles-first-launch");

  await app.pressButton("Add profile");
  await app.pressButton("Save");
  await expect(app.getText("Enter a name")).toBeVisible();
  await app.inspectScreen("profiles-add-invalid");

  await app.replaceText("Name", LONG_NAME);
  await app.pressButton("Save");
  await app.pressButton("Back");
  await app.pressButton("Switch profile, Me");
  await app.pressButton(/^Grandmother/);
  await expect(app.getControl("button", `Switch profile, ${LONG_NAME}`)).toBeVisible();
  await app.inspectScreen("profiles-long-name");
});

test("the switcher, the list, editing and deleting in a family", async ({ app }) => {
  await app.openApp({ sample: 1 });
  await app.pressButton("Switch profile, Me");
  await expect(app.getText("Current")).toBeVisible();
  await app.inspectScreen("profiles-switcher");

  await app.pressButton("Manage");
  await app.inspectScreen("profiles-family");

  await app.pressButton(/^Father/);
  await app.inspectScreen("profiles-edit");

  await app.pressButton("Close");
  await app.pressButton("Delete Father");
  await expect(app.getText("Delete “Father”?")).toBeVisible();
  await app.inspectScreen("profiles-delete");
});
