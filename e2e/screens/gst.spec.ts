import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.pressButton("GST");
});

test("GST with its defaults", async ({ app }) => {
  await expect(app.getText("₹1,800.00 GST added at 18%")).toBeVisible();
  await app.inspectScreen("gst-default");
});

test("GST removed at a retired slab", async ({ app }) => {
  await app.replaceText("Amount", "24900");
  await app.selectOption("Remove GST");
  await app.selectOption("28%");

  await expect(app.getText("₹2,723.43")).toBeVisible();
  await app.inspectScreen("gst-retired-slab");
});

test("GST on the largest amount, at a custom rate between states", async ({ app }) => {
  await app.replaceText("Amount", "10000000000");
  await app.selectOption("Custom");
  await app.replaceText("Custom rate", "50");
  await app.selectOption("Between states");

  await expect(app.getText("IGST at 50%")).toBeVisible();
  await app.inspectScreen("gst-largest");
});

test("GST with an invalid amount", async ({ app }) => {
  await app.replaceText("Amount", "-500");

  await expect(app.getText("Remove the minus sign")).toBeVisible();
  await app.inspectScreen("gst-invalid");
});
