import type { z } from "zod";

import type { IsoDate } from "@/domain/calendar/dates";
import { providerSchema } from "@/domain/schemes/deposits/deposit-input";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateSavings, type SavingsInput } from "@/domain/schemes/deposits/savings";
import { formatAmountText } from "@/shared/format/numbers";
import { amountOrZeroSchema, createIntegerSchema } from "@/shared/forms/field-schemas";

import { formatPassbookValues, passbookFormSchema } from "../../passbook-form";
import { checkRunningAccount } from "../check-running-account";
import { depositFormSchema, formatDepositValues } from "../deposit-form";

const { minMonths, maxMonths } = DEPOSIT_RULES.savings;

function hasDeposits({ initialDeposit, monthlyDeposit, passbookBalance }: SavingsInput): boolean {
  return (passbookBalance?.amount ?? initialDeposit) + monthlyDeposit > 0;
}

export const savingsFormSchema = depositFormSchema
  .extend({
    provider: providerSchema,
    initialDeposit: amountOrZeroSchema,
    monthlyDeposit: amountOrZeroSchema,
    tenureMonths: createIntegerSchema({ min: minMonths, max: maxMonths, unit: "months" }),
    passbookBalance: passbookFormSchema,
  })
  .refine(hasDeposits, {
    path: ["monthlyDeposit"],
    error: "Enter an amount to start with, or one to add each month",
  })
  .superRefine((input, context) => checkRunningAccount(input, calculateSavings, context));

export type SavingsValues = z.input<typeof savingsFormSchema>;

export function formatSavingsValues(input: SavingsInput, today: IsoDate): SavingsValues {
  return {
    ...formatDepositValues(input),
    provider: input.provider,
    initialDeposit: formatAmountText(input.initialDeposit),
    monthlyDeposit: formatAmountText(input.monthlyDeposit),
    tenureMonths: String(input.tenureMonths),
    passbookBalance: formatPassbookValues(input.passbookBalance, today),
  };
}
