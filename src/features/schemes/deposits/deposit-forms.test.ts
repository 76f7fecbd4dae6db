import { buildDefaultInput, reparseInput, TODAY } from "@test/schemes/form-helpers";

import { fdDefinition } from "./fd/fd";
import { kvpDefinition } from "./kvp";
import { misDefinition } from "./mis";
import { nscDefinition } from "./nsc";
import { rdDefinition } from "./rd/rd";
import { savingsDefinition } from "./savings/savings";
import { ppfDefinition } from "./scheduled/ppf";
import { ssyDefinition } from "./scheduled/ssy";
import { scssDefinition } from "./scss";

const DEFINITIONS = {
  SAVINGS: savingsDefinition,
  FD: fdDefinition,
  RD: rdDefinition,
  PPF: ppfDefinition,
  SSY: ssyDefinition,
  SCSS: scssDefinition,
  MIS: misDefinition,
  NSC: nscDefinition,
  KVP: kvpDefinition,
};
const POST_OFFICE = { provider: "POST_OFFICE" };
const MONTHLY = { frequency: "MONTHLY" };
const PASSBOOK_BALANCE = { amount: 250_000.5, date: "2026-12-09" };

/** Parses the default form values with `overrides` applied. */
function parseValues(type, overrides) {
  return reparseInput(DEFINITIONS[type], buildDefaultInput(DEFINITIONS[type]), overrides);
}

/** The first message of `fieldName`, which is the one that the form shows. */
function getError(type, overrides, fieldName) {
  return parseValues(type, overrides).error?.issues.find(({ path }) => path.join(".") === fieldName)
    ?.message;
}

describe("round trip", () => {
  it.each([
    ...Object.keys(DEFINITIONS).map((type) => [type, {}]),
    ["SAVINGS", { ...POST_OFFICE, startDate: "2026-04-01", passbookBalance: PASSBOOK_BALANCE }],
    ["FD", { principal: 1234.56, tenureYears: 0, tenureMonths: 3, tenureDays: 444 }],
    ["FD", { payout: "monthly", compounding: "yearly", isTaxSaver: true }],
    ["FD", { ...POST_OFFICE, tenureYears: 2 }],
    ["RD", { ...POST_OFFICE, tenureMonths: 120 }],
    ["PPF", { ...MONTHLY, deposit: 5000, tenureYears: 25, hasExtensionDeposits: false }],
    [
      "PPF",
      { startDate: "2018-06-12", isExistingAccount: true, passbookBalance: PASSBOOK_BALANCE },
    ],
    ["SSY", { girlAge: 0, depositCalendarMonth: 11, isDepositByFifth: false }],
    ["SCSS", { tenureYears: 11 }],
    ["MIS", { holding: "JOINT", principal: 1_500_000 }],
  ])("restores %s with %j", (type, overrides) => {
    const input = { ...buildDefaultInput(DEFINITIONS[type]), ...overrides };

    expect(reparseInput(DEFINITIONS[type], input).data).toEqual(input);
  });
});

