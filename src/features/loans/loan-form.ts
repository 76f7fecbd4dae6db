import { z } from "zod";

import { yearMonthSchema } from "@/domain/calendar/dates";
import { MAX_AMOUNT, MAX_LOAN_EVENT_COUNT, MAX_LOAN_MONTHS, MAX_RATE } from "@/domain/limits";
import { prepaymentSchema, rateChangeSchema, type LoanInput } from "@/domain/loans/loan-input";
import { simulateLoan } from "@/domain/loans/simulate-loan";
import { formatAmountText, formatRupeesBriefly } from "@/shared/format/numbers";
import {
  createAmountSchema,
  createIntegerSchema,
  createRateSchema,
} from "@/shared/forms/field-schemas";

import { describeLoanIssue } from "./describe-loan-issue";

export const ROW_LIMIT_MESSAGE = `A loan can have up to ${MAX_LOAN_EVENT_COUNT} prepayments and rate changes.`;

/** Checks each field alone. Rows are numbers already, because their sheets parse them. */
export const loanFieldsSchema = z.object({
  principal: createAmountSchema({ min: 1 }),
  annualRate: createRateSchema(),
  tenureMonths: createIntegerSchema({ min: 1, max: MAX_LOAN_MONTHS, unit: "months" }),
  startMonth: yearMonthSchema,
  prepayments: z.array(
    prepaymentSchema.refine(
      ({ amount }) => amount >= 1 && amount <= MAX_AMOUNT,
      `Enter ₹1 to ${formatRupeesBriefly(MAX_AMOUNT)}`,
    ),
  ),
  rateChanges: z.array(
    rateChangeSchema.refine(
      ({ rate }) => rate >= 0 && rate <= MAX_RATE,
      `Enter 0% to ${MAX_RATE}%`,
    ),
  ),
});

/** Marks the last row. Only a stored loan can exceed the limit, since the form refuses a new row. */
function reportExcessRows(input: LoanInput, context: z.RefinementCtx): void {
  const excessCount = input.prepayments.length + input.rateChanges.length - MAX_LOAN_EVENT_COUNT;
  if (excessCount > 0) {
    const list = input.rateChanges.length > 0 ? "rateChanges" : "prepayments";
    context.addIssue({
      code: "custom",
      path: [list, input[list].length - 1],
      message: `${ROW_LIMIT_MESSAGE} Remove ${excessCount} of them.`,
    });
  }
}

function reportImpossibleRows(input: LoanInput, context: z.RefinementCtx): void {
  for (const issue of simulateLoan(input).issues) {
    context.addIssue({
      code: "custom",
      path: [issue.list, issue.index],
      message: describeLoanIssue(issue, input.startMonth),
    });
  }
}

export const loanFormSchema = loanFieldsSchema.pipe(
  z.custom<LoanInput>().superRefine(reportExcessRows).superRefine(reportImpossibleRows),
);

export type LoanFormValues = z.input<typeof loanFormSchema>;

export function formatLoanValues(input: LoanInput): LoanFormValues {
  return {
    ...input,
    principal: formatAmountText(input.principal),
    annualRate: String(input.annualRate),
    tenureMonths: String(input.tenureMonths),
  };
}
