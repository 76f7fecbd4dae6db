import fc from "fast-check";

import { addDays } from "@/domain/calendar/dates";
import { getBalanceOn, sumEntries } from "@/domain/ledger/ledger";
import { groupByFinancialYear, groupByTermYear } from "@/domain/ledger/ledger-years";
import { MAX_AMOUNT, MAX_RATE } from "@/domain/limits";
import { calculateElss } from "@/domain/schemes/funds/elss";
import { FUND_RULES } from "@/domain/schemes/funds/fund-input";
import { calculateLumpsum } from "@/domain/schemes/funds/lumpsum";
import { calculateSip } from "@/domain/schemes/funds/sip";
import { calculateSwp } from "@/domain/schemes/funds/swp";
import { calculatePmjjb, PMJJB_RULES } from "@/domain/schemes/insurance/pmjjb";
import { calculatePmsb, PMSB_RULES } from "@/domain/schemes/insurance/pmsb";

import { APY_RULES, calculateApy } from "./apy";
import { calculateEpf, EPF_RULES } from "./epf";
import { calculateGratuity } from "./gratuity";
import { calculateNps, NPS_RULES } from "./nps";

const SETTINGS = { seed: 20270109, numRuns: 100 };

const amount = fc.oneof(
  fc.integer({ min: 500, max: 5_00_000 }),
  fc.integer({ min: 500, max: MAX_AMOUNT }),
);
const rate = fc.oneof(
  fc.constant(0),
  fc.nat(MAX_RATE * 100).map((basisPoints) => basisPoints / 100),
);
const date = fc.nat(9_000).map((dayCount) => addDays("2010-01-01", dayCount));
const years = fc.integer(FUND_RULES.years);
const account = {
  startDate: date,
  annualRate: rate,
  passbookBalance: fc.option(fc.record({ amount: fc.nat(), date }), { freq: 2 }),
};
const goal = { goalAmount: fc.option(amount, { freq: 2 }), inflationRate: rate };

const sipInput = fc.record({
  ...account,
  ...goal,
  years,
  monthlyInstalment: amount,
  stepUpPercent: rate,
});
const lumpsumInput = fc.record({ ...account, ...goal, years, principal: amount });
const swpInput = fc.record({
  ...account,
  years,
  principal: amount,
  monthlyWithdrawal: amount,
  stepUpPercent: rate,
});
const elssInput = fc.record({
  ...account,
  years,
  amount,
  frequency: fc.constantFrom("MONTHLY", "ONE_TIME"),
  slabRate: fc.nat(30),
  other80C: fc.nat(2_00_000),
});
const npsInput = fc.integer(NPS_RULES.age).chain((age) =>
  fc.record({
    ...account,
    age: fc.constant(age),
    exitAge: fc.integer({ min: age + 1, max: NPS_RULES.maxExitAge }),
    sector: fc.constantFrom("NON_GOVERNMENT", "GOVERNMENT"),
    monthlyContribution: amount,
    stepUpPercent: rate,
    annuityPercent: fc.nat(100),
    annuityRate: rate,
  }),
);
const epfInput = fc.integer(EPF_RULES.age).chain((age) =>
  fc.record({
    ...account,
    age: fc.constant(age),
    retirementAge: fc.integer({ min: age + 1, max: EPF_RULES.maxRetirementAge }),
    monthlyWage: amount,
    yearlyRaisePercent: rate,
    voluntaryPercent: fc.nat(EPF_RULES.maxVoluntaryPercent),
    contributesOnFullWage: fc.boolean(),
    isEpsMember: fc.boolean(),
  }),
);
const apyInput = fc.record({
  startDate: date,
  age: fc.integer(APY_RULES.age),
  monthlyPension: fc.constantFrom(...APY_RULES.monthlyPensions),
  frequency: fc.constantFrom("MONTHLY", "QUARTERLY", "HALF_YEARLY"),
});
const gratuityInput = date.chain((startDate) =>
  fc.record({
    startDate: fc.constant(startDate),
    leavingDate: fc.nat(21_900).map((dayCount) => addDays(startDate, dayCount)),
    monthlyWage: amount,
    totalMonthlyPay: fc.option(amount),
    isFixedTerm: fc.boolean(),
  }),
);

