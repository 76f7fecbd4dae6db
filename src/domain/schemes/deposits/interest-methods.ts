import {
  buildMonthEnd,
  countDaysInMonth,
  getDayOfMonth,
  getMonthIndex,
  MONTHS_PER_QUARTER,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import { getNominalMonthlyRate } from "@/domain/schemes/monthly-rate";

import { DAYS_PER_YEAR } from "./accrual-calendar";

/** How a running account earns interest and when the interest is credited. */
export interface InterestMethod {
  /** 3 credits at each quarter end, 12 on each 31 March. */
  readonly creditIntervalMonths: number;
  readonly isCreditRounded: boolean;
  /** One month's interest, from the balances before and after that month's deposit. */
  readonly calculateInterest: (
    monthIndex: number,
    balanceBefore: number,
    balanceAfter: number,
    depositDay: number,
  ) => number;
}

interface InterestTerms {
  readonly startDate: IsoDate;
  readonly endDate: IsoDate;
  readonly annualRate: number;
}

interface LowestBalanceRule {
  readonly cutoffDay: number;
  readonly isCreditRounded: boolean;
  /** A lower balance earns nothing. */
  readonly minBalance?: number;
}

/**
 * Bank savings: each day's closing balance earns, from `startDate` to the day before `endDate`.
 * Deposits and `endDate` must fall on `startDate`'s day of the month.
 */
export function createDailyBalanceMethod({
  startDate,
  endDate,
  annualRate,
}: InterestTerms): InterestMethod {
  const dailyRate = annualRate / 100 / DAYS_PER_YEAR;
  const startMonthIndex = getMonthIndex(startDate);
  const endMonthIndex = getMonthIndex(endDate);
  const startDay = getDayOfMonth(startDate);
  return {
    creditIntervalMonths: MONTHS_PER_QUARTER,
    isCreditRounded: false,
    calculateInterest: (monthIndex, balanceBefore, balanceAfter) => {
      const dayCount = countDaysInMonth(monthIndex);
      const depositDay = Math.min(startDay, dayCount);
      const daysBefore = monthIndex === startMonthIndex ? 0 : depositDay - 1;
      const daysAfter = monthIndex === endMonthIndex ? 0 : dayCount - depositDay + 1;
      return (balanceBefore * daysBefore + balanceAfter * daysAfter) * dailyRate;
    },
  };
}

/**
 * PPF, SSY and post office savings: each month earns on its lowest balance from the close of
 * `cutoffDay` to its end, so the account must be open for all of that time.
 */
export function createLowestBalanceMethod(
  { startDate, endDate, annualRate }: InterestTerms,
  { cutoffDay, isCreditRounded, minBalance = 0 }: LowestBalanceRule,
): InterestMethod {
  const monthlyRate = getNominalMonthlyRate(annualRate);
  const endMonthIndex = getMonthIndex(endDate);
  const firstMonthIndex = getMonthIndex(startDate) + (getDayOfMonth(startDate) > cutoffDay ? 1 : 0);
  const lastMonthIndex = endMonthIndex - (endDate < buildMonthEnd(endMonthIndex) ? 1 : 0);
  return {
    creditIntervalMonths: MONTHS_PER_YEAR,
    isCreditRounded,
    calculateInterest: (monthIndex, balanceBefore, balanceAfter, depositDay) => {
      const lowestBalance = depositDay <= cutoffDay ? balanceAfter : balanceBefore;
      const isOpen = monthIndex >= firstMonthIndex && monthIndex <= lastMonthIndex;
      return isOpen && lowestBalance >= minBalance ? lowestBalance * monthlyRate : 0;
    },
  };
}
