import { z } from "zod";

import { roundToRupee } from "@/domain/money/rounding";

import type { HraRule } from "./tax-rule-types";
import { getTaxRules, TAX_YEARS, taxYearSchema } from "./tax-rules";

/** Months in which pay, rent and city stay the same. */
export const hraPeriodSchema = z.object({
  monthCount: z.int(),
  monthlyBasicPlusDa: z.number(),
  monthlyHra: z.number(),
  monthlyRent: z.number(),
  /** One of `HRA_CITIES`, or null for any other city. */
  city: z.string().nullable(),
});

export const hraInputSchema = z.object({ fy: taxYearSchema, periods: z.array(hraPeriodSchema) });

export type HraPeriod = z.infer<typeof hraPeriodSchema>;
export type HraInput = z.infer<typeof hraInputSchema>;

/** Every city that has the metro rate in at least one bundled year. */
export const HRA_CITIES: readonly string[] = [
  ...new Set(TAX_YEARS.flatMap((fy) => getTaxRules(fy).hra.metroCities)),
];

export type HraLimitKey = "hraReceived" | "excessRent" | "salaryShare";

type HraLimits = Readonly<Record<HraLimitKey, number>>;

/** Amounts are totals for the period. */
export interface HraPeriodResult {
  readonly period: HraPeriod;
  readonly isMetro: boolean;
  /** The percentage of basic + DA behind `limits.salaryShare`. */
  readonly salaryPercent: number;
  readonly limits: HraLimits;
  readonly appliedLimit: HraLimitKey;
  readonly exemption: number;
}

export interface HraResult {
  readonly periods: readonly HraPeriodResult[];
  readonly hraReceived: number;
  readonly exemption: number;
  readonly taxableHra: number;
}

function findLowestLimit(limits: HraLimits): HraLimitKey {
  if (limits.hraReceived <= Math.min(limits.excessRent, limits.salaryShare)) {
    return "hraReceived";
  }
  return limits.excessRent <= limits.salaryShare ? "excessRent" : "salaryShare";
}

/** Section 10(13A) and Rule 2A: the exemption is the lowest of three limits. */
function calculatePeriodExemption(period: HraPeriod, rule: HraRule): HraPeriodResult {
  const isMetro = period.city !== null && rule.metroCities.includes(period.city);
  const salaryPercent = isMetro ? rule.metroPercent : rule.nonMetroPercent;
  const salary = period.monthlyBasicPlusDa * period.monthCount;
  const rent = period.monthlyRent * period.monthCount;
  const limits = {
    hraReceived: roundToRupee(period.monthlyHra * period.monthCount),
    excessRent: roundToRupee(Math.max(0, rent - (salary * rule.rentThresholdPercent) / 100)),
    salaryShare: roundToRupee((salary * salaryPercent) / 100),
  };
  const appliedLimit = findLowestLimit(limits);
  return { period, isMetro, salaryPercent, limits, appliedLimit, exemption: limits[appliedLimit] };
}

export function calculateHra(input: HraInput): HraResult {
  const rule = getTaxRules(input.fy).hra;
  const periods = input.periods.map((period) => calculatePeriodExemption(period, rule));
  const hraReceived = periods.reduce((sum, period) => sum + period.limits.hraReceived, 0);
  const exemption = periods.reduce((sum, period) => sum + period.exemption, 0);
  return { periods, hraReceived, exemption, taxableHra: hraReceived - exemption };
}
