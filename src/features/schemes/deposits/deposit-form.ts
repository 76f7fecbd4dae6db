import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";
import type { DepositInput, SingleDepositInput } from "@/domain/schemes/deposits/deposit-input";
import type { DepositLimits } from "@/domain/schemes/deposits/deposit-limits";
import { formatAmountText, formatRupees } from "@/shared/format/numbers";
import {
  amountOrZeroSchema,
  createAmountSchema,
  createIntegerSchema,
  createRateSchema,
} from "@/shared/forms/field-schemas";

/** The fields of every deposit's form. */
export const depositFormSchema = z.object({
  annualRate: createRateSchema(),
  startDate: isoDateSchema,
});

type DepositValues = z.input<typeof depositFormSchema>;

export type SingleDepositValues = DepositValues & { principal: string };

export function formatDepositValues({ annualRate, startDate }: DepositInput): DepositValues {
  return { annualRate: String(annualRate), startDate };
}

export function formatSingleDepositValues(input: SingleDepositInput): SingleDepositValues {
  return { ...formatDepositValues(input), principal: formatAmountText(input.principal) };
}

/** An amount within a scheme's limits. `rangeSuffix` ends the range error: " a year". */
export function createDepositAmountSchema(
  schemeName: string,
  { minDeposit, maxDeposit, depositMultiple }: DepositLimits,
  rangeSuffix = "",
): z.ZodType<number, string> {
  const upperBound = maxDeposit === undefined ? "or more" : `to ${formatRupees(maxDeposit)}`;
  const message = `${schemeName} takes ${formatRupees(minDeposit)} ${upperBound}${rangeSuffix}`;
  const rangeSchema =
    maxDeposit === undefined
      ? amountOrZeroSchema.refine((amount) => amount >= minDeposit, message)
      : createAmountSchema({ min: minDeposit, max: maxDeposit, message });
  return rangeSchema.refine(
    (amount) => amount % depositMultiple === 0,
    `${schemeName} takes multiples of ${formatRupees(depositMultiple)}`,
  );
}

export interface ExtensionRules {
  readonly tenureYears: number;
  readonly extensionYears: number;
  readonly maxTenureYears: number;
}

/** A term in years: `tenureYears` plus a whole number of extensions. */
export function createExtendedTermSchema(
  schemeName: string,
  { tenureYears, extensionYears, maxTenureYears }: ExtensionRules,
): z.ZodType<number, string> {
  const message = `${schemeName} runs ${tenureYears} years, then ${extensionYears} more at a time, up to ${maxTenureYears}`;
  return createIntegerSchema({
    min: tenureYears,
    max: maxTenureYears,
    unit: "years",
    message,
  }).refine((yearCount) => (yearCount - tenureYears) % extensionYears === 0, message);
}
