import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test("Home on first launch", async ({ app }) => {
  await app.openApp();

  await expect(app.getControl("heading", "Lakhwise")).toBeVisible();
  await app.inspectScreen("home-first-launch");
});

test("Home with search results", async ({ app }) => {
  await app.openApp();

  await app.replaceText("Search calculators", "pension");

  await expect(app.getText("Atal Pension")).toBeVisible();
  await app.inspectScreen("home-search");
});

test("Home with no search match", async ({ app }) => {
  await app.openApp();

  await app.replaceText("Search calculators", "bitcoin");

  await expect(app.getText("No calculator matches")).toBeVisible();
  await app.inspectScreen("home-search-empty");
});
