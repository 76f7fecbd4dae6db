import { expect } from "@playwright/test";

import { openCalculator } from "./screen-setup";
import { test } from "../support/fixtures";

const LINKED_CALCULATORS = [
  { name: "PPF", slug: "deposits-ppf", notice: /^You have ₹28,410 left under 80C / },
  { name: "ELSS", slug: "funds-elss", notice: /^You have ₹28,410 left under 80C / },
  { name: "NPS", slug: "retirement-nps", notice: /^You have ₹50,000 left under 80CCD\(1B\) / },
];

test.beforeEach(async ({ app }) => {
  await openCalculator(app, "Income tax");
  await app.replaceText("Apr 2026", "150000");
  await app.pressButton(/^Old regime deductions/);
  await app.replaceText("80C investments", "121590");
  await app.pressButton("Calculate");
});

for (const { name, slug, notice } of LINKED_CALCULATORS) {
  test(`${name} opened from Invest more`, async ({ app }) => {
    await app.pressButton(`Try ${name}`);

    await expect(app.getText(notice)).toBeVisible();
    await app.inspectScreen(`${slug}-invest-more-form`);

    await app.pressButton("Calculate");
    await app.inspectScreen(`${slug}-invest-more-result`);
  });
}
