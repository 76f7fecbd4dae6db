import { expect } from "@playwright/test";

import { openCalculator } from "./screen-setup";
import { test } from "../support/fixtures";

async function enterYearlySalary(app, text) {
  await app.selectOption("Whole year");
  await app.replaceText("Yearly salary", text);
}

test("the tax form, empty and invalid", async ({ app }) => {
  await openCalculator(app, "Income tax");
  await app.inspectScreen("income-tax-form-empty");

  await app.replaceText("Apr 2026", "-500");
  await app.pressButton(/^Other income/);
  await app.replaceText("Dividends", "1.2.3");
  await app.pressButton(/^Other income/);

  await expect(app.getControl("button", "Calculate")).toBeDisabled();
  await app.inspectScreen("income-tax-form-invalid");
});

test("a salary with TDS on course, from the form to the breakdown", async ({ app }) => {
  await openCalculator(app, "Income tax");
  await app.pressButton(/^Old regime deductions/);
  await app.replaceText("80C investments", "100000");
  await app.replaceText("Health insurance", "15000");
  await app.replaceText("HRA exemption", "240000");
  await app.replaceText("Home loan interest", "200000");
  await app.pressButton(/^Old regime deductions/);
  await app.pressButton(/^Tax already paid/);
  await app.replaceText("TDS on salary", "102000");
  await app.pressButton(/^Tax already paid/);
  await app.replaceText("Apr 2026", "150000");
  await app.replaceText("Dec 2026", "150000");
  await app.inspectScreen("income-tax-form");

  await app.pressButton("Calculate");
  await expect(app.getText("Saves ₹27,040")).toBeVisible();
  await app.inspectScreen("income-tax-result");

  await app.pressButton("See how it adds up");
  await app.selectOption("Old regime");
  await expect(app.getText("₹1,77,840")).toBeVisible();
  await app.inspectScreen("income-tax-breakdown");
});

test("the income sections of the tax form", async ({ app }) => {
  await openCalculator(app, "Income tax");
  await app.selectOption("2024-25");
  await app.replaceText("Apr 2024", "150000");
  await app.selectOption("Whole year");
  await app.pressButton("Add bonus or one-time pay");
  await app.replaceText("Bonus or arrears", "200000");
  await app.pressButton(/^Other income/);
  await app.replaceText("Earlier long-term gains", "180000");

  await expect(app.getText("₹1,80,000 this year")).toBeVisible();
  await app.inspectScreen("income-tax-form-income");
});

test("the deduction sections of the tax form", async ({ app }) => {
  await openCalculator(app, "Income tax");
  await enterYearlySalary(app, "1800000");
  await app.pressButton(/^Old regime deductions/);
  await app.replaceText("80C investments", "180000");
  await app.selectOption("60 or over");
  await app.pressButton("Work it out from my rent");
  await app.pressButton(/^New regime deductions/);
  await app.replaceText("Employer NPS", "120000");

  await expect(app.getText(/Only ₹1,50,000 counts/)).toBeVisible();
  await app.inspectScreen("income-tax-form-deductions");
});

test("advance tax on gains, for a taxpayer on the costlier regime", async ({ app }) => {
  await openCalculator(app, "Income tax");
  await app.replaceText("Apr 2026", "100000");
  await app.pressButton(/^Other income/);
  await app.replaceText("Short-term gains", "300000");
  await app.pressButton(/^Other income/);
  await app.pressButton(/^Tax already paid/);
  await app.selectOption("Old");
  await app.replaceText("TDS on salary", "120000");
  await app.pressButton("Add a tax payment");
  await app.replaceText("Amount paid", "20000");
  await app.selectDate("Paid on", "2026-09-10");
  await app.inspectScreen("income-tax-form-tax-paid");

  await app.pressButton("Calculate");

  await expect(app.getControl("heading", "Advance tax")).toBeVisible();
  await app.inspectScreen("income-tax-result-advance-tax");
});

test("a pensioner's refund in a year that has ended", async ({ app }) => {
  await openCalculator(app, "Income tax");
  await app.selectOption("2025-26");
  await enterYearlySalary(app, "900000");
  await app.pressButton(/^Your age/);
  await app.selectOption("60 to 79");
  await app.pressButton(/^Tax already paid/);
  await app.replaceText("Other TDS", "12000");

  await app.pressButton("Calculate");

  await expect(app.getText("No advance tax is due")).toBeVisible();
  await app.inspectScreen("income-tax-result-refund");
});

test("the tax screens with the largest salary", async ({ app }) => {
  await openCalculator(app, "Income tax");
  await app.replaceText("Apr 2026", "10000000000");
  await app.inspectScreen("income-tax-form-largest");

  await app.pressButton("Calculate");
  await app.inspectScreen("income-tax-result-largest");

  await app.pressButton("See how it adds up");
  await expect(app.getText("Surcharge")).toBeVisible();
  await app.inspectScreen("income-tax-breakdown-largest");
});

test("this month's salary from Home", async ({ app }) => {
  await app.openApp({ sample: 1 });
  await expect(app.getText("9 of 12 months entered")).toBeVisible();
  await app.inspectScreen("income-tax-home-hero");

  await app.pressButton("Add January");

  await expect(app.getControl("textbox", "Jan 2027")).toBeFocused();
  await expect(app.getControl("button", /^Use ₹/)).toBeInViewport();
  await app.inspectScreen("income-tax-form-add-month");
});

test("the review of amounts from saved accounts", async ({ app }) => {
  await app.openApp({ sample: 1 });
  await app.pressButton("Income tax");
  await app.pressButton(/^Old regime deductions/);
  await app.replaceText("80C investments", "24000");

  await app.pressButton(/^Fill from saved accounts/);

  await expect(app.getControl("radio", "Replace it")).toBeChecked();
  await app.inspectScreen("income-tax-from-accounts");
});

test("the TDS month prompt in the last week of a month", async ({ app, page }) => {
  await app.openApp();
  await page.clock.setSystemTime("2027-01-28T10:00:00+05:30");
  await page.reload();
  await app.pressButton("Income tax");
  await enterYearlySalary(app, "1800000");
  await app.pressButton(/^Tax already paid/);

  await app.replaceText("TDS on salary", "102000");

  await expect(app.getControl("button", "Calculate")).toBeDisabled();
  await app.inspectScreen("income-tax-tds-month-required");
  await app.pressButton("Latest payslip, Choose");
  await app.inspectScreen("income-tax-tds-month-sheet");
});

test("a late payment that partly covers interest", async ({ app }) => {
  await openCalculator(app, "Income tax");
  await app.selectOption("2025-26");
  await enterYearlySalary(app, "75000");
  await app.pressButton(/^Other income/);
  await app.replaceText("Savings interest", "1600000");
  await app.pressButton(/^Tax already paid/);
  await app.pressButton("Add a tax payment");
  await app.replaceText("Amount paid", "126000");
  await app.selectDate("Paid on", "2026-01-05");

  await app.pressButton("Calculate");

  await expect(app.getText("Went towards interest")).toBeVisible();
  await app.inspectScreen("income-tax-result-interest-paid");
});
