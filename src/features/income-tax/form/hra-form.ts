import { z } from "zod";

import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { hraInputSchema, hraPeriodSchema, type HraPeriod } from "@/domain/income-tax/hra";
import { amountOrZeroSchema, createIntegerSchema } from "@/shared/forms/field-schemas";

import { formatOptionalAmount } from "./amount-text";

const monthCountSchema = createIntegerSchema({ min: 1, max: MONTHS_PER_YEAR, unit: "months" });

const periodFormSchema = hraPeriodSchema.extend({
  monthCount: monthCountSchema,
  monthlyBasicPlusDa: amountOrZeroSchema,
  monthlyHra: amountOrZeroSchema,
  monthlyRent: amountOrZeroSchema,
});

export type HraPeriodValues = z.input<typeof periodFormSchema>;

export const hraPeriodsFormSchema = z.array(periodFormSchema).superRefine((periods, context) => {
  const totalMonths = periods.reduce((sum, period) => sum + period.monthCount, 0);
  if (totalMonths > MONTHS_PER_YEAR) {
    context.addIssue({
      code: "custom",
      path: [periods.length - 1, "monthCount"],
      message: `The periods add up to ${totalMonths} months. Keep them within ${MONTHS_PER_YEAR}`,
    });
  }
});

export const hraFormSchema = hraInputSchema.extend({ periods: hraPeriodsFormSchema });

const BLANK_PERIOD: HraPeriodValues = {
  monthCount: String(MONTHS_PER_YEAR),
  monthlyBasicPlusDa: "",
  monthlyHra: "",
  monthlyRent: "",
  city: null,
};

export function formatHraPeriodValues(period: HraPeriod): HraPeriodValues {
  return {
    monthCount: String(period.monthCount),
    monthlyBasicPlusDa: formatOptionalAmount(period.monthlyBasicPlusDa),
    monthlyHra: formatOptionalAmount(period.monthlyHra),
    monthlyRent: formatOptionalAmount(period.monthlyRent),
    city: period.city,
  };
}

/** 0 while the text of `period.monthCount` is invalid. */
export function readMonthCount(period: HraPeriodValues): number {
  return monthCountSchema.safeParse(period.monthCount).data ?? 0;
}

/** Copies the last period into the unused months, or splits it in two when there are none. */
export function appendHraPeriod(periods: readonly HraPeriodValues[]): HraPeriodValues[] {
  const lastPeriod = periods.at(-1) ?? BLANK_PERIOD;
  const usedMonths = periods.reduce((sum, period) => sum + readMonthCount(period), 0);
  if (usedMonths < MONTHS_PER_YEAR) {
    return [...periods, { ...lastPeriod, monthCount: String(MONTHS_PER_YEAR - usedMonths) }];
  }
  const halfMonthCount = readMonthCount(lastPeriod) / 2;
  return [
    ...periods.slice(0, -1),
    { ...lastPeriod, monthCount: String(Math.ceil(halfMonthCount)) },
    { ...lastPeriod, monthCount: String(Math.floor(halfMonthCount)) },
  ];
}
