import { z } from "zod";

import { addYears, MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { roundToRupee } from "@/domain/money/rounding";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { singleDepositInputSchema } from "./deposit-input";
import { DEPOSIT_RULES } from "./deposit-rules";
import { buildPayoutLedger } from "./payout-ledger";

export const misInputSchema = singleDepositInputSchema.extend({
  /** Selects the deposit limit. The method is the same for both. */
  holding: z.enum(["SINGLE", "JOINT"]),
});

export type MisInput = z.infer<typeof misInputSchema>;

export interface MisResult extends SchemeResult {
  readonly monthlyPayout: number;
}

/** Unlike a bank FD's monthly payout, this one is not discounted. */
function calculateMonthlyPayout({ principal, annualRate }: MisInput): number {
  return roundToRupee((principal * annualRate) / 100 / MONTHS_PER_YEAR);
}

export function buildMisLedger(input: MisInput): Ledger {
  const { tenureYears } = DEPOSIT_RULES.mis;
  return buildPayoutLedger(input, {
    endDate: addYears(input.startDate, tenureYears),
    payout: { amount: calculateMonthlyPayout(input), intervalMonths: 1 },
    payoutCount: tenureYears * MONTHS_PER_YEAR,
    brokenPeriodInterest: 0,
  });
}

export function calculateMis(input: MisInput): MisResult {
  return {
    ...buildSchemeResult(buildMisLedger(input)),
    monthlyPayout: calculateMonthlyPayout(input),
  };
}
