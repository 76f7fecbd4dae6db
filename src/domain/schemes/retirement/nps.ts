import { z } from "zod";

import { countMonthsBetween, MONTHS_PER_YEAR, type IsoDate } from "@/domain/calendar/dates";
import { getFinancialYear, getFinancialYearEnd } from "@/domain/calendar/financial-year";
import type { Ledger } from "@/domain/ledger/ledger";
import { fundInputSchema } from "@/domain/schemes/funds/fund-input";
import { buildFundLedger } from "@/domain/schemes/funds/fund-ledger";
import { getNominalMonthlyRate } from "@/domain/schemes/monthly-rate";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import npsRules from "./nps-rules.json";

export const NPS_RULES = npsRules;

export const MIN_NPS_MONTHLY_CONTRIBUTION = Math.ceil(
  NPS_RULES.minYearlyContribution / MONTHS_PER_YEAR,
);

export const npsInputSchema = fundInputSchema.omit({ years: true }).extend({
  /** As of `startDate`, the date of joining. */
  age: z.number(),
  exitAge: z.number(),
  sector: z.enum(["NON_GOVERNMENT", "GOVERNMENT"]),
  /** The first year's contribution. */
  monthlyContribution: z.number(),
  stepUpPercent: z.number(),
  /** The share of the corpus that the subscriber chooses to spend on an annuity. */
  annuityPercent: z.number(),
  annuityRate: z.number(),
});

export type NpsInput = z.infer<typeof npsInputSchema>;

/** `finalBalance` is the corpus at exit. */
export interface NpsResult extends SchemeResult {
  readonly isEarlyExit: boolean;
  /** What the exit rules require for this corpus. */
  readonly minAnnuityPercent: number;
  /** The input's `annuityPercent`, raised to `minAnnuityPercent`. */
  readonly annuityPercent: number;
  readonly annuityCorpus: number;
  readonly lumpSum: number;
  /** The part of `lumpSum` above the exempt share of the corpus. */
  readonly taxableLumpSum: number;
  readonly monthlyPension: number;
}

function isEarlyExit({ age, exitAge, sector }: NpsInput): boolean {
  const { minAge, minNonGovernmentMembershipYears } = NPS_RULES.normalExit;
  const isVested = sector === "NON_GOVERNMENT" && exitAge - age >= minNonGovernmentMembershipYears;
  return exitAge < minAge && !isVested;
}

/** The exit rules. A small corpus may take the fixed lump sum or the usual split, if that is more. */
function getMinAnnuityPercent(input: NpsInput, corpus: number): number {
  const { earlyExit, normalExit } = NPS_RULES;
  if (isEarlyExit(input)) {
    return corpus <= earlyExit.fullWithdrawalLimit ? 0 : earlyExit.minAnnuityPercent;
  }
  if (corpus <= normalExit.fullWithdrawalLimit) {
    return 0;
  }
  const sectorPercent = normalExit.minAnnuityPercent[input.sector];
  if (corpus > normalExit.smallCorpusLimit) {
    return sectorPercent;
  }
  return Math.min(sectorPercent, ((corpus - normalExit.smallCorpusLumpSum) * 100) / corpus);
}

/** The smallest valid monthly contribution that totals `amount` from `startDate` to 31 March. */
export function solveContributionByYearEnd(amount: number, startDate: IsoDate): number {
  const yearEnd = getFinancialYearEnd(getFinancialYear(startDate));
  const contributionCount = countMonthsBetween(startDate, yearEnd) + 1;
  return Math.max(MIN_NPS_MONTHLY_CONTRIBUTION, Math.ceil(amount / contributionCount));
}

export function buildNpsLedger(input: NpsInput): Ledger {
  return buildFundLedger({
    ...input,
    years: input.exitAge - input.age,
    monthlyRate: getNominalMonthlyRate(input.annualRate),
    monthlyInstalment: input.monthlyContribution,
  });
}

export function calculateNps(input: NpsInput): NpsResult {
  const result = buildSchemeResult(buildNpsLedger(input));
  const corpus = result.finalBalance;
  const minAnnuityPercent = getMinAnnuityPercent(input, corpus);
  const annuityPercent = Math.max(input.annuityPercent, minAnnuityPercent);
  const annuityCorpus = corpus * (annuityPercent / 100);
  const taxablePercent = Math.max(0, 100 - annuityPercent - NPS_RULES.taxFreeLumpSumPercent);
  return {
    ...result,
    isEarlyExit: isEarlyExit(input),
    minAnnuityPercent,
    annuityPercent,
    annuityCorpus,
    lumpSum: corpus - annuityCorpus,
    taxableLumpSum: corpus * (taxablePercent / 100),
    monthlyPension: (annuityCorpus * input.annuityRate) / 100 / MONTHS_PER_YEAR,
  };
}
