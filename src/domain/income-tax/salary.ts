import {
  getMonthIndex,
  getYearMonth,
  MONTHS_PER_YEAR,
  type IsoDate,
  type YearMonth,
} from "@/domain/calendar/dates";
import {
  getFinancialYearStart,
  listFinancialYearMonths,
  type FinancialYear,
} from "@/domain/calendar/financial-year";
import { roundToPaisa } from "@/domain/money/rounding";
import { sumAmounts } from "@/domain/money/sum-amounts";

import type { TaxInput } from "./tax-input";

type MonthlySalary = readonly (number | null)[];

export interface PayMonth {
  readonly month: YearMonth;
  /** Salary and one-time pay together. */
  readonly amount: number;
  readonly oneTimePay: number;
}

/** An empty month repeats the nearest entered month before it, or else the first entered month. */
export function projectMonthlySalary(monthlySalary: MonthlySalary): number[] {
  let latestSalary = monthlySalary.find((salary) => salary !== null) ?? 0;
  return monthlySalary.map((salary) => {
    latestSalary = salary ?? latestSalary;
    return latestSalary;
  });
}

/** Excludes one-time pay. The inverse of `spreadYearlySalary`. */
export function projectYearlySalary(monthlySalary: MonthlySalary): number {
  return roundToPaisa(projectMonthlySalary(monthlySalary).reduce((sum, salary) => sum + salary, 0));
}

/** Twelve months that sum to `yearlySalary`: equal whole rupees, with the remainder in March. */
export function spreadYearlySalary(yearlySalary: number): number[] {
  const salary = Math.floor(yearlySalary / MONTHS_PER_YEAR);
  const equalMonths = Array.from({ length: MONTHS_PER_YEAR - 1 }, () => salary);
  return [...equalMonths, roundToPaisa(yearlySalary - salary * equalMonths.length)];
}

/** Months from April to the last entered month, gaps included. */
export function countEnteredMonths(monthlySalary: MonthlySalary): number {
  return monthlySalary.map((salary) => salary !== null).lastIndexOf(true) + 1;
}

/** April to March, with empty months projected. */
export function listPayMonths(input: TaxInput): PayMonth[] {
  const salaries = projectMonthlySalary(input.monthlySalary);
  return listFinancialYearMonths(input.fy).map((month, monthOffset) => {
    const oneTimePay = sumAmounts(
      input.oneTimePay.filter((pay) => pay.monthOffset === monthOffset),
    );
    return { month, amount: salaries[monthOffset] + oneTimePay, oneTimePay };
  });
}

/** Months from April of `fy` to `date`: negative before the year, and 12 or more after it. */
export function getMonthOffset(fy: FinancialYear, date: IsoDate): number {
  return getMonthIndex(date) - getMonthIndex(getFinancialYearStart(fy));
}

/** The month of `today`, when it is inside the year and after the last entered month. */
export function getMonthToEnter(input: TaxInput, today: IsoDate): YearMonth | null {
  const monthOffset = getMonthOffset(input.fy, today);
  const isMissing = monthOffset >= countEnteredMonths(input.monthlySalary);
  return isMissing && monthOffset < MONTHS_PER_YEAR ? getYearMonth(today) : null;
}