describe("limits", () => {
  it.each([
    ["SAVINGS", { initialDeposit: "", tenureMonths: "480" }],
    ["FD", { tenureYears: "", tenureDays: "7" }],
    ["FD", { tenureYears: "9", tenureDays: "365" }],
    ["RD", { tenureMonths: "6" }],
    ["RD", { ...POST_OFFICE, instalment: "100" }],
    ["PPF", { deposit: "500", tenureYears: "50" }],
    ["PPF", { ...MONTHLY, deposit: "12,500" }],
    ["SSY", { deposit: "250", girlAge: "9" }],
    ["SCSS", { principal: "30 lakh", tenureYears: "20" }],
    ["MIS", { principal: "9 lakh" }],
    ["NSC", { principal: "1,000", annualRate: "0" }],
    ["KVP", { annualRate: "1.75" }],
  ])("accepts %s with %j", (type, overrides) => {
    expect(parseValues(type, overrides).error).toBeUndefined();
  });

  // The error belongs to the last field of each override.
  it.each([
    ["SAVINGS", { tenureMonths: "481" }, "Enter 1 to 480 months"],
    [
      "SAVINGS",
      { initialDeposit: "", monthlyDeposit: "0" },
      "Enter an amount to start with, or one to add each month",
    ],
    ["FD", { principal: "0" }, "Enter ₹1 to ₹1,000 crore"],
    ["FD", { tenureDays: "6", tenureYears: "0" }, "A bank FD runs 7 days to 10 years in all"],
    ["FD", { tenureDays: "1", tenureYears: "10" }, "A bank FD runs 7 days to 10 years in all"],
    ["FD", { isTaxSaver: true, tenureYears: "4" }, "A tax-saver FD runs at least 5 years"],
    ["FD", { ...POST_OFFICE, principal: "900" }, "A time deposit takes ₹1,000 or more"],
    ["FD", { ...POST_OFFICE, timeDepositYears: 4 }, "Choose one of these terms"],
    ["RD", { tenureMonths: "0" }, "A bank RD runs 6 to 120 months"],
    ["RD", { ...POST_OFFICE, tenureMonths: "59" }, "A post office RD runs 60 to 120 months"],
    ["RD", { ...POST_OFFICE, instalment: "90" }, "A post office RD takes ₹100 or more a month"],
    ["PPF", { deposit: "450" }, "PPF takes ₹500 to ₹1,50,000 a year"],
    ["PPF", { deposit: "1,50,050" }, "PPF takes ₹500 to ₹1,50,000 a year"],
    ["PPF", { deposit: "525" }, "PPF takes multiples of ₹50"],
    ["PPF", { ...MONTHLY, deposit: "12,550" }, "PPF takes ₹50 to ₹12,500 a month"],
    ["PPF", { tenureYears: "17" }, "PPF runs 15 years, then 5 more at a time, up to 50"],
    ["PPF", { tenureYears: "" }, "PPF runs 15 years, then 5 more at a time, up to 50"],
    ["SSY", { deposit: "" }, "Sukanya takes ₹250 to ₹1,50,000 a year"],
    ["SSY", { girlAge: "10" }, "The account must be opened before she turns 10"],
    ["SCSS", { principal: "30,01,000" }, "SCSS takes ₹1,000 to ₹30,00,000"],
    ["SCSS", { tenureYears: "6" }, "SCSS runs 5 years, then 3 more at a time, up to 20"],
    ["MIS", { principal: "10 lakh" }, "MIS takes ₹1,000 to ₹9,00,000 in a single account"],
    [
      "MIS",
      { holding: "JOINT", principal: "16 lakh" },
      "MIS takes ₹1,000 to ₹15,00,000 in a joint account",
    ],
    ["NSC", { principal: "" }, "NSC takes ₹1,000 or more"],
    ["KVP", { principal: "1,050" }, "KVP takes multiples of ₹100"],
    ["KVP", { annualRate: "0" }, "At this rate your money won’t double in 40 years"],
    ["KVP", { annualRate: "1.7" }, "At this rate your money won’t double in 40 years"],
  ])("rejects %s with %j", (type, overrides, expectedMessage) => {
    expect(getError(type, overrides, Object.keys(overrides).at(-1))).toBe(expectedMessage);
  });

  it.each([
    ["SAVINGS", { annualRate: "50", tenureMonths: "480" }, "annualRate"],
    ["RD", { annualRate: "50", tenureMonths: "120", instalment: "1000 crore" }, "instalment"],
    ["PPF", { annualRate: "50", tenureYears: "50" }, "annualRate"],
  ])("rejects a %s result above MAX_RESULT_AMOUNT", (type, overrides, fieldName) => {
    expect(getError(type, overrides, fieldName)).toMatch(/^The result would pass/);
  });

  it("ignores the hidden bank term of a time deposit", () => {
    const { data } = parseValues("FD", { ...POST_OFFICE, tenureYears: "abc", tenureDays: "9" });

    expect(data).toMatchObject({ tenureYears: 5, tenureMonths: 0, tenureDays: 0 });
  });
});

describe("passbook balance", () => {
  const passbookBalance = { amount: "2,50,000", date: "2026-12-09" };

  it.each(["SAVINGS", "PPF", "SSY"])("rejects a %s balance before the start date", (type) => {
    expect(getError(type, { passbookBalance }, "passbookBalance.date")).toMatch(
      /before the start date/,
    );
  });

  it.each([
    ["SAVINGS", "The term ended on 1 Jun 2008."],
    ["PPF", "The term ended on 31 Mar 2021."],
    ["SSY", "The term ended on 1 Jun 2026."],
  ])("rejects a %s balance after the term", (type, expectedMessage) => {
    const overrides = { startDate: "2005-06-01", passbookBalance };

    expect(getError(type, overrides, "passbookBalance.date")).toContain(expectedMessage);
  });

  it.each(["PPF", "SSY"])("asks for the %s opening date when both dates are today", (type) => {
    const overrides = { passbookBalance: { ...passbookBalance, date: TODAY } };

    expect(getError(type, overrides, "startDate")).toBe(
      "Set this to the day the account was opened",
    );
  });

  it.each(["PPF", "SSY"])("makes %s an existing account", (type) => {
    const { data } = parseValues(type, { startDate: "2026-06-01", passbookBalance });

    expect(data.isExistingAccount).toBe(true);
  });
});
