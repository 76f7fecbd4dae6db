import type { YearMonth } from "@/domain/calendar/dates";
import { getEmiMonth } from "@/domain/loans/loan-schedule";
import { formatMonth } from "@/shared/format/dates";

/** "month 13, Apr 2027" */
export function formatLoanMonth(startMonth: YearMonth, month: number): string {
  return `month ${month}, ${formatMonth(getEmiMonth(startMonth, month))}`;
}
