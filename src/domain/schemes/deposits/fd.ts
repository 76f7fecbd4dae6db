import { z } from "zod";

import {
  addDays,
  addMonths,
  MONTHS_PER_QUARTER,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { roundToRupee } from "@/domain/money/rounding";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { DAYS_PER_YEAR } from "./accrual-calendar";
import { calculateCompoundGrowth, PERIODS_PER_YEAR } from "./compound-growth";
import { buildCumulativeLedger } from "./cumulative-ledger";
import { providerSchema, singleDepositInputSchema } from "./deposit-input";
import { DEPOSIT_RULES } from "./deposit-rules";
import { buildPayoutLedger, type PeriodicPayout } from "./payout-ledger";

const RULES = DEPOSIT_RULES.fd;

/**
 * The term is the sum of the three tenure fields. A post office time deposit ignores `compounding`,
 * `payout` and `isTaxSaver`. A bank FD uses `compounding` only if `payout` is `cumulative`.
 */
export const fdInputSchema = singleDepositInputSchema.extend({
  provider: providerSchema,
  tenureYears: z.number(),
  tenureMonths: z.number(),
  tenureDays: z.number(),
  compounding: z.enum(["monthly", "quarterly", "yearly"]),
  payout: z.enum(["cumulative", "monthly", "quarterly"]),
  isTaxSaver: z.boolean(),
});

export type FdInput = z.infer<typeof fdInputSchema>;

type FdTenure = Pick<FdInput, "tenureYears" | "tenureMonths" | "tenureDays">;

export interface FdResult extends SchemeResult {
  /** `null` if all the interest is paid at maturity, as part of `finalBalance`. */
  readonly periodicPayout: PeriodicPayout | null;
}

/** The whole term in months, which is fractional if it has days. */
export function countFdMonths({ tenureYears, tenureMonths, tenureDays }: FdTenure): number {
  return (tenureYears + tenureDays / DAYS_PER_YEAR) * MONTHS_PER_YEAR + tenureMonths;
}

/** A cumulative FD with a term below `minCompoundingMonths` does not compound. */
export function hasSimpleInterest(tenure: FdTenure): boolean {
  return countFdMonths(tenure) < RULES.bank.minCompoundingMonths;
}

/** The effective yearly rate of a cumulative FD, in percent. */
export function calculateAnnualYield({ annualRate, compounding }: FdInput): number {
  return (calculateCompoundGrowth(annualRate, PERIODS_PER_YEAR[compounding], 1) - 1) * 100;
}

/** Section 80C covers a bank's five-year tax-saver and every five-year time deposit. */
export function isTaxSaverFd(input: FdInput): boolean {
  const hasLockInTerm = countFdMonths(input) >= RULES.taxSaverYears * MONTHS_PER_YEAR;
  return hasLockInTerm && (input.provider === "POST_OFFICE" || input.isTaxSaver);
}

function getMaturityDate({ startDate, tenureYears, tenureMonths, tenureDays }: FdInput): IsoDate {
  const date = addMonths(startDate, tenureYears * MONTHS_PER_YEAR + tenureMonths);
  return tenureDays === 0 ? date : addDays(date, tenureDays);
}

function getPayoutIntervalMonths({ provider, payout }: FdInput): number | null {
  if (provider === "POST_OFFICE") {
    return MONTHS_PER_YEAR;
  }
  return { cumulative: null, monthly: 1, quarterly: MONTHS_PER_QUARTER }[payout];
}

/**
 * A payout is what quarterly compounding earns in its interval, so a monthly one is discounted.
 * The post office rounds it to the rupee.
 */
function calculatePeriodicPayout(input: FdInput): PeriodicPayout | null {
  const intervalMonths = getPayoutIntervalMonths(input);
  if (intervalMonths === null || countFdMonths(input) < intervalMonths) {
    return null;
  }
  const growth = calculateCompoundGrowth(
    input.annualRate,
    PERIODS_PER_YEAR.quarterly,
    intervalMonths / MONTHS_PER_YEAR,
  );
  const amount = input.principal * (growth - 1);
  return {
    amount: input.provider === "POST_OFFICE" ? roundToRupee(amount) : amount,
    intervalMonths,
  };
}

export function buildFdLedger(input: FdInput): Ledger {
  const { principal, annualRate, compounding } = input;
  const endDate = getMaturityDate(input);
  const monthCount = countFdMonths(input);
  const payout = calculatePeriodicPayout(input);

  if (payout !== null) {
    const brokenPeriodYears = (monthCount % payout.intervalMonths) / MONTHS_PER_YEAR;
    return buildPayoutLedger(input, {
      endDate,
      payout,
      payoutCount: Math.floor(monthCount / payout.intervalMonths),
      brokenPeriodInterest: (principal * annualRate * brokenPeriodYears) / 100,
    });
  }

  const isSimpleInterest = hasSimpleInterest(input);
  return buildCumulativeLedger(input, {
    endDate,
    tenureYears: monthCount / MONTHS_PER_YEAR,
    calculateGrowth: (elapsedYears) =>
      isSimpleInterest
        ? 1 + (annualRate * elapsedYears) / 100
        : calculateCompoundGrowth(annualRate, PERIODS_PER_YEAR[compounding], elapsedYears),
  });
}

export function calculateFd(input: FdInput): FdResult {
  return {
    ...buildSchemeResult(buildFdLedger(input)),
    periodicPayout: calculatePeriodicPayout(input),
  };
}
