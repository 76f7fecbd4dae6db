import type { z } from "zod";

import { addMonths, MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { calculateCompoundGrowth, PERIODS_PER_YEAR } from "./compound-growth";
import { buildCumulativeLedger } from "./cumulative-ledger";
import { singleDepositInputSchema } from "./deposit-input";
import { DEPOSIT_RULES } from "./deposit-rules";

const RULES = DEPOSIT_RULES.kvp;

export const kvpInputSchema = singleDepositInputSchema;

export type KvpInput = z.infer<typeof kvpInputSchema>;

export interface KvpResult extends SchemeResult {
  /** `null` if the deposit does not double within `maxMonths`, where the ledger then ends. */
  readonly doublingMonths: number | null;
}

/** The notified term takes precedence, since the formula is a month too long at some rates. */
export function getDoublingMonths(annualRate: number): number | null {
  const notifiedTerm = RULES.notifiedTerms.find(({ rate }) => rate === annualRate);
  const monthCount =
    notifiedTerm?.months ??
    Math.round((MONTHS_PER_YEAR * Math.LN2) / Math.log(1 + annualRate / 100));
  return monthCount <= RULES.maxMonths ? monthCount : null;
}

export function buildKvpLedger(input: KvpInput): Ledger {
  const doublingMonths = getDoublingMonths(input.annualRate);
  const tenureMonths = doublingMonths ?? RULES.maxMonths;
  const tenureYears = tenureMonths / MONTHS_PER_YEAR;
  return buildCumulativeLedger(input, {
    endDate: addMonths(input.startDate, tenureMonths),
    tenureYears,
    calculateGrowth: (elapsedYears) =>
      doublingMonths === null
        ? calculateCompoundGrowth(input.annualRate, PERIODS_PER_YEAR.yearly, elapsedYears)
        : 2 ** (elapsedYears / tenureYears),
  });
}

export function calculateKvp(input: KvpInput): KvpResult {
  return {
    ...buildSchemeResult(buildKvpLedger(input)),
    doublingMonths: getDoublingMonths(input.annualRate),
  };
}
