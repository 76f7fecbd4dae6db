import type { z } from "zod";

import type { DepositInput } from "@/domain/schemes/deposits/deposit-input";
import type { PassbookBalance } from "@/domain/schemes/passbook-balance";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { formatDate } from "@/shared/format/dates";

import { checkResultLimit } from "../check-result-limit";
import { checkPassbookDate } from "../passbook-form";

interface RunningAccountInput extends DepositInput {
  readonly passbookBalance: PassbookBalance | null;
}

/** A `superRefine` check that the passbook date lies within the term and the result within its limit. */
export function checkRunningAccount<Input extends RunningAccountInput>(
  input: Input,
  calculate: (input: Input) => SchemeResult,
  context: z.RefinementCtx,
): void {
  checkPassbookDate(input, context);
  checkResultLimit(calculate(input), "annualRate", context);
  if (input.passbookBalance === null) {
    return;
  }
  // A passbook date after the term would replace the ledger's end date.
  const { endDate } = calculate({ ...input, passbookBalance: null });
  if (input.passbookBalance.date > endDate) {
    context.addIssue({
      code: "custom",
      path: ["passbookBalance", "date"],
      message: `The term ended on ${formatDate(endDate)}. Check the start date and term.`,
    });
  }
}
