import fc from "fast-check";

import { buildLedger } from "@/domain/accounts/build-ledger";
import { summarizeAccount } from "@/domain/accounts/summarize-account";
import { addDays } from "@/domain/calendar/dates";
import { getFinancialYear } from "@/domain/calendar/financial-year";
import { buildCalculation } from "@test/household/calculations";

import {
  calculateYearContribution,
  calculateYearEmployeeEpf,
  calculateYearSavingsInterest,
  sumYearEntries,
} from "./year-amounts";

const TODAY = "2027-01-09";
const FINANCIAL_YEARS = Array.from({ length: 30 }, (_, offset) =>
  getFinancialYear(`${2022 + offset}-04`),
);

function buildRunningCalculation(type, balance, inputOverrides) {
  return buildCalculation(type, {
    passbookBalance: { amount: balance, date: TODAY },
    ...inputOverrides,
  });
}

it.each(["SAVINGS", "FD", "RD", "PPF", "SSY", "SCSS", "MIS", "NSC", "KVP"])(
  "sums the financial years of %s to its total interest",
  (type) => {
    const property = fc.property(
      fc.nat(1460),
      fc.integer({ min: 400, max: 1200 }),
      (dayOffset, basisPoints) => {
        const calculation = buildCalculation(type, {
          startDate: addDays("2023-01-01", dayOffset),
          annualRate: basisPoints / 100,
        });
        const ledger = buildLedger(calculation);

        const interest = FINANCIAL_YEARS.reduce(
          (total, fy) => total + sumYearEntries(ledger, fy).interest,
          0,
        );

        expect(interest).toBeCloseTo(summarizeAccount(calculation).totals.totalInterest, 2);
      },
    );
    fc.assert(property, { seed: 8, numRuns: 50 });
  },
);

describe("calculateYearContribution", () => {
  it("includes a deposit made before the passbook balance", () => {
    expect(calculateYearContribution(buildRunningCalculation("PPF", 150_000), "2026-27")).toBe(
      150_000,
    );
  });

  it.each([
    ["PPF", 150_000],
    ["SSY", 150_000],
    ["ELSS", 60_000],
    ["NPS", 48_000],
  ])(
    "covers the whole year of a running %s whose startDate is the passbook date",
    (type, expectedAmount) => {
      const calculation = buildRunningCalculation(type, 800_000, { startDate: TODAY });

      expect(calculateYearContribution(calculation, "2026-27")).toBe(expectedAmount);
    },
  );

  it("still covers the whole year after the passbook balance is updated", () => {
    const nps = buildRunningCalculation("NPS", 800_000, { startDate: "2026-10-01" });

    expect(calculateYearContribution(nps, "2026-27")).toBe(48_000);
  });

  it("assumes no more earlier instalments than the balance holds", () => {
    const nps = buildRunningCalculation("NPS", 12_500, { startDate: TODAY });

    expect(calculateYearContribution(nps, "2026-27")).toBe(20_000);
  });

  it("assumes no earlier instalments when high returns explain the balance", () => {
    const elss = buildRunningCalculation("ELSS", 28_000, { startDate: "2026-10-01" });

    expect(calculateYearContribution(elss, "2026-27")).toBe(30_000);
  });

  it("never repeats a one-time investment", () => {
    const elss = buildRunningCalculation("ELSS", 800_000, {
      startDate: TODAY,
      frequency: "ONE_TIME",
    });

    expect(calculateYearContribution(elss, "2026-27")).toBe(5_000);
  });
});

describe("calculateYearEmployeeEpf", () => {
  it("covers 12 wage months of a running account whose startDate is the passbook date", () => {
    const { input } = buildRunningCalculation("EPF", 800_000, { startDate: TODAY });

    expect(calculateYearEmployeeEpf(input, "2026-27")).toBe(72_000);
  });

  it("counts from startDate without a passbook balance", () => {
    expect(
      calculateYearEmployeeEpf(buildCalculation("EPF", { startDate: TODAY }).input, "2026-27"),
    ).toBe(18_000);
  });
});

describe("calculateYearSavingsInterest", () => {
  // 2,00,000 on 1 April earns 4,555 by 31 December and 6,068 by 31 March.
  it.each(["2024-04-01", TODAY])(
    "estimates from the passbook balance when startDate is %s",
    (startDate) => {
      const { input } = buildRunningCalculation("SAVINGS", 204_555, { startDate });

      expect(calculateYearSavingsInterest(input, "2026-27")).toBeCloseTo(6_068, 0);
    },
  );
});
