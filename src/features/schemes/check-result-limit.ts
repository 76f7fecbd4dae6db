import type { z } from "zod";

import { MAX_RESULT_AMOUNT } from "@/domain/limits";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { formatRupeesBriefly } from "@/shared/format/numbers";

/** Marks the field `fieldName` when `result` is too large to show. For use in `superRefine`. */
export function checkResultLimit(
  result: SchemeResult,
  fieldName: string,
  context: z.RefinementCtx,
): void {
  if (result.finalBalance + result.totalPayout > MAX_RESULT_AMOUNT) {
    context.addIssue({
      code: "custom",
      path: [fieldName],
      message: `The result would pass ${formatRupeesBriefly(MAX_RESULT_AMOUNT)}. Lower the amount, rate or term.`,
    });
  }
}
