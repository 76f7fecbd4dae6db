import {
  countDaysBetween,
  getCalendarMonth,
  getDayOfMonth,
  getYear,
  MONTHS_PER_YEAR,
  type IsoDate,
  type YearMonth,
} from "@/domain/calendar/dates";

import { formatCount } from "./numbers";

const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

/** "2 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return `${formatDayAndMonth(date)} ${getYear(date)}`;
}

/** "14 Mar" */
export function formatDayAndMonth(date: IsoDate): string {
  return `${getDayOfMonth(date)} ${formatShortMonthName(date)}`;
}

/** "Apr 2026" */
export function formatMonth(month: YearMonth | IsoDate): string {
  return `${formatShortMonthName(month)} ${getYear(month)}`;
}

/** "January" */
export function formatMonthName(month: YearMonth | IsoDate): string {
  return MONTH_NAMES[getCalendarMonth(month) - 1];
}

/** "Jan" */
export function formatShortMonthName(month: YearMonth | IsoDate): string {
  return formatMonthName(month).slice(0, 3);
}

/** "16 years 3 months" */
export function formatDuration(totalMonths: number): string {
  const yearCount = Math.floor(totalMonths / MONTHS_PER_YEAR);
  const monthCount = totalMonths % MONTHS_PER_YEAR;
  if (yearCount === 0) {
    return formatCount(monthCount, "month");
  }
  const years = formatCount(yearCount, "year");
  return monthCount === 0 ? years : `${years} ${formatCount(monthCount, "month")}`;
}

/** "1 year 10 days" or "444 days". Omits the units that are 0, and converts none. */
export function formatPeriod({
  years,
  months,
  days,
}: Record<"years" | "months" | "days", number>): string {
  return Object.entries({ year: years, month: months, day: days })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(" ");
}

/** "Today", "Tomorrow" or "In 65 days". `date` must not precede `today`. */
export function formatCountdown(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return "Today";
  }
  return dayCount === 1 ? "Tomorrow" : `In ${formatCount(dayCount, "day")}`;
}
