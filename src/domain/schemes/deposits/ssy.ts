import { z } from "zod";

import {
  addYears,
  buildDate,
  buildMonthEnd,
  countMonthsBetween,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { DEPOSIT_RULES } from "./deposit-rules";
import {
  getDepositTiming,
  scheduledDepositInputSchema,
  type DepositSchedule,
} from "./deposit-schedule";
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
  /** Since opening. Yearly deposits can number 16, as 15 years can span 16 financial years. */
  readonly depositCount: number;
  readonly lastDepositDate: IsoDate;
}

function buildSchedule(input: SsyInput): DepositSchedule {
  const timing = getDepositTiming(input, RULES.cutoffDay);
  return {
    ...timing,
    lastMonthIndex: timing.firstMonthIndex + RULES.depositYears * MONTHS_PER_YEAR - 1,
    amount: input.deposit,
  };
}

/**
 * Deposits run for 15 years. A new calculation counts its 21 years from the month of the first
 * deposit. An existing account matures on the 21st anniversary of `startDate`.
 */
export function buildSsyLedger(input: SsyInput): Ledger {
  const { startDate, annualRate } = input;
  const schedule = buildSchedule(input);
  const endDate = input.isExistingAccount
    ? addYears(startDate, RULES.tenureYears)
    : buildMonthEnd(schedule.firstMonthIndex + RULES.tenureYears * MONTHS_PER_YEAR - 1);
  const method = createLowestBalanceMethod({ startDate, endDate, annualRate }, RULES);
  return buildRunningLedger({ startDate, endDate, schedule, method }, input.passbookBalance);
}

export function calculateSsy(input: SsyInput): SsyResult {
  const result = buildSchemeResult(buildSsyLedger(input));
  const elapsedYears = countMonthsBetween(input.startDate, result.endDate) / MONTHS_PER_YEAR;
  const { secondMonthIndex, lastMonthIndex, intervalMonths, day } = buildSchedule(input);
  const countAfterSecond = Math.floor((lastMonthIndex - secondMonthIndex) / intervalMonths);
  return {
    ...result,
    girlAgeAtMaturity: input.girlAge + Math.round(elapsedYears),
    depositCount: 2 + countAfterSecond,
    lastDepositDate: buildDate(secondMonthIndex + countAfterSecond * intervalMonths, day),
  };
}
