import type { z } from "zod";

import type { FundInput } from "@/domain/schemes/funds/fund-input";
import { createAmountSchema, createIntegerSchema } from "@/shared/forms/field-schemas";

import { checkPassbookWithinTerm } from "../funds/fund-form";

const MIN_MONTHLY_WAGE = 100;

export const WAGE_SLIDER = { min: 10_000, max: 200_000, step: 1000 };

export const monthlyWageSchema = createAmountSchema({ min: MIN_MONTHLY_WAGE });

export interface AgeRange {
  readonly min: number;
  readonly max: number;
}

export function createJoiningAgeSchema(
  schemeName: string,
  { min, max }: AgeRange,
): z.ZodType<number, string> {
  return createIntegerSchema({
    min,
    max,
    unit: "years",
    message: `You can join ${schemeName} at ${min} to ${max}`,
  });
}

type AgeTerm<EndAgeName extends string> = Pick<FundInput, "startDate" | "passbookBalance"> &
  Record<"age" | EndAgeName, number>;

/**
 * A `superRefine` check of a term that runs from `age` to the age in the field `endAgeName`.
 * Returns false when the term is empty, which no calculator accepts.
 */
export function checkAgeTerm<EndAgeName extends string>(
  input: AgeTerm<NoInfer<EndAgeName>>,
  endAgeName: EndAgeName,
  context: z.RefinementCtx,
): boolean {
  const years = input[endAgeName] - input.age;
  if (years <= 0) {
    context.addIssue({
      code: "custom",
      path: [endAgeName],
      message: `Enter an age above ${input.age}`,
    });
    return false;
  }
  checkPassbookWithinTerm({ ...input, years }, context);
  return true;
}
