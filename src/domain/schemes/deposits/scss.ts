import { z } from "zod";

import {
  addYears,
  buildDate,
  buildMonthEnd,
  countDaysBetween,
  getMonthIndex,
  MONTHS_PER_QUARTER,
  type IsoDate,
} from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { roundToRupee } from "@/domain/money/rounding";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { getPeriodEndIndex, getPeriodStartIndex } from "./accrual-calendar";
import { PERIODS_PER_YEAR } from "./compound-growth";
import { singleDepositInputSchema } from "./deposit-input";
import { LedgerBuilder } from "./ledger-builder";

export const scssInputSchema = singleDepositInputSchema.extend({
  /** Extensions included: 5, 8, 11 and so on. */
  tenureYears: z.number(),
});

export type ScssInput = z.infer<typeof scssInputSchema>;

export interface ScssResult extends SchemeResult {
  /** For a whole quarter. The first and last payouts may cover part of one. */
  readonly quarterlyPayout: number;
}

function calculateQuarterlyInterest({ principal, annualRate }: ScssInput): number {
  return (principal * annualRate) / 100 / PERIODS_PER_YEAR.quarterly;
}

/** The share of the days in `date`'s calendar quarter that precede `date`. */
function getElapsedQuarterShare(date: IsoDate): number {
  const firstMonthIndex = getPeriodStartIndex(getMonthIndex(date), MONTHS_PER_QUARTER);
  const quarterStart = buildDate(firstMonthIndex, 1);
  const nextQuarterStart = buildDate(firstMonthIndex + MONTHS_PER_QUARTER, 1);
  return countDaysBetween(quarterStart, date) / countDaysBetween(quarterStart, nextQuarterStart);
}

/**
 * Interest is earned at the end of each calendar quarter and paid the next day, so the payout of
 * 1 April is income of the year that ended on 31 March. A part quarter earns by the day.
 */
export function buildScssLedger(input: ScssInput): Ledger {
  const { startDate } = input;
  const endDate = addYears(startDate, input.tenureYears);
  const endMonthIndex = getMonthIndex(endDate);
  const firstMonthIndex = getPeriodEndIndex(getMonthIndex(startDate), MONTHS_PER_QUARTER);
  const quarterlyInterest = calculateQuarterlyInterest(input);
  const builder = new LedgerBuilder();

  builder.addContribution(startDate, input.principal);
  for (
    let monthIndex = firstMonthIndex;
    monthIndex < endMonthIndex;
    monthIndex += MONTHS_PER_QUARTER
  ) {
    const quarterShare = monthIndex === firstMonthIndex ? 1 - getElapsedQuarterShare(startDate) : 1;
    const interest = roundToRupee(quarterlyInterest * quarterShare);
    builder.addInterest(buildMonthEnd(monthIndex), interest);
    builder.addPayout(buildDate(monthIndex + 1, 1), interest);
  }
  const lastQuarterShare = getElapsedQuarterShare(endDate);
  if (lastQuarterShare > 0) {
    builder.addPaidInterest(endDate, roundToRupee(quarterlyInterest * lastQuarterShare));
  }
  return { openingDate: startDate, openingBalance: 0, entries: builder.entries };
}

export function calculateScss(input: ScssInput): ScssResult {
  return {
    ...buildSchemeResult(buildScssLedger(input)),
    quarterlyPayout: roundToRupee(calculateQuarterlyInterest(input)),
  };
}
