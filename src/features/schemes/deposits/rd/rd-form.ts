import { z } from "zod";

import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateRd, type RdInput } from "@/domain/schemes/deposits/rd";
import { formatAmountText } from "@/shared/format/numbers";
import { createAmountSchema, createIntegerSchema } from "@/shared/forms/field-schemas";

import { checkResultLimit } from "../../check-result-limit";
import { createDepositAmountSchema, depositFormSchema, formatDepositValues } from "../deposit-form";

const { bank, postOffice } = DEPOSIT_RULES.rd;

function createTermSchema(
  schemeName: string,
  { minMonths, maxMonths }: typeof bank,
): z.ZodType<number, string> {
  return createIntegerSchema({
    min: minMonths,
    max: maxMonths,
    unit: "months",
    message: `${schemeName} runs ${minMonths} to ${maxMonths} months`,
  });
}

export const rdFormSchema = z
  .discriminatedUnion("provider", [
    depositFormSchema.extend({
      provider: z.literal("BANK"),
      instalment: createAmountSchema({ min: 1 }),
      tenureMonths: createTermSchema("A bank RD", bank),
    }),
    depositFormSchema.extend({
      provider: z.literal("POST_OFFICE"),
      instalment: createDepositAmountSchema("A post office RD", postOffice, " a month"),
      tenureMonths: createTermSchema("A post office RD", postOffice),
    }),
  ])
  .superRefine((input, context) => checkResultLimit(calculateRd(input), "instalment", context));

export type RdValues = z.input<typeof rdFormSchema>;

export function formatRdValues(input: RdInput): RdValues {
  return {
    ...formatDepositValues(input),
    provider: input.provider,
    instalment: formatAmountText(input.instalment),
    tenureMonths: String(input.tenureMonths),
  };
}
