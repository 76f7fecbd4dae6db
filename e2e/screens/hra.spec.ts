import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.pressButton("HRA");
});

test("HRA for one period", async ({ app }) => {
  await app.inspectScreen("hra-form");

  await app.pressButton("Calculate");

  await expect(app.getText("₹84,000")).toBeVisible();
  await app.inspectScreen("hra-result");
});

test("HRA for two periods, one with the largest amounts", async ({ app }) => {
  await app.pressButton("Add a raise or a move");
  await app.replaceText("Monthly basic + DA", "10000000000");
  await app.replaceText("Monthly HRA", "10000000000");
  await app.replaceText("Monthly rent", "10000000000");
  await app.selectOption("Ahmedabad");
  await app.inspectScreen("hra-form-periods");

  await app.pressButton("Calculate");

  await expect(app.getText("Ahmedabad · 6 months")).toBeVisible();
  await app.inspectScreen("hra-result-periods");
});

test("HRA periods of more than a year", async ({ app }) => {
  await app.pressButton("Add a raise or a move");

  await app.replaceText("Months rented", "8");

  await expect(app.getControl("button", "Calculate")).toBeDisabled();
  await app.inspectScreen("hra-form-invalid");
});
