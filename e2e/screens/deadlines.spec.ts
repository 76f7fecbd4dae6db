import { expect } from "@playwright/test";

import { buildAccount, buildProfile } from "@test/builders";
import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { storeRecords } from "./screen-setup";
import { test } from "../support/fixtures";

/** Stores a profile and its tax account, with no salary and one payment, before the app starts. */
async function storeTaxpayer(page, { name, otherIncome }) {
  const profile = buildProfile({ name });
  const input = buildTaxInput({
    fy: "2026-27",
    otherIncome,
    taxPaid: { advanceTax: [{ date: "2026-06-10", amount: 100_000 }] },
  });
  const account = buildAccount({ type: "INCOME_TAX", input });
  await storeRecords(page, "profile", [profile]);
  await storeRecords(page, "account", [account]);
}

test("Deadlines on first launch", async ({ app }) => {
  await app.openApp();
  await app.openTab("Deadlines");

  await expect(app.getText("15 March")).toBeVisible();
  await app.inspectScreen("deadlines-first-launch");
});

test("Deadlines with reminders on and no advance tax due", async ({ app }) => {
  await app.openApp({ sample: 1 });
  await app.openTab("Deadlines");

  await app.getControl("switch", "Remind me: Advance tax, 100%, FY 2026-27").click();
  await app.getControl("switch", "Remind me: Investment proofs, FY 2026-27").click();

  await expect(app.getText(/Reminds on 1 Feb and 1 Mar/)).toBeVisible();
  await app.inspectScreen("deadlines-reminders-on");
});

test("Deadlines with instalments", async ({ app, page }) => {
  await storeTaxpayer(page, { name: "Me", otherIncome: 2_000_000 });
  await app.openApp();
  await app.openTab("Deadlines");

  await expect(app.getText("₹56,000 overdue")).toBeVisible();
  await app.inspectScreen("deadlines-instalments");
});

test("Deadlines with the largest instalments and a long name", async ({ app, page }) => {
  const name = "Grandmother in Thiruvananthapuram Kerala";
  await storeTaxpayer(page, { name, otherIncome: 10_000_000_000 });
  await app.openApp();
  await app.openTab("Deadlines");

  await expect(app.getText("Still to pay")).toBeVisible();
  await app.inspectScreen("deadlines-largest");
});

test("Deadlines with notifications denied", async ({ app }) => {
  await app.openApp({ notifications: "denied" });
  await app.openTab("Deadlines");

  await expect(app.getText("Notifications are off")).toBeVisible();
  await app.inspectScreen("deadlines-denied");
});

test("Deadlines for a year with no date ahead", async ({ app }) => {
  await app.openApp();
  await app.openTab("Deadlines");

  await app.selectOption("2024-25");

  await expect(app.getText("No dates ahead")).toBeVisible();
  await app.inspectScreen("deadlines-past-year");
});

test("Deadlines after the newest bundled year", async ({ app, page }) => {
  await app.openApp();
  await page.clock.setSystemTime(new Date("2027-07-30T10:00:00+05:30"));
  await app.openTab("Deadlines");

  await expect(app.getText("Update Lakhwise for FY 2027-28")).toBeVisible();
  await app.inspectScreen("deadlines-outdated");
});

test("A maturity reminder with notifications denied", async ({ app }) => {
  await app.openApp({ sample: 1, notifications: "denied" });
  await app.openTab("Saved");
  await app.pressButton(/^Emergency fund/);
  await app.pressButton("Calculate");

  await expect(app.getControl("switch", "Remind me at maturity")).toBeDisabled();
  await app.inspectScreen("deadlines-maturity-denied");
});
