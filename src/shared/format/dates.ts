import dayjs from "dayjs";

import {
  countDaysBetween,
  MONTHS_PER_YEAR,
  type IsoDate,
  type YearMonth,
} from "@/domain/calendar/dates";

import { formatCount } from "./numbers";

/** "2 Jan 2027" */
export function formatDate(date: IsoDate): string {
  return dayjs(date).format("D MMM YYYY");
}

/** "14 Mar" */
export function formatDayAndMonth(date: IsoDate): string {
  return dayjs(date).format("D MMM");
}

/** "Apr 2026" */
export function formatMonth(month: YearMonth | IsoDate): string {
  return dayjs(month).format("MMM YYYY");
}

/** "January" */
export function formatMonthName(month: YearMonth | IsoDate): string {
  return dayjs(month).format("MMMM");
}

/** "Jan" */
export function formatShortMonthName(month: YearMonth | IsoDate): string {
  return dayjs(month).format("MMM");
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
