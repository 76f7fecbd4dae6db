import { expect } from "@playwright/test";

import { openCalculator } from "./screen-setup";
import { test } from "../support/fixtures";

const LONG_NAME = "Wedding and higher education certificate";

async function openSampleAccounts(app) {
  await app.openApp({ sample: 1 });
  await app.openTab("Saved");
}

async function swipeLeft(app, rowName, distance) {
  const row = app.getControl("button", rowName);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 6 });
  await app.page.mouse.up();
}

/** Runs in the page, where AsyncStorage writes to localStorage. */
function failStorageWrites() {
  Storage.prototype.setItem = (key) => {
    throw new Error(`Injected failure for key="${key}"`);
  };
}

test("Saved with no accounts", async ({ app }) => {
  await app.openApp();

  await app.openTab("Saved");

  await expect(app.getText("Calculate and tap Save")).toBeVisible();
  await app.inspectScreen("saved-empty");
});

test("Saved with accounts, a swiped row and the undo toast", async ({ app }) => {
  await openSampleAccounts(app);
  await expect(app.getControl("button", /^My tax/)).toBeVisible();
  await app.inspectScreen("saved-list");

  await swipeLeft(app, /^My PPF, /, 90);
  await expect(app.getControl("button", "Delete")).toBeVisible();
  await app.inspectScreen("saved-swiped");

  await app.pressButton("Delete");
  await expect(app.getText("“My PPF” deleted")).toBeVisible();
  await app.inspectScreen("saved-undo");
});

test("the account menu, Move and Rename", async ({ app }) => {
  await openSampleAccounts(app);
  await app.pressButton("Options for My PPF");
  await app.inspectScreen("saved-menu");

  await app.pressButton("Move to another profile");
  await expect(app.getControl("button", /^Spouse/)).toBeVisible();
  await app.inspectScreen("saved-move");

  await app.pressButton("Close");
  await app.pressButton("Options for My PPF");
  await app.pressButton("Rename");
  await expect(app.getControl("textbox", "Account name")).toHaveValue("My PPF");
  await app.inspectScreen("saved-rename");
});

test("a plan with the longest name and the largest deposit", async ({ app }) => {
  await app.openApp();
  await app.pressButton("NSC");
  await app.replaceText("Deposit", "10000000000");
  await app.pressButton("Calculate");
  await app.pressButton("Save as account");
  await app.replaceText("Account name", LONG_NAME);
  await app.selectOption("Only planning");
  await app.inspectScreen("saved-save-sheet");

  await app.pressButton("Save");
  await expect(app.getControl("button", "Account options")).toBeVisible();
  await app.inspectScreen("saved-result");

  await app.pressButton("Back");
  await app.replaceText("Interest rate", "8");
  await app.pressButton("Back");
  await expect(app.getText("Discard your changes?")).toBeVisible();
  await app.inspectScreen("saved-unsaved-edits");

  await app.pressButton("Discard");
  await app.openTab("Saved");
  await expect(app.getText(LONG_NAME)).toBeVisible();
  await app.inspectScreen("saved-largest");
});

test("a failed save of a new account", async ({ app, page }) => {
  await openCalculator(app, "NSC");
  await app.pressButton("Calculate");
  await page.evaluate(failStorageWrites);

  await app.saveAsAccount("Post office NSC");

  await expect(app.getText(/^Couldn’t save/).last()).toBeVisible();
  await app.inspectScreen("saved-failed-save-sheet");
});

test("edits and a failed save of a tax account with the longest name", async ({ app, page }) => {
  await openCalculator(app, "Income tax");
  await app.replaceText("Apr 2026", "150000");
  await app.pressButton("Calculate");
  await app.saveAsAccount("Venkatasubramanian’s salary and pensions");
  await app.pressButton("Back");
  await app.replaceText("Apr 2026", "160000");
  await app.inspectScreen("saved-long-name-form");
  await app.pressButton("Calculate");
  await app.inspectScreen("saved-long-name-result");
  await page.evaluate(failStorageWrites);

  await app.pressButton(/^Save/);

  await expect(app.getText(/^Couldn’t save/)).toBeVisible();
  await app.inspectScreen("saved-failed-save");
});
