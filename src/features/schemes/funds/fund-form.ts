import { z } from "zod";

import { addYears, isoDateSchema, type IsoDate } from "@/domain/calendar/dates";
import { FUND_RULES, type FundInput } from "@/domain/schemes/funds/fund-input";
import { formatDate } from "@/shared/format/dates";
import { formatAmountText } from "@/shared/format/numbers";
import {
  createAmountSchema,
  createIntegerSchema,
  createRateOrZeroSchema,
  createRateSchema,
} from "@/shared/forms/field-schemas";

import { checkPassbookDate, formatPassbookValues, passbookFormSchema } from "../passbook-form";

const DEFAULT_GOAL_AMOUNT = 10_000_000;

export const fundAmountSchema = createAmountSchema({ min: FUND_RULES.minAmount });

export const stepUpSchema = createRateOrZeroSchema({ max: FUND_RULES.maxStepUpPercent });

/** The fields that every mutual fund form has. */
export const fundFormSchema = z.object({
  annualRate: createRateSchema(),
  years: createIntegerSchema({ ...FUND_RULES.years, unit: "years" }),
  startDate: isoDateSchema,
  passbookBalance: passbookFormSchema,
});

export function formatFundValues(input: FundInput, today: IsoDate): z.input<typeof fundFormSchema> {
  return {
    annualRate: String(input.annualRate),
    years: String(input.years),
    startDate: input.startDate,
    passbookBalance: formatPassbookValues(input.passbookBalance, today),
  };
}

/** An amount to invest, or a goal to solve it for. The field that `hasGoal` hides never fails. */
export const investmentFormSchema = z.discriminatedUnion("hasGoal", [
  z.object({
    hasGoal: z.literal(false),
    amount: fundAmountSchema,
    goalAmount: z.string().transform(() => null),
  }),
  z.object({
    hasGoal: z.literal(true),
    amount: fundAmountSchema.catch(0),
    goalAmount: fundAmountSchema,
  }),
]);

export function formatInvestmentValues(
  amount: number,
  goalAmount: number | null,
): z.input<typeof investmentFormSchema> {
  return {
    hasGoal: goalAmount !== null,
    amount: formatAmountText(amount),
    goalAmount: formatAmountText(goalAmount ?? DEFAULT_GOAL_AMOUNT),
  };
}

/** A `superRefine` check that the passbook balance is dated within the term. */
export function checkPassbookWithinTerm(
  term: Omit<FundInput, "annualRate">,
  context: z.RefinementCtx,
): void {
  checkPassbookDate(term, context);
  const endDate = addYears(term.startDate, term.years);
  if (term.passbookBalance && term.passbookBalance.date >= endDate) {
    context.addIssue({
      code: "custom",
      path: ["passbookBalance", "date"],
      message: `Your plan ends on ${formatDate(endDate)}. Make it longer, or use an earlier balance.`,
    });
  }
}
