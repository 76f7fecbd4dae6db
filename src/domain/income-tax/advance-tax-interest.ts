import { buildMonthEnd, getMonthIndex, type IsoDate } from "@/domain/calendar/dates";
import { getFinancialYearEnd } from "@/domain/calendar/financial-year";
import { roundToRupee } from "@/domain/money/rounding";
import { sumAmounts } from "@/domain/money/sum-amounts";

import type { TaxPayment } from "./tax-input";
import type { AdvanceTaxRule, InstalmentRule, TaxRules } from "./tax-rule-types";

/** The total of `payments` dated on or before `date`. */
export function sumPaymentsThrough(payments: readonly TaxPayment[], date: IsoDate): number {
  return sumAmounts(payments.filter((payment) => payment.date <= date));
}

/** Rule 119A: interest runs on `shortfall` rounded down to a multiple of ₹100. */
function calculateMonthlyInterest(shortfall: number, rule: AdvanceTaxRule): number {
  const multiple = rule.interestBaseMultiple;
  const interestBase = Math.floor(Math.max(0, shortfall) / multiple) * multiple;
  return roundToRupee((interestBase * rule.monthlyInterestRate) / 100);
}

/** Section 211: the part of `liability` due by the date of `instalment`. */
export function calculateCumulativeDue(liability: number, instalment: InstalmentRule): number {
  return roundToRupee((liability * instalment.cumulativePercent) / 100);
}

/** Section 234C: interest for a fixed number of months on one instalment's shortfall. */
export function calculateInterest234C(
  liability: number,
  paidOnTime: number,
  instalment: InstalmentRule,
  rule: AdvanceTaxRule,
): number {
  if (paidOnTime >= (liability * instalment.interestFreePercent) / 100) {
    return 0;
  }
  const shortfall = calculateCumulativeDue(liability, instalment) - paidOnTime;
  return calculateMonthlyInterest(shortfall, rule) * instalment.interestMonthCount;
}

/**
 * Section 234B: when under 90% of `liability` was paid by 31 March, each month or part of one from
 * 1 April to `today` bears interest on the amount unpaid at its start.
 */
export function calculateInterest234B(
  liability: number,
  payments: readonly TaxPayment[],
  rules: TaxRules,
  today: IsoDate,
): number {
  const rule = rules.advanceTax;
  const yearEnd = getFinancialYearEnd(rules.fy);
  if (sumPaymentsThrough(payments, yearEnd) >= (liability * rule.interestFreePercent234B) / 100) {
    return 0;
  }
  let interest = 0;
  for (let monthIndex = getMonthIndex(yearEnd); monthIndex < getMonthIndex(today); monthIndex++) {
    const monthEnd = buildMonthEnd(monthIndex);
    interest += calculateMonthlyInterest(liability - sumPaymentsThrough(payments, monthEnd), rule);
  }
  return interest;
}
