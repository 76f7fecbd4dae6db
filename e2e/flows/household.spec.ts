import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.openApp({ sample: 1 });
  await app.pressButton(/^Saved accounts/);
});

test("a timeline row opens another member's account", async ({ app }) => {
  await app.pressButton("Whole family");

  await app.pressButton(/^Post office NSC, Matures/);

  await expect(app.getControl("textbox", "Deposit")).toHaveValue("1,00,000");
});

test("a member's row opens that member's accounts", async ({ app }) => {
  await app.pressButton("Whole family");

  await app.pressButton(/^Father, savings/);

  await expect(app.getControl("button", "Options for Senior savings")).toBeVisible();
});

test("a saved loan's result shows the balance after nine EMIs", async ({ app }) => {
  await app.pressButton(/^Flat, /);

  await app.pressButton("Calculate");

  await expect(app.getText("Left to repay")).toBeVisible();
  await expect(app.getText("₹49,26,162")).toBeVisible();
});
