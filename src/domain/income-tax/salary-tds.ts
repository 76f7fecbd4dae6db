import {
  getYearMonth,
  MONTHS_PER_YEAR,
  type IsoDate,
  type YearMonth,
} from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import { roundToRupee } from "@/domain/money/rounding";
import { sumAmounts } from "@/domain/money/sum-amounts";

import { calculateIncomeTax } from "./income-tax";
import { getMonthOffset, listPayMonths, type PayMonth } from "./salary";
import { createEmptyTaxInput, type TaxInput } from "./tax-input";
import type { Regime } from "./tax-rule-types";

/** What the employer is expected to deduct after the month that the entered TDS runs through. */
export interface ExpectedTds {
  /** Over `elapsedMonths` and `remainingMonths` together. */
  readonly total: number;
  readonly monthlyAmount: number;
  /** Months with pay that ended after the entered TDS and before today. */
  readonly elapsedMonths: readonly YearMonth[];
  /** Months with pay from today's month on, except any that the entered TDS covers. */
  readonly remainingMonths: readonly YearMonth[];
}

/** The last month that has ended, limited to `fy`: the current month may not have been paid yet. */
export function getDefaultTdsMonthOffset(fy: FinancialYear, today: IsoDate): number {
  return Math.min(Math.max(getMonthOffset(fy, today) - 1, 0), MONTHS_PER_YEAR - 1);
}

/** Section 192: by March an employer must have deducted the whole tax on the salary. */
export function calculateTaxOnSalary(input: TaxInput, regime: Regime): number {
  const salaryOnlyInput = {
    ...input,
    savingsInterest: 0,
    depositInterest: 0,
    dividends: 0,
    equityGains: createEmptyTaxInput(input.fy, input.ageBand).equityGains,
    otherIncome: 0,
  };
  return calculateIncomeTax(salaryOnlyInput)[regime].totalTax;
}

/**
 * TDS on `laterMonths` at the same share of pay as so far. It exceeds the tax on salary when other
 * income was declared to the employer. TDS on one-time pay distorts that share, so it gives 0.
 */
function extrapolateTds(
  tdsSoFar: number,
  coveredMonths: readonly PayMonth[],
  laterMonths: readonly PayMonth[],
): number {
  const paySoFar = sumAmounts(coveredMonths);
  if (paySoFar === 0 || coveredMonths.some((month) => month.oneTimePay > 0)) {
    return 0;
  }
  return (tdsSoFar / paySoFar) * sumAmounts(laterMonths);
}

/** At most `taxAfterTds`. Null when salary TDS is unknown or no month with pay follows it. */
export function calculateExpectedTds(
  input: TaxInput,
  regime: Regime,
  taxAfterTds: number,
  today: IsoDate,
): ExpectedTds | null {
  const { salaryTds } = input.taxPaid;
  if (salaryTds === null) {
    return null;
  }
  const payMonths = listPayMonths(input);
  const coveredMonths = payMonths.slice(0, salaryTds.throughMonthOffset + 1);
  const laterMonths = payMonths.slice(coveredMonths.length).filter((month) => month.amount > 0);
  if (laterMonths.length === 0) {
    return null;
  }

  const requiredTds = calculateTaxOnSalary(input, regime) - salaryTds.amount;
  const extrapolatedTds = extrapolateTds(salaryTds.amount, coveredMonths, laterMonths);
  const maxTds = Math.min(taxAfterTds, sumAmounts(laterMonths));
  const total = roundToRupee(Math.min(Math.max(requiredTds, extrapolatedTds), maxTds));
  const months = laterMonths.map(({ month }) => month);
  const currentMonth = getYearMonth(today);
  return {
    total,
    monthlyAmount: roundToRupee(total / months.length),
    elapsedMonths: months.filter((month) => month < currentMonth),
    remainingMonths: months.filter((month) => month >= currentMonth),
  };
}
