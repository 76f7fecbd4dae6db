import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";

/** The convention of recurring payments: one twelfth of `annualRate`, as a fraction. */
export function getNominalMonthlyRate(annualRate: number): number {
  return annualRate / 100 / MONTHS_PER_YEAR;
}

/** The convention of one-time investments: the fraction that compounds to `annualRate` in a year. */
export function getEffectiveMonthlyRate(annualRate: number): number {
  return (1 + annualRate / 100) ** (1 / MONTHS_PER_YEAR) - 1;
}
