import { z } from "zod";

import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { DAYS_PER_YEAR } from "@/domain/schemes/deposits/accrual-calendar";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import {
  countFdMonths,
  fdInputSchema,
  isTaxSaverFd,
  type FdInput,
} from "@/domain/schemes/deposits/fd";
import { createAmountSchema, createIntegerSchema } from "@/shared/forms/field-schemas";

import {
  createDepositAmountSchema,
  depositFormSchema,
  formatSingleDepositValues,
} from "../deposit-form";

const { bank, postOffice, taxSaverYears } = DEPOSIT_RULES.fd;
const MIN_MONTHS = countFdMonths({ tenureYears: 0, tenureMonths: 0, tenureDays: bank.minDays });
const MAX_MONTHS = bank.maxYears * MONTHS_PER_YEAR;
const TERM_MESSAGE = `A bank FD runs ${bank.minDays} days to ${bank.maxYears} years in all`;

function createTermPartSchema(max: number, unit: string): z.ZodType<number, string> {
  return createIntegerSchema({ min: 0, max, unit, message: TERM_MESSAGE });
}

function isBankTermValid(input: FdInput): boolean {
  const monthCount = countFdMonths(input);
  return monthCount >= MIN_MONTHS && monthCount <= MAX_MONTHS;
}

const baseSchema = depositFormSchema.extend(
  fdInputSchema.pick({ compounding: true, payout: true, isTaxSaver: true }).shape,
);

const bankSchema = baseSchema
  .extend({
    provider: z.literal("BANK"),
    principal: createAmountSchema({ min: 1 }),
    tenureYears: createTermPartSchema(bank.maxYears, "years"),
    tenureMonths: createTermPartSchema(MAX_MONTHS, "months"),
    tenureDays: createTermPartSchema(bank.maxYears * DAYS_PER_YEAR, "days"),
  })
  .refine(isBankTermValid, { path: ["tenureYears"], error: TERM_MESSAGE })
  .refine((input) => !input.isTaxSaver || isTaxSaverFd(input), {
    path: ["tenureYears"],
    error: `A tax-saver FD runs at least ${taxSaverYears} years`,
  });

// The term has its own field, so the bank's three term fields persist across providers.
const postOfficeSchema = baseSchema
  .extend({
    provider: z.literal("POST_OFFICE"),
    principal: createDepositAmountSchema("A time deposit", postOffice),
    timeDepositYears: z.literal(postOffice.tenureYears, "Choose one of these terms"),
  })
  .transform(({ timeDepositYears, ...input }) => ({
    ...input,
    tenureYears: timeDepositYears,
    tenureMonths: 0,
    tenureDays: 0,
  }));

export const fdFormSchema = z.discriminatedUnion("provider", [bankSchema, postOfficeSchema]);

export type FdValues = z.input<typeof fdFormSchema>;

export function formatFdValues(input: FdInput): FdValues {
  return {
    ...input,
    ...formatSingleDepositValues(input),
    tenureYears: String(input.tenureYears),
    tenureMonths: String(input.tenureMonths || ""),
    tenureDays: String(input.tenureDays || ""),
    timeDepositYears: input.tenureYears,
  };
}
