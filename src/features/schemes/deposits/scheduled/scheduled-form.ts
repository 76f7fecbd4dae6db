import { z } from "zod";

import type { IsoDate } from "@/domain/calendar/dates";
import {
  getScheduledDepositLimits,
  type ScheduledDepositRules,
} from "@/domain/schemes/deposits/deposit-limits";
import {
  scheduledDepositInputSchema,
  type ScheduledDepositInput,
} from "@/domain/schemes/deposits/deposit-schedule";
import { formatAmountText } from "@/shared/format/numbers";
import type { FormSchema } from "@/shared/forms/form-schema";

import {
  formatPassbookValues,
  isOpenedBeforePassbook,
  passbookFormSchema,
} from "../../passbook-form";
import { createDepositAmountSchema, depositFormSchema, formatDepositValues } from "../deposit-form";

const APRIL = 4;

const baseSchema = scheduledDepositInputSchema.extend({
  ...depositFormSchema.shape,
  deposit: z.string(),
  passbookBalance: passbookFormSchema,
});

/** The form values that PPF and SSY share. */
export type ScheduledValues = z.input<typeof baseSchema>;

export function createScheduledFormSchema(
  schemeName: string,
  rules: ScheduledDepositRules,
): FormSchema<ScheduledValues, ScheduledDepositInput> {
  const yearlyLimits = getScheduledDepositLimits(rules, "YEARLY");
  const monthlyLimits = getScheduledDepositLimits(rules, "MONTHLY");
  return z
    .discriminatedUnion("frequency", [
      baseSchema.extend({
        frequency: z.literal("YEARLY"),
        deposit: createDepositAmountSchema(schemeName, yearlyLimits, " a year"),
      }),
      baseSchema.extend({
        frequency: z.literal("MONTHLY"),
        deposit: createDepositAmountSchema(schemeName, monthlyLimits, " a month"),
      }),
    ])
    .refine(isOpenedBeforePassbook, {
      path: ["startDate"],
      error: "Set this to the day the account was opened",
    })
    .overwrite((input) => ({
      ...input,
      isExistingAccount: input.isExistingAccount || input.passbookBalance !== null,
    }));
}

/** The yearly maximum by 5 April, which earns the most. */
export function getScheduledDefaults(
  rules: ScheduledDepositRules,
  annualRate: number,
  today: IsoDate,
): ScheduledDepositInput {
  return {
    deposit: rules.maxYearlyDeposit,
    frequency: "YEARLY",
    depositCalendarMonth: APRIL,
    isDepositByFifth: true,
    annualRate,
    startDate: today,
    isExistingAccount: false,
    passbookBalance: null,
  };
}

export function formatScheduledValues(
  input: ScheduledDepositInput,
  today: IsoDate,
): ScheduledValues {
  return {
    ...input,
    ...formatDepositValues(input),
    deposit: formatAmountText(input.deposit),
    passbookBalance: formatPassbookValues(input.passbookBalance, today),
  };
}
