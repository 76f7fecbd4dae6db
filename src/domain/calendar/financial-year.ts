import {
  buildYearMonth,
  getCalendarMonth,
  getMonthIndex,
  getYear,
  MONTHS_PER_YEAR,
  type IsoDate,
  type YearMonth,
} from "./dates";

/** `2026-27`: 1 April 2026 to 31 March 2027. String comparison is chronological. */
export type FinancialYear = string;

const FIRST_CALENDAR_MONTH = 4;

export function getFinancialYear(date: IsoDate | YearMonth): FinancialYear {
  const startYear = getYear(date) - (getCalendarMonth(date) < FIRST_CALENDAR_MONTH ? 1 : 0);
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}

export function getFinancialYearStart(fy: FinancialYear): IsoDate {
  return `${getYear(fy)}-04-01`;
}

export function getFinancialYearEnd(fy: FinancialYear): IsoDate {
  return `${getYear(fy) + 1}-03-31`;
}

/** April to March. */
export function listFinancialYearMonths(fy: FinancialYear): YearMonth[] {
  const firstMonthIndex = getMonthIndex(getFinancialYearStart(fy));
  return Array.from({ length: MONTHS_PER_YEAR }, (_, offset) =>
    buildYearMonth(firstMonthIndex + offset),
  );
}
