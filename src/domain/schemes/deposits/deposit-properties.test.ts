import fc from "fast-check";

import { addDays, buildDate } from "@/domain/calendar/dates";
import { getBalanceOn, sumEntries } from "@/domain/ledger/ledger";
import { groupByFinancialYear, groupByTermYear } from "@/domain/ledger/ledger-years";

import { calculateFd } from "./fd";
import { calculateKvp } from "./kvp";
import { calculateMis } from "./mis";
import { calculateNsc } from "./nsc";
import { calculatePpf } from "./ppf";
import { calculateRd } from "./rd";
import { calculateSavings } from "./savings";
import { calculateScss } from "./scss";
import { calculateSsy } from "./ssy";

const RUN_OPTIONS = { seed: 20_270_109, numRuns: 300 };

const generateInteger = (min, max) => fc.integer({ min, max });
const provider = fc.constantFrom("BANK", "POST_OFFICE");

const COMMON_FIELDS = {
  startDate: fc
    .tuple(generateInteger(2010 * 12, 2030 * 12), fc.constantFrom(1, 5, 6, 10, 11, 28, 29, 30, 31))
    .map(([monthIndex, day]) => buildDate(monthIndex, day)),
  annualRate: fc.oneof(
    fc.constant(0),
    generateInteger(1, 5000).map((basisPoints) => basisPoints / 100),
  ),
};
const SINGLE_DEPOSIT_FIELDS = { ...COMMON_FIELDS, principal: generateInteger(1000, 3_000_000) };
const SCHEDULED_DEPOSIT_FIELDS = {
  ...COMMON_FIELDS,
  deposit: generateInteger(500, 12_500),
  frequency: fc.constantFrom("YEARLY", "MONTHLY"),
  depositCalendarMonth: generateInteger(1, 12),
  isDepositByFifth: fc.boolean(),
  isExistingAccount: fc.boolean(),
  passbookBalance: fc.constant(null),
};

const RUNNING_SCHEMES = [
  [
    "SAVINGS",
    calculateSavings,
    {
      ...COMMON_FIELDS,
      provider,
      initialDeposit: fc.nat(1_000_000),
      monthlyDeposit: fc.nat(50_000),
      tenureMonths: generateInteger(1, 480),
      passbookBalance: fc.constant(null),
    },
  ],
  [
    "PPF",
    calculatePpf,
    {
      ...SCHEDULED_DEPOSIT_FIELDS,
      tenureYears: fc.constantFrom(15, 20, 50),
      hasExtensionDeposits: fc.boolean(),
    },
  ],
  ["SSY", calculateSsy, { ...SCHEDULED_DEPOSIT_FIELDS, girlAge: fc.nat(9) }],
];

const SCHEMES = [
  ...RUNNING_SCHEMES,
  [
    "FD",
    calculateFd,
    {
      ...SINGLE_DEPOSIT_FIELDS,
      provider,
      tenureYears: fc.nat(8),
      tenureMonths: generateInteger(1, 12),
      tenureDays: fc.nat(365),
      compounding: fc.constantFrom("monthly", "quarterly", "yearly"),
      payout: fc.constantFrom("cumulative", "monthly", "quarterly"),
    },
  ],
  [
    "RD",
    calculateRd,
    { ...COMMON_FIELDS, instalment: fc.nat(100_000), tenureMonths: generateInteger(6, 120) },
  ],
  ["SCSS", calculateScss, { ...SINGLE_DEPOSIT_FIELDS, tenureYears: fc.constantFrom(5, 8, 20) }],
  ["MIS", calculateMis, SINGLE_DEPOSIT_FIELDS],
  ["NSC", calculateNsc, SINGLE_DEPOSIT_FIELDS],
  ["KVP", calculateKvp, SINGLE_DEPOSIT_FIELDS],
];

function isClose(actual, expected) {
  return Math.abs(actual - expected) <= 1e-6 + Math.abs(expected) * 1e-12;
}

describe.each(SCHEMES)("%s", (_type, calculate, fields) => {
  function assertForAllResults(checkResult) {
    fc.assert(
      fc.property(fc.record(fields), (input) => checkResult(calculate(input), input)),
      RUN_OPTIONS,
    );
  }

  it("has only finite, non-negative amounts", () => {
    assertForAllResults(({ ledger }) => {
      const amounts = ledger.entries.flatMap((entry) => [
        entry.contribution,
        entry.interest,
        entry.payout,
        entry.balance,
      ]);

      expect(amounts.filter((amount) => !Number.isFinite(amount) || amount < 0)).toEqual([]);
    });
  });

  it("dates its entries in order, none before startDate", () => {
    assertForAllResults(({ ledger }, { startDate }) => {
      const dates = [startDate, ledger.openingDate, ...ledger.entries.map((entry) => entry.date)];

      expect(dates.filter((date, index) => date > dates[index + 1])).toEqual([]);
    });
  });

  it("derives each balance from the previous one", () => {
    assertForAllResults(({ ledger: { entries, openingBalance } }) => {
      const mismatches = entries.filter(({ contribution, interest, payout, balance }, index) => {
        const previousBalance = entries[index - 1]?.balance ?? openingBalance;
        return !isClose(balance, previousBalance + contribution + interest - payout);
      });

      expect(mismatches).toEqual([]);
    });
  });

  it.each([groupByTermYear, groupByFinancialYear])(
    "ends %p at the headline totals",
    (groupYears) => {
      assertForAllResults((result) => {
        const years = groupYears(result.ledger);
        const totals = sumEntries(years);

        expect(years.at(-1).closingBalance).toBe(result.finalBalance);
        expect(isClose(totals.contribution, result.totalPaidIn)).toBe(true);
        expect(isClose(totals.interest, result.totalInterest)).toBe(true);
        expect(isClose(totals.payout, result.totalPayout)).toBe(true);
      });
    },
  );
});

describe.each(RUNNING_SCHEMES)("%s with a passbook balance", (_type, calculate, fields) => {
  it("reaches the same final balance from its own balance on any date", () => {
    const property = fc.property(
      fc.record(fields),
      fc.nat(),
      fc.nat(3),
      (input, entryOffset, dayOffset) => {
        const { ledger, finalBalance } = calculate(input);
        const date = addDays(ledger.entries[entryOffset % ledger.entries.length].date, dayOffset);
        const passbookBalance = { date, amount: getBalanceOn(ledger, date) };

        expect(isClose(calculate({ ...input, passbookBalance }).finalBalance, finalBalance)).toBe(
          true,
        );
      },
    );

    fc.assert(property, RUN_OPTIONS);
  });
});
