import { z } from "zod";

import {
  buildDate,
  buildMonthEnd,
  getDayOfMonth,
  getMonthIndex,
  MONTHS_PER_YEAR,
} from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { DAYS_IN_MARCH, isMarch } from "./accrual-calendar";
import { calculateCompoundGrowth, PERIODS_PER_YEAR } from "./compound-growth";
import { depositInputSchema, providerSchema } from "./deposit-input";
import { LedgerBuilder } from "./ledger-builder";

export const rdInputSchema = depositInputSchema.extend({
  /** Selects the limits and the preset rate. The method is the same for both. */
  provider: providerSchema,
  /** Paid in at the start of each month of the term, the first on `startDate`. */
  instalment: z.number(),
  tenureMonths: z.number(),
});

export type RdInput = z.infer<typeof rdInputSchema>;

export type RdResult = SchemeResult;

/** Each instalment compounds quarterly for the months that it is held. */
export function buildRdLedger({
  startDate,
  annualRate,
  instalment,
  tenureMonths,
}: RdInput): Ledger {
  const monthlyRate =
    calculateCompoundGrowth(annualRate, PERIODS_PER_YEAR.quarterly, 1 / MONTHS_PER_YEAR) - 1;
  const startMonthIndex = getMonthIndex(startDate);
  const endMonthIndex = startMonthIndex + tenureMonths;
  const startDay = getDayOfMonth(startDate);
  // The part of the month after March's instalment that lies in the closing financial year.
  const marchShare = (DAYS_IN_MARCH - startDay) / DAYS_IN_MARCH;
  const builder = new LedgerBuilder();

  for (let monthIndex = startMonthIndex; monthIndex < endMonthIndex; monthIndex += 1) {
    builder.addContribution(buildDate(monthIndex, startDay), instalment);
    const interest = builder.balance * monthlyRate;
    const yearEndInterest = isMarch(monthIndex) ? interest * marchShare : 0;
    if (yearEndInterest > 0) {
      builder.addInterest(buildMonthEnd(monthIndex), yearEndInterest);
    }
    builder.addInterest(buildDate(monthIndex + 1, startDay), interest - yearEndInterest);
  }
  return { openingDate: startDate, openingBalance: 0, entries: builder.entries };
}

export function calculateRd(input: RdInput): RdResult {
  return buildSchemeResult(buildRdLedger(input));
}
