import { expect } from "@playwright/test";

import { test } from "../support/fixtures";

const DEFAULT_RESULTS = [
  { name: "NPS", slug: "nps", resultText: "Corpus at 60" },
  { name: "EPF", slug: "epf", resultText: "Balance at 58" },
  { name: "Atal Pension", slug: "apy", resultText: "Nominee gets" },
  { name: "Gratuity", slug: "gratuity", resultText: "Gratuity payable" },
  { name: "PMJJBY", slug: "pmjjby", resultText: "Life cover" },
  { name: "PMSBY", slug: "pmsby", resultText: "Accident cover" },
];

test.beforeEach(({ app }) => app.openApp());

for (const { name, slug, resultText } of DEFAULT_RESULTS) {
  test(`${name} with its defaults`, async ({ app }) => {
    await app.pressButton(name);
    await app.inspectScreen(`retirement-${slug}-form`);

    await app.pressButton("Calculate");

    await expect(app.getText(resultText)).toBeVisible();
    await app.inspectScreen(`retirement-${slug}-result`);
  });
}

test("NPS with an early exit and the largest amount", async ({ app }) => {
  await app.pressButton("NPS");
  await app.replaceText("Monthly contribution", "10000000000");
  await app.replaceText("Exit age", "40");
  await app.pressButton(/^Pension/);
  await app.inspectScreen("retirement-nps-early-exit-form");

  await app.pressButton("Calculate");

  await expect(app.getText(/^We raised your annuity share from 40% to 80%/)).toBeVisible();
  await app.inspectScreen("retirement-nps-early-exit-result");
});

test("EPF with a balance dated before the start date", async ({ app }) => {
  await app.pressButton("EPF");
  await app.pressButton(/^Contributions/);
  await app.pressButton(/^Already running/);
  await app.replaceText("Balance", "600000");
  await app.selectDate("Balance date", "2026-12-31");
  await app.inspectScreen("retirement-epf-early-balance-form");

  await app.pressButton("Start on 31 Dec 2026");
  await app.pressButton("Calculate");

  await expect(app.getText("Opening balance")).toBeVisible();
  await app.inspectScreen("retirement-epf-running-result");
});

test("Gratuity before eligibility", async ({ app }) => {
  await app.pressButton("Gratuity");
  await app.selectDate("Joining date", "2022-06-01");

  await app.pressButton("Calculate");

  await expect(app.getText("Eligible from 31 May 2027")).toBeVisible();
  await app.inspectScreen("retirement-gratuity-ineligible-result");
});
