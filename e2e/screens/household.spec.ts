import { expect } from "@playwright/test";

import { buildAccount, buildProfile } from "@test/builders";
import { buildCalculation } from "@test/household/calculations";

import { storeRecords } from "./screen-setup";
import { test } from "../support/fixtures";

const LONG_NAME = "Wedding and higher education certificate";

/** Each of `accounts` is a calculation with overrides. `profileId` is an index into `profileNames`. */
async function openStoredAccounts(app, accounts, profileNames = ["Me"]) {
  const profiles = profileNames.map((name, index) =>
    buildProfile({ id: `${index}`, name, createdAt: new Date(index).toISOString() }),
  );
  const storedAccounts = accounts.map((account, index) =>
    buildAccount(account, { id: `${index}`, profileId: "0", ...account }),
  );
  await storeRecords(app.page, "profile", profiles);
  await storeRecords(app.page, "account", storedAccounts);
  await app.openApp();
  await app.openTab("Saved");
}

test("the sample family on Home, Saved and Whole family", async ({ app }) => {
  await app.openApp({ sample: 1 });
  await expect(app.getText("5 accounts · FD matures 14 Mar")).toBeVisible();
  await app.inspectScreen("household-home");

  await app.pressButton(/^Saved accounts/);
  await expect(app.getText("₹55,891")).toBeVisible();
  await app.inspectScreen("household-saved");

  await app.pressButton("Whole family");
  await expect(app.getControl("heading", "December 2027")).toBeVisible();
  await app.inspectScreen("household-family");
});

test("Whole family with nothing to add up", async ({ app }) => {
  await openStoredAccounts(app, [{ ...buildCalculation("FD"), isPlan: true }]);

  await app.pressButton("Whole family");

  await expect(app.getText("Nothing to add up yet")).toBeVisible();
  await app.inspectScreen("household-empty");
});

test("Whole family with 50 profiles and 1,000 of the largest accounts", async ({ app }) => {
  const calculations = [
    buildCalculation("FD", { principal: 1e10, payout: "monthly" }),
    buildCalculation("HOME_LOAN", { principal: 1e10 }),
    buildCalculation("LUMPSUM", { principal: 1e10 }),
  ];
  const accounts = Array.from({ length: 1000 }, (_, index) => ({
    ...calculations[index % 3],
    name: LONG_NAME,
    profileId: `${index % 50}`,
  }));
  const profileNames = Array.from(
    { length: 50 },
    (_, index) => `Great-grandmother’s youngest grandson ${index + 1}`,
  );
  await openStoredAccounts(app, accounts, profileNames);

  await app.pressButton("Whole family");

  await expect(app.getText("6 of 50")).toBeVisible();
  await app.inspectScreen("household-largest");
});

const ACCOUNT_STATES = [
  ["deposit", buildCalculation("FD"), "Remind me at maturity"],
  ["loan", buildCalculation("HOME_LOAN", { principal: 1e10 }), "Left to repay"],
  ["policy", buildCalculation("PMJJB"), "Next premium"],
  ["future", buildCalculation("FD", { startDate: "2027-04-01" }), "Not started"],
  ["matured", buildCalculation("FD", { startDate: "2025-03-14" }), "Matured on 14 Mar 2026"],
  [
    "outdated",
    buildCalculation("SIP", { startDate: "2015-04-01" }),
    "This estimate ended on 1 Apr 2025",
  ],
  ["plan", { ...buildCalculation("FD"), isPlan: true }, "This is a plan"],
];

for (const [state, account, expectedText] of ACCOUNT_STATES) {
  test(`an account today: ${state}`, async ({ app }) => {
    await openStoredAccounts(app, [account]);

    await app.pressButton(/^Account, /);
    await app.pressButton("Calculate");

    await expect(app.getText(expectedText)).toBeVisible();
    await app.inspectScreen(`household-today-${state}`);
  });
}
