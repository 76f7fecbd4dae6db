import { expect } from "@playwright/test";

import { openCalculator } from "./screen-setup";
import { test } from "../support/fixtures";

async function fillPrepayment(app, amount, month) {
  await app.pressButton("Add prepayment");
  await app.replaceText("Prepayment amount", amount);
  await app.replaceText("Loan month", month);
}

async function fillRateChange(app, rate, month) {
  await app.pressButton("Add rate change");
  await app.replaceText("New rate", rate);
  await app.replaceText("Loan month", month);
}

test("Car loan without events", async ({ app }) => {
  await openCalculator(app, "Car loan");
  await app.inspectScreen("loans-car-form");

  await app.pressButton("Calculate");

  await expect(app.getText("Over 5 years you repay ₹125 for every ₹100 you borrow.")).toBeVisible();
  await app.inspectScreen("loans-car-result");
});

test("Loan form with an invalid tenure", async ({ app }) => {
  await openCalculator(app, "Home loan");

  await app.replaceText("Tenure", "0");

  await expect(app.getText("Check tenure")).toBeVisible();
  await app.inspectScreen("loans-form-invalid");
});

test("Home loan with a prepayment and a rate change", async ({ app }) => {
  await openCalculator(app, "Home loan");
  await fillPrepayment(app, "500000", "24");
  await app.inspectScreen("loans-prepayment-sheet");
  await app.pressButton("Add to loan");
  await fillRateChange(app, "9", "36");
  await app.pressButton("Add to loan");
  await app.inspectScreen("loans-form");

  await app.pressButton("Calculate");

  await expect(app.getText("₹44,558 from month 37, Jan 2030")).toBeVisible();
  await app.inspectScreen("loans-result");
});

test("Loan result with a year open, and Share", async ({ app }) => {
  await openCalculator(app, "Home loan");
  await app.pressButton("Calculate");

  await app.pressButton(/2026-27/);

  await expect(app.getText("Feb 2027")).toBeVisible();
  await app.inspectScreen("loans-result-months");
  await app.pressButton("Share");
  await app.inspectScreen("loans-share");
});

test("Loan form with an impossible rate change", async ({ app }) => {
  await openCalculator(app, "Home loan");
  await fillRateChange(app, "11", "12");
  await app.selectOption("Keep EMI");

  await app.pressButton("Add to loan");

  await expect(app.getControl("button", "Calculate")).toBeDisabled();
  await app.inspectScreen("loans-form-impossible-row");
  await app.pressButton(/^11%/);
  await app.inspectScreen("loans-rate-change-sheet");
});

test("Largest loan, with an EMI change every month", async ({ app }) => {
  await openCalculator(app, "Home loan");
  await app.replaceText("Loan amount", "10000000000");
  await app.replaceText("Interest rate", "50");
  await app.replaceText("Tenure", "480");
  await fillPrepayment(app, "1000000", "1");
  await app.selectOption("Monthly");
  await app.selectOption("Reduce EMI");
  await app.pressButton("Add to loan");
  await app.inspectScreen("loans-largest-form");

  await app.pressButton("Calculate");

  await expect(app.getControl("button", "Show 40 more of 479 EMI changes")).toBeVisible();
  await app.inspectScreen("loans-largest-result");
});

test("Saved loan with a long name", async ({ app }) => {
  await openCalculator(app, "Home loan");
  await app.pressButton("Calculate");

  await app.saveAsAccount("Flat in Thiruvananthapuram, second floor");

  await expect(app.getControl("button", "Saved")).toBeDisabled();
  await app.inspectScreen("loans-saved-result");
  await app.pressButton("Back");
  await app.inspectScreen("loans-saved-form");
});

test("Toast above the footer of a saved loan's form", async ({ app }) => {
  await openCalculator(app, "Home loan");
  await app.pressButton("Calculate");
  await app.saveAsAccount("Flat");
  await app.pressButton("Back");

  await app.pressButton("Save");

  const toastBox = await app.page.getByRole("alert").boundingBox();
  const saveButtonBox = await app.getControl("button", "Save").boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(saveButtonBox.y);
});

test("Month picker for the first EMI", async ({ app }) => {
  await openCalculator(app, "Home loan");

  await app.pressButton(/^First EMI, /);

  await expect(app.getControl("radio", "Jan")).toBeChecked();
  await app.inspectScreen("loans-month-sheet");
});
