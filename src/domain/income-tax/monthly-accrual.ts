import { MONTHS_PER_YEAR, type YearMonth } from "@/domain/calendar/dates";
import { roundToPaisa, roundToRupee } from "@/domain/money/rounding";
import { sumAmounts } from "@/domain/money/sum-amounts";

import { countEnteredMonths, listPayMonths } from "./salary";
import type { TaxInput } from "./tax-input";

export interface AccrualMonth {
  readonly month: YearMonth;
  /** Includes the month's one-time pay. */
  readonly salary: number;
  readonly salaryToDate: number;
  /** Accrued, not paid. */
  readonly taxToDate: number;
  /** True after the last entered month. */
  readonly isProjected: boolean;
}

export interface MonthlyAccrual {
  readonly months: readonly AccrualMonth[];
  readonly enteredMonthCount: number;
  readonly lastEnteredMonth: AccrualMonth | null;
}

/** `yearlyTax` accrues in twelve equal parts. */
export function calculateMonthlyAccrual(input: TaxInput, yearlyTax: number): MonthlyAccrual {
  const enteredMonthCount = countEnteredMonths(input.monthlySalary);
  const payMonths = listPayMonths(input);
  const months = payMonths.map(({ month, amount }, monthOffset) => ({
    month,
    salary: amount,
    salaryToDate: roundToPaisa(sumAmounts(payMonths.slice(0, monthOffset + 1))),
    taxToDate: roundToRupee((yearlyTax * (monthOffset + 1)) / MONTHS_PER_YEAR),
    isProjected: monthOffset >= enteredMonthCount,
  }));
  const lastEnteredMonth = enteredMonthCount > 0 ? months[enteredMonthCount - 1] : null;
  return { months, enteredMonthCount, lastEnteredMonth };
}
