import { buildDate, MONTHS_PER_YEAR, type IsoDate } from "@/domain/calendar/dates";

/** Leap years included. */
export const DAYS_PER_YEAR = 365;
export const MONTHS_PER_QUARTER = 3;
export const DAYS_IN_MARCH = 31;

const MILLISECONDS_PER_DAY = 86_400_000;
const APRIL_MONTH_OFFSET = 3;

/** Days since 1970-01-01. Fast enough for a ledger loop, which `countDaysBetween` is not. */
export function getDayIndex(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function buildMonthEnd(monthIndex: number): IsoDate {
  return buildDate(monthIndex, 31);
}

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
