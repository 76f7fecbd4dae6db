import { expect } from "@playwright/test";

import { openCalculator } from "./screen-setup";
import { test } from "../support/fixtures";

const DEFAULT_RESULTS = [
  { slug: "savings", name: "Savings account", headline: "₹2,94,881" },
  { slug: "fd", name: "Fixed deposit", headline: "₹1,36,354" },
  { slug: "rd", name: "Recurring deposit", headline: "₹3,52,627" },
  { slug: "ppf", name: "PPF", headline: "₹40,68,209" },
  { slug: "ssy", name: "Sukanya Samriddhi", headline: "₹71,82,127" },
  { slug: "scss", name: "SCSS", headline: "₹30,750" },
  { slug: "mis", name: "Monthly Income Scheme", headline: "₹3,083" },
  { slug: "nsc", name: "NSC", headline: "₹1,44,903" },
  { slug: "kvp", name: "KVP", headline: "₹2,00,000" },
];

for (const { slug, name, headline } of DEFAULT_RESULTS) {
  test(`${name} with its defaults`, async ({ app }) => {
    await openCalculator(app, name);
    await app.inspectScreen(`deposits-${slug}-form`);

    await app.pressButton("Calculate");

    await expect(app.getText(headline).first()).toBeVisible();
    await app.inspectScreen(`deposits-${slug}-result`);
  });
}

test("FD with the largest monthly payout", async ({ app }) => {
  await openCalculator(app, "Fixed deposit");
  await app.replaceText("Deposit", "10000000000");
  await app.replaceText("Interest rate", "50");
  await app.replaceText("Plus months", "11");
  await app.replaceText("Plus days", "20");
  await app.pressButton(/^Payout and tax-saver/);
  await app.inspectScreen("deposits-fd-options");

  await app.selectOption("Monthly");
  await app.pressButton("Calculate");

  await expect(app.getText("72 payouts")).toBeVisible();
  await app.inspectScreen("deposits-fd-largest-payout");
});

test("FD with the shortest term", async ({ app }) => {
  await openCalculator(app, "Fixed deposit");
  await app.replaceText("Term", "0");
  await app.inspectScreen("deposits-fd-invalid-term");

  await app.replaceText("Plus days", "7");
  await app.pressButton("Calculate");

  await expect(app.getText("simple interest")).toBeVisible();
  await app.inspectScreen("deposits-fd-shortest");
});

test("Post office time deposit", async ({ app }) => {
  await openCalculator(app, "Fixed deposit");
  await app.selectOption("Post office");
  await app.inspectScreen("deposits-time-deposit-form");

  await app.pressButton("Calculate");

  await expect(app.getText("₹1,38,570")).toBeVisible();
  await app.inspectScreen("deposits-time-deposit-result");
});

test("PPF above its yearly limit", async ({ app }) => {
  await openCalculator(app, "PPF");
  await app.pressButton(/^When you deposit/);

  await app.replaceText("Yearly deposit", "200000");

  await expect(app.getText("PPF takes ₹500 to ₹1,50,000 a year")).toBeVisible();
  await app.inspectScreen("deposits-ppf-invalid");
});

test("PPF from a passbook balance", async ({ app }) => {
  await openCalculator(app, "PPF");
  await app.replaceText("Term", "20");
  await app.pressButton(/^Already running/);
  await app.replaceText("Balance", "1000000");
  await app.inspectScreen("deposits-ppf-passbook-form");

  await app.selectDate("Start date", "2018-06-12");
  await app.pressButton("Calculate");

  await expect(app.getText("Maturity 31 Mar 2039")).toBeVisible();
  await app.inspectScreen("deposits-ppf-passbook-result");
});

test("Savings with a balance before the start date", async ({ app }) => {
  await openCalculator(app, "Savings account");
  await app.pressButton(/^Already running/);
  await app.replaceText("Balance", "250000");

  await app.selectDate("Balance date", "2026-12-09");

  await expect(app.getControl("button", "Start on 9 Dec 2026")).toBeVisible();
  await app.inspectScreen("deposits-savings-early-balance");
});

test("SCSS with an extension and a year's payouts", async ({ app }) => {
  await openCalculator(app, "SCSS");
  await app.replaceText("Term", "8");
  await app.pressButton("Calculate");

  await app.pressButton(/^(Year )?1\b/);

  await expect(app.getText("1 Jul 2027")).toBeVisible();
  await app.inspectScreen("deposits-scss-extended");
});

test("an existing SSY account opened mid-year", async ({ app }) => {
  await openCalculator(app, "Sukanya Samriddhi");
  await app.selectDate("Start date", "2020-10-10");

  await app.pressButton("Calculate");

  await expect(app.getText(/^You make 16 deposits within 15 years of opening/)).toBeVisible();
  await app.inspectScreen("deposits-ssy-existing-result");
});
