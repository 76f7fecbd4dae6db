import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";

/** Leap years included. */
export const DAYS_PER_YEAR = 365;
export const DAYS_IN_MARCH = 31;

const APRIL_MONTH_OFFSET = 3;

/** The first month of the quarter (`periodMonths` 3) or financial year (12) of `monthIndex`. */
export function getPeriodStartIndex(monthIndex: number, periodMonths: number): number {
  return monthIndex - ((monthIndex - APRIL_MONTH_OFFSET) % periodMonths);
}

/** The last month of the quarter (`periodMonths` 3) or financial year (12) of `monthIndex`. */
export function getPeriodEndIndex(monthIndex: number, periodMonths: number): number {
  return getPeriodStartIndex(monthIndex, periodMonths) + periodMonths - 1;
}

export function isMarch(monthIndex: number): boolean {
  return monthIndex % MONTHS_PER_YEAR === APRIL_MONTH_OFFSET - 1;
}
