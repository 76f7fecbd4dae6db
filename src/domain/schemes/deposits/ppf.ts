import { z } from "zod";

import {
  addYears,
  buildMonthEnd,
  getMonthIndex,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import { getFinancialYear, getFinancialYearEnd } from "@/domain/calendar/financial-year";
import type { Ledger } from "@/domain/ledger/ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { getPeriodEndIndex } from "./accrual-calendar";
import { DEPOSIT_RULES } from "./deposit-rules";
import { getDepositTiming, scheduledDepositInputSchema } from "./deposit-schedule";
import { createLowestBalanceMethod } from "./interest-methods";
import { buildRunningLedger } from "./running-ledger";

const RULES = DEPOSIT_RULES.ppf;

export const ppfInputSchema = scheduledDepositInputSchema.extend({
  /** Extensions included: 15, 20, 25 and so on. */
  tenureYears: z.number(),
  /** `false` stops the deposits when the first extension starts. */
  hasExtensionDeposits: z.boolean(),
});

export type PpfInput = z.infer<typeof ppfInputSchema>;

export interface PpfResult extends SchemeResult {
  /** Equal to `endDate`, or a year later if a new calculation's deposits finish a year early. */
  readonly legalMaturityDate: IsoDate;
}

/** The term starts when the financial year of opening ends. */
export function getLegalMaturityDate({ startDate, tenureYears }: PpfInput): IsoDate {
  return addYears(getFinancialYearEnd(getFinancialYear(startDate)), tenureYears);
}

/**
 * A new calculation makes exactly `tenureYears` years of deposits and ends on the next 31 March.
 * An existing account takes deposits until its legal maturity.
 */
export function buildPpfLedger(input: PpfInput): Ledger {
  const { startDate, annualRate, tenureYears } = input;
  const timing = getDepositTiming(input, RULES.cutoffDay);
  const lastTermMonthIndex = input.isExistingAccount
    ? getMonthIndex(getLegalMaturityDate(input))
    : timing.firstMonthIndex + tenureYears * MONTHS_PER_YEAR - timing.intervalMonths;
  const endDate = buildMonthEnd(getPeriodEndIndex(lastTermMonthIndex, MONTHS_PER_YEAR));
  const yearsWithoutDeposits = input.hasExtensionDeposits
    ? 0
    : Math.max(0, tenureYears - RULES.tenureYears);
  const schedule = {
    ...timing,
    lastMonthIndex: lastTermMonthIndex - yearsWithoutDeposits * MONTHS_PER_YEAR,
    amount: input.deposit,
  };
  const method = createLowestBalanceMethod({ startDate, endDate, annualRate }, RULES);
  return buildRunningLedger({ startDate, endDate, schedule, method }, input.passbookBalance);
}

export function calculatePpf(input: PpfInput): PpfResult {
  return {
    ...buildSchemeResult(buildPpfLedger(input)),
    legalMaturityDate: getLegalMaturityDate(input),
  };
}
