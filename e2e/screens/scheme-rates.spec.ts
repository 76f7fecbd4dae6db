import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openTab("More");
  await app.pressButton(/^Scheme rates/);
});

test("Scheme rates as bundled", async ({ app }) => {
  await expect(app.getControl("button", /^PPF/)).toContainText("7.1%");
  await app.inspectScreen("scheme-rates-list");
});

test("Scheme rates with an invalid rate", async ({ app }) => {
  await app.pressButton(/^PPF/);

  await app.replaceText("Yearly rate", "71");

  await expect(app.getText("Enter 0% to 50%")).toBeVisible();
  await app.inspectScreen("scheme-rates-invalid");
});

test.describe("with an edited rate", () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton(/^PPF/);
    await app.replaceText("Yearly rate", "7.25");
    await app.pressButton("Save");
  });

  test("Scheme rates offers to reset it", async ({ app }) => {
    await app.inspectScreen("scheme-rates-edited");

    await app.pressButton(/^PPF Your rate/);

    await expect(app.getControl("button", "Reset to 7.1%")).toBeVisible();
    await app.inspectScreen("scheme-rates-edit-sheet");
  });

  test("Scheme rates asks before resetting all", async ({ app }) => {
    await app.pressButton("Reset all rates");

    await expect(app.getText("Reset all rates?")).toBeVisible();
    await app.inspectScreen("scheme-rates-reset-all");
  });
});
