import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.pressButton("Home loan");
  await app.replaceText("Loan amount", "50,00,000");
  await app.replaceText("Interest rate", "8.5");
  await app.replaceText("Tenure", "240");
});

test("acceptance 4: 50,00,000 at 8.5% over 240 months has an EMI of 43,391", async ({ app }) => {
  await app.pressButton("Calculate");

  await expect(app.getText("₹1,04,13,879")).toBeVisible();
  await expect(app.getText("₹43,391")).toBeVisible();
});

test("acceptance 5: a prepayment that reduces the tenure keeps the EMI and ends earlier", async ({
  app,
}) => {
  await app.pressButton("Add prepayment");
  await app.replaceText("Prepayment amount", "5,00,000");
  await app.replaceText("Loan month", "24");
  await app.selectOption("Reduce tenure");
  await app.pressButton("Add to loan");

  await app.pressButton("Calculate");

  await expect(app.getText(/ends the loan 45 months sooner/)).toBeVisible();
  await expect(app.getText("₹43,391")).toBeVisible();
  await expect(app.getText("Your EMI becomes")).toBeHidden();
});

test("acceptance 6: a rate change to 9% at month 12 raises the EMI from month 13", async ({
  app,
}) => {
  await app.pressButton("Add rate change");
  await app.replaceText("New rate", "9");
  await app.replaceText("Loan month", "12");
  await app.pressButton("Add to loan");

  await app.pressButton("Calculate");

  await expect(app.getText("₹44,932 from month 13, Jan 2028")).toBeVisible();
});

test("acceptance 12: a tenure of 0 shows an inline error and disables Calculate", async ({
  app,
}) => {
  await app.replaceText("Tenure", "0");

  await expect(app.getText("Enter 1 to 480 months")).toBeVisible();
  await expect(app.getControl("button", "Calculate")).toBeDisabled();
});
