import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

const INSTALMENT_TOGGLE = "Remind me: Advance tax, 100%, FY 2026-27";

async function enableInstalmentReminder(app) {
  await app.openApp();
  await app.openTab("Deadlines");
  await app.getControl("switch", INSTALMENT_TOGGLE).click();
  await expect(app.getControl("switch", INSTALMENT_TOGGLE)).toBeChecked();
}

test("a reminder stays on after a restart", async ({ app, page }) => {
  await enableInstalmentReminder(app);

  await page.reload();
  await app.openTab("Deadlines");

  await expect(app.getControl("switch", INSTALMENT_TOGGLE)).toBeChecked();
});

test("a reminder fires a week before, and opens Deadlines", async ({ app, page }) => {
  await enableInstalmentReminder(app);
  await app.openTab("Home");

  await page.clock.setSystemTime(new Date("2027-03-08T09:00:00+05:30"));
  await app.pressButton("Open");

  await expect(app.getControl("heading", "Tax deadlines")).toBeVisible();
});

test("granting the permission in Settings enables the toggles", async ({ app }) => {
  await app.openApp({ notifications: "denied" });
  await app.openTab("Deadlines");
  await expect(app.getControl("switch", INSTALMENT_TOGGLE)).toBeDisabled();

  await app.pressButton("Open Settings");

  await expect(app.getControl("switch", INSTALMENT_TOGGLE)).toBeEnabled();
});