const GOAL_SCHEMES = [
  { type: "SIP", inputs: sipInput, calculate: calculateSip },
  { type: "LUMPSUM", inputs: lumpsumInput, calculate: calculateLumpsum },
];
const PASSBOOK_SCHEMES = [
  ...GOAL_SCHEMES,
  { type: "SWP", inputs: swpInput, calculate: calculateSwp },
  { type: "ELSS", inputs: elssInput, calculate: calculateElss },
  { type: "NPS", inputs: npsInput, calculate: calculateNps },
  { type: "EPF", inputs: epfInput, calculate: calculateEpf },
];
const ALL_SCHEMES = [
  ...PASSBOOK_SCHEMES,
  { type: "APY", inputs: apyInput, calculate: calculateApy },
  { type: "GRATUITY", inputs: gratuityInput, calculate: calculateGratuity },
  {
    type: "PMJJB",
    inputs: fc.record({ startDate: date, age: fc.integer(PMJJB_RULES.age) }),
    calculate: calculatePmjjb,
  },
  {
    type: "PMSB",
    inputs: fc.record({ startDate: date, age: fc.integer(PMSB_RULES.age) }),
    calculate: calculatePmsb,
  },
];

function listNumbers(value) {
  if (typeof value === "object" && value !== null) {
    return Object.values(value).flatMap(listNumbers);
  }
  return typeof value === "number" ? [value] : [];
}

function expectNearlyEqual(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(1e-9 * Math.max(1, expected));
}

describe.each(ALL_SCHEMES)("$type ledger", ({ inputs, calculate }) => {
  function assertForAllResults(assertResult) {
    fc.assert(
      fc.property(inputs, (input) => assertResult(calculate(input))),
      SETTINGS,
    );
  }

  it("produces only finite numbers", () => {
    assertForAllResults((result) => {
      expect(listNumbers(result).filter((value) => !Number.isFinite(value))).toEqual([]);
    });
  });

  it("has no negative entry", () => {
    assertForAllResults(({ ledger }) => {
      expect(listNumbers(ledger).filter((value) => value < 0)).toEqual([]);
    });
  });

  it("is in date order from openingDate", () => {
    assertForAllResults(({ ledger }) => {
      const dates = [ledger.openingDate, ...ledger.entries.map((entry) => entry.date)];

      expect(dates.filter((entryDate, index) => entryDate < dates[index - 1])).toEqual([]);
    });
  });

  it("accounts for every rupee paid in or earned", () => {
    assertForAllResults(({ totalPaidIn, totalInterest, totalPayout, finalBalance }) => {
      expectNearlyEqual(totalPayout + finalBalance, totalPaidIn + totalInterest);
    });
  });

  it.each([groupByTermYear, groupByFinancialYear])(
    "ends at the headline totals under %p",
    (groupByYear) => {
      assertForAllResults((result) => {
        const rows = groupByYear(result.ledger);
        const totals = sumEntries(rows);

        expect(rows.at(-1).closingBalance).toBe(result.finalBalance);
        expectNearlyEqual(result.ledger.openingBalance + totals.contribution, result.totalPaidIn);
        expectNearlyEqual(totals.interest, result.totalInterest);
        expectNearlyEqual(totals.payout, result.totalPayout);
      });
    },
  );
});

describe.each(PASSBOOK_SCHEMES)("$type passbookBalance", ({ inputs, calculate }) => {
  it("leaves finalBalance unchanged when it equals the projected balance", () => {
    fc.assert(
      fc.property(inputs, fc.nat(5_000), (generatedInput, entryIndex) => {
        const input = { ...generatedInput, goalAmount: null, passbookBalance: null };
        const { ledger, finalBalance } = calculate(input);
        const entryDate = ledger.entries[entryIndex % ledger.entries.length].date;
        const passbookBalance = { date: entryDate, amount: getBalanceOn(ledger, entryDate) };

        expectNearlyEqual(calculate({ ...input, passbookBalance }).finalBalance, finalBalance);
      }),
      SETTINGS,
    );
  });
});

describe.each(GOAL_SCHEMES)("$type goalAmount", ({ inputs, calculate }) => {
  it("is reached by the solved amount", () => {
    fc.assert(
      fc.property(inputs, amount, (input, goalAmount) => {
        const { finalBalance } = calculate({ ...input, goalAmount, passbookBalance: null });

        expect(Math.round(finalBalance)).toBeGreaterThanOrEqual(goalAmount);
      }),
      SETTINGS,
    );
  });
});
