import dayjs from "dayjs";
import { z } from "zod";

/** `YYYY-MM-DD`. String comparison is chronological, and no time zone applies. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type YearMonth = string;

export const isoDateSchema = z.iso.date();
export const yearMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const MONTHS_PER_YEAR = 12;
export const MONTHS_PER_QUARTER = 3;

const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_DAYS_PER_MONTH = 31;
const MIN_DAYS_PER_MONTH = 28;

// Ledgers request the same few thousand dates repeatedly, and formatting dominates their cost.
const dateCache = new Map<number, IsoDate>();

/** Months since January of year 0. Consecutive months have consecutive indexes. */
export function getMonthIndex(date: IsoDate | YearMonth): number {
  return getYear(date) * MONTHS_PER_YEAR + getCalendarMonth(date) - 1;
}

export function getYear(date: IsoDate | YearMonth): number {
  return Number(date.slice(0, 4));
}

/** 1 for January to 12 for December. */
export function getCalendarMonth(date: IsoDate | YearMonth): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function getYearMonth(date: IsoDate): YearMonth {
  return date.slice(0, 7);
}

export function countDaysInMonth(monthIndex: number): number {
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return new Date(Date.UTC(year, (monthIndex % MONTHS_PER_YEAR) + 1, 0)).getUTCDate();
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** The date of `day` in the month at `monthIndex`. `day` is clamped to that month's length. */
export function buildDate(monthIndex: number, day: number): IsoDate {
  const cacheKey = monthIndex * MAX_DAYS_PER_MONTH + day;
  let date = dateCache.get(cacheKey);
  if (date === undefined) {
    const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
    const month = (monthIndex % MONTHS_PER_YEAR) + 1;
    const clampedDay = day > MIN_DAYS_PER_MONTH ? Math.min(day, countDaysInMonth(monthIndex)) : day;
    date = `${year}-${padTwoDigits(month)}-${padTwoDigits(clampedDay)}`;
    dateCache.set(cacheKey, date);
  }
  return date;
}

export function buildMonthEnd(monthIndex: number): IsoDate {
  return buildDate(monthIndex, MAX_DAYS_PER_MONTH);
}

export function buildYearMonth(monthIndex: number): YearMonth {
  return getYearMonth(buildDate(monthIndex, 1));
}

/** Keeps the day of the month, clamped to the target month's length. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return buildDate(getMonthIndex(date) + monthCount, getDayOfMonth(date));
}

export function addYears(date: IsoDate, yearCount: number): IsoDate {
  return addMonths(date, yearCount * MONTHS_PER_YEAR);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getLocalDate(dayjs(date).add(dayCount, "day").toDate());
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** The largest `n` for which `addMonths(startDate, n) <= endDate`. */
export function countMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  const monthCount = getMonthIndex(endDate) - getMonthIndex(startDate);
  return addMonths(startDate, monthCount) <= endDate ? monthCount : monthCount - 1;
}

/** The calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return buildDate(instant.getFullYear() * MONTHS_PER_YEAR + instant.getMonth(), instant.getDate());
}

/** A `sort` comparator: earliest first. */
export function compareByDate(
  first: { readonly date: IsoDate },
  second: { readonly date: IsoDate },
): number {
  if (first.date === second.date) {
    return 0;
  }
  return first.date < second.date ? -1 : 1;
}
