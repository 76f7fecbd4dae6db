import { countMonthsBetween, MONTHS_PER_YEAR, type IsoDate } from "@/domain/calendar/dates";
import type { SchemeResult } from "@/domain/schemes/scheme-result";

/** "In today's money": `finalBalance` discounted over the whole months until `endDate`. */
export function calculatePresentValue(
  { finalBalance, endDate }: Pick<SchemeResult, "finalBalance" | "endDate">,
  inflationRate: number,
  today: IsoDate,
): number {
  const remainingYears = Math.max(0, countMonthsBetween(today, endDate)) / MONTHS_PER_YEAR;
  return finalBalance / (1 + inflationRate / 100) ** remainingYears;
}
