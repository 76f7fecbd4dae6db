import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

test("acceptance 7: removing 18% from 1,180 leaves 1,000, with CGST and SGST of 90 each", async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.pressButton("GST");

  await app.replaceText("Amount", "1,180");
  await app.selectOption("18%");
  await app.selectOption("Remove GST");

  const body = page.locator("body");
  await expect(body).toContainText("Net amount₹1,000.00");
  await expect(body).toContainText("Total GST₹180.00");
  await expect(body).toContainText("CGST at 9%₹90.00");
  await expect(body).toContainText("SGST at 9%₹90.00");
});
