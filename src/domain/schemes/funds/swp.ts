import { z } from "zod";

import type { IsoDate } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { getNominalMonthlyRate } from "@/domain/schemes/monthly-rate";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { fundInputSchema } from "./fund-input";
import { buildFundLedger } from "./fund-ledger";

export const swpInputSchema = fundInputSchema.extend({
  principal: z.number(),
  /** The first year's withdrawal. The first one falls on `startDate`. */
  monthlyWithdrawal: z.number(),
  stepUpPercent: z.number(),
});

export type SwpInput = z.infer<typeof swpInputSchema>;

export interface SwpResult extends SchemeResult {
  /** The date of the withdrawal that takes the balance to 0, or `null` if a balance remains. */
  readonly depletionDate: IsoDate | null;
  /** Includes a last, partial withdrawal. */
  readonly withdrawalCount: number;
  readonly lastWithdrawal: number;
}

export function buildSwpLedger(input: SwpInput): Ledger {
  return buildFundLedger({ ...input, monthlyRate: getNominalMonthlyRate(input.annualRate) });
}

export function calculateSwp(input: SwpInput): SwpResult {
  const result = buildSchemeResult(buildSwpLedger(input));
  const withdrawals = result.ledger.entries.filter((entry) => entry.payout > 0);
  return {
    ...result,
    depletionDate: result.finalBalance === 0 ? result.endDate : null,
    withdrawalCount: withdrawals.length,
    lastWithdrawal: withdrawals.at(-1)?.payout ?? 0,
  };
}
