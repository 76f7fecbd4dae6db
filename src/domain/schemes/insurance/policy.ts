import { z } from "zod";

import {
  buildMonthEnd,
  getCalendarMonth,
  getMonthIndex,
  isoDateSchema,
  MONTHS_PER_QUARTER,
  MONTHS_PER_YEAR,
} from "@/domain/calendar/dates";
import type { Ledger, LedgerEntry } from "@/domain/ledger/ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import insuranceRules from "./insurance-rules.json";
import { buildPaymentLedger } from "./payment-ledger";

export const policyInputSchema = z.object({
  /** The enrolment date. */
  startDate: isoDateSchema,
  /** As of `startDate`. */
  age: z.number(),
});

export type PolicyInput = z.infer<typeof policyInputSchema>;

interface PolicyRules {
  readonly coverEndAge: number;
  readonly yearlyPremium: number;
  /** By the quarter of the policy year in which the holder enrols. */
  readonly firstPremiumByQuarter: readonly number[];
  readonly deathCover: number;
}

/** A policy has no cash value: every balance is premiums paid. `endDate` is the last day of cover. */
export interface PolicyResult extends SchemeResult {
  readonly deathCover: number;
  readonly firstPremium: number;
  readonly yearlyPremium: number;
  /** One ledger entry for each policy year. */
  readonly premiums: readonly LedgerEntry[];
}

/** One policy year, June to May, for each year of age below `coverEndAge`, and at least one. */
export function buildPolicyLedger({ startDate, age }: PolicyInput, rules: PolicyRules): Ledger {
  const elapsedMonths =
    (getCalendarMonth(startDate) - insuranceRules.renewalCalendarMonth + MONTHS_PER_YEAR) %
    MONTHS_PER_YEAR;
  const firstMonthIndex = getMonthIndex(startDate) - elapsedMonths;
  const policyYearCount = Math.max(1, rules.coverEndAge - age);
  const lastMonthIndex = firstMonthIndex + policyYearCount * MONTHS_PER_YEAR - 1;
  return buildPaymentLedger({
    startDate,
    firstPayment: rules.firstPremiumByQuarter[Math.floor(elapsedMonths / MONTHS_PER_QUARTER)],
    firstRenewalMonthIndex: firstMonthIndex + MONTHS_PER_YEAR,
    renewalDay: 1,
    renewalPayment: rules.yearlyPremium,
    intervalMonths: MONTHS_PER_YEAR,
    endDate: buildMonthEnd(lastMonthIndex),
  });
}

export function buildPolicyResult(ledger: Ledger, rules: PolicyRules): PolicyResult {
  const premiums = ledger.entries.filter((entry) => entry.contribution > 0);
  return {
    ...buildSchemeResult(ledger),
    deathCover: rules.deathCover,
    firstPremium: premiums[0].contribution,
    yearlyPremium: rules.yearlyPremium,
    premiums,
  };
}
