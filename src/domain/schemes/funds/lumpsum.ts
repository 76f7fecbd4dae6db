import { z } from "zod";

import type { Ledger } from "@/domain/ledger/ledger";
import { getEffectiveMonthlyRate } from "@/domain/schemes/monthly-rate";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { goalFundInputSchema } from "./fund-input";
import { buildFundLedger } from "./fund-ledger";
import { solveGoalInvestment } from "./goal";

export const lumpsumInputSchema = goalFundInputSchema.extend({
  /** Ignored when `goalAmount` is set. */
  principal: z.number(),
});

export type LumpsumInput = z.infer<typeof lumpsumInputSchema>;

export interface LumpsumResult extends SchemeResult {
  /** Invested on `startDate`: entered, or solved for the goal. */
  readonly principal: number;
}

function resolvePrincipal({ principal, goalAmount, annualRate, years }: LumpsumInput): number {
  return goalAmount === null
    ? principal
    : solveGoalInvestment(goalAmount, (1 + annualRate / 100) ** years);
}

export function buildLumpsumLedger(input: LumpsumInput): Ledger {
  const monthlyRate = getEffectiveMonthlyRate(input.annualRate);
  return buildFundLedger({ ...input, monthlyRate, principal: resolvePrincipal(input) });
}

export function calculateLumpsum(input: LumpsumInput): LumpsumResult {
  return { ...buildSchemeResult(buildLumpsumLedger(input)), principal: resolvePrincipal(input) };
}
