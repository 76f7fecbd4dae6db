import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

const DEFAULT_RESULTS = [
  { name: "SIP", slug: "sip", resultText: "Value in 15 years" },
  { name: "Lump sum", slug: "lumpsum", resultText: "Value in 10 years" },
  { name: "SWP", slug: "swp", resultText: "Left at the end" },
  { name: "ELSS", slug: "elss", resultText: "Value after tax" },
];

test.beforeEach(({ app }) => app.openApp());

for (const { name, slug, resultText } of DEFAULT_RESULTS) {
  test(`${name} with its defaults`, async ({ app }) => {
    await app.pressButton(name);
    await app.inspectScreen(`funds-${slug}-form`);

    await app.pressButton("Calculate");

    await expect(app.getText(resultText)).toBeVisible();
    await app.inspectScreen(`funds-${slug}-result`);
  });
}

test("SIP with a goal and a step-up", async ({ app }) => {
  await app.pressButton("SIP");
  await app.selectOption("I have a goal");
  await app.pressButton(/^Step-up/);
  await app.replaceText("Yearly step-up", "10");
  await app.pressButton(/^Today’s money/);
  await app.inspectScreen("funds-sip-goal-form");

  await app.pressButton("Calculate");

  await expect(app.getText(/reaches your goal of ₹1\scrore by Jan\s2042/)).toBeVisible();
  await app.inspectScreen("funds-sip-goal-result");
});

test("SIP with the largest amount", async ({ app }) => {
  await app.pressButton("SIP");
  await app.replaceText("Monthly investment", "10000000000");

  await app.pressButton("Calculate");

  await expect(app.getText("Value in 15 years")).toBeVisible();
  await app.inspectScreen("funds-sip-largest-result");
});

test("SWP that depletes the fund", async ({ app }) => {
  await app.pressButton("SWP");
  await app.replaceText("Monthly withdrawal", "60000");

  await app.pressButton("Calculate");

  await expect(app.getText(/^Your money runs out in/)).toBeVisible();
  await app.inspectScreen("funds-swp-depleted-result");
});

test("ELSS with invalid input", async ({ app }) => {
  await app.pressButton("ELSS");
  await app.pressButton(/^Tax saving/);

  await app.replaceText("Monthly investment", "100");
  await app.replaceText("Period", "2");

  await expect(app.getControl("button", "Calculate")).toBeDisabled();
  await app.inspectScreen("funds-elss-invalid-form");
});
