import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

async function openTaxForm(app, fy) {
  await app.openApp();
  await app.pressButton("Income tax");
  await app.selectOption(fy);
}

/** `cells` are adjacent on screen: a row's name, then its values. */
async function expectRow(app, ...cells) {
  await expect(app.getText(cells.join(""))).toBeVisible();
}

test("acceptance 1: a monthly gross of 1,06,250 bears no tax in the new regime", async ({
  app,
}) => {
  await openTaxForm(app, "2025-26");

  await app.replaceText("Apr 2025", "1,06,250");
  await app.pressButton("Copy to remaining months");
  await expect(app.getControl("textbox", "Mar 2026")).toHaveValue("1,06,250");
  await app.pressButton("Calculate");

  await expectRow(app, "Taxable income", "₹12,00,000", "₹12,25,000");
  await expectRow(app, "Total tax", "₹0", "₹1,87,200");
});

test("acceptance 2: tax on a taxable 13 lakh stays within the income above 12 lakh", async ({
  app,
}) => {
  await openTaxForm(app, "2025-26");

  await app.selectOption("Whole year");
  await app.replaceText("Yearly salary", "13,75,000");
  await app.pressButton("Calculate");

  await expectRow(app, "Taxable income", "₹13,00,000", "₹13,25,000");
  await expectRow(app, "Slab tax", "₹75,000", "₹2,10,000");
  await expectRow(app, "Total tax", "₹78,000", "₹2,18,400");
});

test("acceptance 3: Invest more shows the unused 80C cap and the old regime's saving", async ({
  app,
}) => {
  await openTaxForm(app, "2024-25");

  await app.selectOption("Whole year");
  await app.replaceText("Yearly salary", "11,50,000");
  await app.pressButton(/^Old regime deductions/);
  await app.replaceText("80C investments", "1,00,000");
  await app.pressButton("Calculate");

  await expectRow(app, "Taxable income", "₹10,75,000", "₹10,00,000");
  await expectRow(app, "80C PPF, ELSS, EPF", "₹50,000 left");
  await expectRow(app, "Old regime tax saved if filled", "₹26,000");
});
