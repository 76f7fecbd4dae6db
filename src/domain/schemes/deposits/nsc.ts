import type { z } from "zod";

import { addYears } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { calculateCompoundGrowth, PERIODS_PER_YEAR } from "./compound-growth";
import { buildCumulativeLedger } from "./cumulative-ledger";
import { singleDepositInputSchema } from "./deposit-input";
import { DEPOSIT_RULES } from "./deposit-rules";

export const nscInputSchema = singleDepositInputSchema;

export type NscInput = z.infer<typeof nscInputSchema>;

export type NscResult = SchemeResult;

export function buildNscLedger(input: NscInput): Ledger {
  const { tenureYears } = DEPOSIT_RULES.nsc;
  return buildCumulativeLedger(input, {
    endDate: addYears(input.startDate, tenureYears),
    tenureYears,
    calculateGrowth: (elapsedYears) =>
      calculateCompoundGrowth(input.annualRate, PERIODS_PER_YEAR.yearly, elapsedYears),
  });
}

export function calculateNsc(input: NscInput): NscResult {
  return buildSchemeResult(buildNscLedger(input));
}
