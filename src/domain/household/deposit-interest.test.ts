import fc from "fast-check";

import { buildLedger } from "@/domain/accounts/build-ledger";
import { summarizeAccount } from "@/domain/accounts/summarize-account";
import { addDays } from "@/domain/calendar/dates";
import { getFinancialYear } from "@/domain/calendar/financial-year";
import { buildCalculation } from "@test/household/calculations";

import { calculateYearDepositInterest } from "./deposit-interest";

const FINANCIAL_YEARS = Array.from({ length: 30 }, (_, offset) =>
  getFinancialYear(`${2022 + offset}-04`),
);

it.each([
  ...["SAVINGS", "FD", "RD", "PPF", "SSY", "SCSS", "MIS", "NSC", "KVP"].map((type) => [type, {}]),
  ["FD", { provider: "POST_OFFICE", tenureYears: 5 }],
  ["FD", { payout: "quarterly", tenureDays: 45 }],
])("sums the financial years of %s with %j to its total interest", (type, overrides) => {
  const property = fc.property(
    fc.nat(1460),
    fc.integer({ min: 400, max: 1200 }),
    (dayOffset, basisPoints) => {
      const calculation = buildCalculation(type, {
        ...overrides,
        startDate: addDays("2023-01-01", dayOffset),
        annualRate: basisPoints / 100,
      });
      const ledger = buildLedger(calculation);

      const interest = FINANCIAL_YEARS.reduce(
        (total, fy) => total + calculateYearDepositInterest(ledger, fy),
        0,
      );

      expect(interest).toBeCloseTo(summarizeAccount(calculation).totals.totalInterest, 2);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 50 });
});
