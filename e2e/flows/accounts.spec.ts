import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

const ROW_NAME = /^Bank FD, /;

/** Saves the default FD from Home, and ends on the Saved tab. */
async function saveFd(app) {
  await app.pressButton("Fixed deposit");
  await app.pressButton("Calculate");
  await app.saveAsAccount("Bank FD");
  await app.pressButton("Back");
  await app.pressButton("Back");
  await app.openTab("Saved");
}

async function deleteFd(app) {
  await app.pressButton("Options for Bank FD");
  await app.pressButton("Delete");
  await expect(app.getText("“Bank FD” deleted")).toBeVisible();
}

test.beforeEach(({ app }) => app.openApp());

test("acceptance 8: an FD saved under Spouse is not listed under Me", async ({ app }) => {
  await app.pressButton("Switch profile, Me");
  await app.pressButton("Add profile");
  await app.replaceText("Name", "Spouse");
  await app.pressButton("Save");
  await saveFd(app);
  await expect(app.getControl("button", ROW_NAME)).toBeVisible();

  await app.pressButton("Switch profile, Spouse");
  await app.pressButton(/^Me /);

  await expect(app.getText("Calculate and tap Save")).toBeVisible();
});

test("acceptance 9: saving a new rate changes the listed maturity and update date", async ({
  app,
  page,
}) => {
  await saveFd(app);
  await page.clock.setSystemTime("2027-01-16T10:00:00+05:30");
  await page.reload();
  await app.openTab("Saved");

  await app.pressButton("Bank FD, Maturity ₹1,36,354, Updated 9 Jan 2027");
  await app.replaceText("Interest rate", "8");
  await app.pressButton("Save");
  await app.pressButton("Back");

  await expect(
    app.getControl("button", "Bank FD, Maturity ₹1,48,595, Updated today"),
  ).toBeVisible();
});

test("acceptance 10: Undo restores a deleted account", async ({ app }) => {
  await saveFd(app);
  await deleteFd(app);

  await app.pressButton("Undo deleting Bank FD");

  await expect(app.getControl("button", ROW_NAME)).toBeVisible();
});

test("acceptance 10: without Undo the account is gone after a restart", async ({ app, page }) => {
  await saveFd(app);
  await deleteFd(app);
  await page.clock.fastForward("00:10");
  await expect(app.getText("“Bank FD” deleted")).toBeHidden();

  await page.reload();
  await app.openTab("Saved");

  await expect(app.getText("Calculate and tap Save")).toBeVisible();
});
