import { roundToPaisa } from "@/domain/money/rounding";
import { sumAmounts } from "@/domain/money/sum-amounts";

import { listEquityGains, type EquityGain, type GainKey } from "./equity-gains";
import { projectYearlySalary } from "./salary";
import type { TaxInput } from "./tax-input";
import type { TaxRules } from "./tax-rule-types";

export type IncomeKey =
  | "salary"
  | "oneTimePay"
  | "savingsInterest"
  | "depositInterest"
  | "dividends"
  | "otherIncome"
  | GainKey;

interface IncomeLine {
  readonly key: IncomeKey;
  readonly amount: number;
}

/** Income before any deduction. It is the same in both regimes. */
export interface GrossIncome {
  /** The non-zero sources as entered. They sum to `total`. */
  readonly lines: readonly IncomeLine[];
  readonly total: number;
  /** Projected salary and one-time pay. */
  readonly salary: number;
  /** Everything except equity gains. */
  readonly atSlabRates: number;
  readonly gains: readonly EquityGain[];
  readonly totalGains: number;
}

function addIncomeLine(lines: IncomeLine[], key: IncomeKey, amount: number): void {
  if (amount > 0) {
    lines.push({ key, amount });
  }
}

export function calculateGrossIncome(input: TaxInput, rules: TaxRules): GrossIncome {
  const lines: IncomeLine[] = [];
  addIncomeLine(lines, "salary", projectYearlySalary(input.monthlySalary));
  addIncomeLine(lines, "oneTimePay", sumAmounts(input.oneTimePay));
  const salary = sumAmounts(lines);

  addIncomeLine(lines, "savingsInterest", input.savingsInterest);
  addIncomeLine(lines, "depositInterest", input.depositInterest);
  addIncomeLine(lines, "dividends", input.dividends);
  addIncomeLine(lines, "otherIncome", input.otherIncome);
  const atSlabRates = sumAmounts(lines);

  const gains = listEquityGains(input.equityGains, rules.equityGains);
  for (const { key } of gains) {
    addIncomeLine(lines, key, input.equityGains[key]);
  }
  const total = roundToPaisa(sumAmounts(lines));
  return { lines, total, salary, atSlabRates, gains, totalGains: sumAmounts(gains) };
}
