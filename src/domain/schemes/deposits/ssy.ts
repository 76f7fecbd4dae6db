import { z } from "zod";

import {
  addYears,
  buildMonthEnd,
  countMonthsBetween,
  MONTHS_PER_YEAR,
} from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { DEPOSIT_RULES } from "./deposit-rules";
import { getDepositTiming, scheduledDepositInputSchema } from "./deposit-schedule";
import { createLowestBalanceMethod } from "./interest-methods";
import { buildRunningLedger } from "./running-ledger";

const RULES = DEPOSIT_RULES.ssy;

export const ssyInputSchema = scheduledDepositInputSchema.extend({
  /** Completed years on `startDate`. */
  girlAge: z.number(),
});

export type SsyInput = z.infer<typeof ssyInputSchema>;

export interface SsyResult extends SchemeResult {
  readonly girlAgeAtMaturity: number;
}

/**
 * Deposits run for 15 years. A new calculation counts its 21 years from the month of the first
 * deposit. An existing account matures on the 21st anniversary of `startDate`.
 */
export function buildSsyLedger(input: SsyInput): Ledger {
  const { startDate, annualRate } = input;
  const timing = getDepositTiming(input, RULES.cutoffDay);
  const endDate = input.isExistingAccount
    ? addYears(startDate, RULES.tenureYears)
    : buildMonthEnd(timing.firstMonthIndex + RULES.tenureYears * MONTHS_PER_YEAR - 1);
  const schedule = {
    ...timing,
    lastMonthIndex: timing.firstMonthIndex + RULES.depositYears * MONTHS_PER_YEAR - 1,
    amount: input.deposit,
  };
  const method = createLowestBalanceMethod({ startDate, endDate, annualRate }, RULES);
  return buildRunningLedger({ startDate, endDate, schedule, method }, input.passbookBalance);
}

export function calculateSsy(input: SsyInput): SsyResult {
  const result = buildSchemeResult(buildSsyLedger(input));
  const elapsedYears = countMonthsBetween(input.startDate, result.endDate) / MONTHS_PER_YEAR;
  return { ...result, girlAgeAtMaturity: input.girlAge + Math.round(elapsedYears) };
}
