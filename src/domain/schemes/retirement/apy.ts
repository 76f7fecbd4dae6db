import { z } from "zod";

import { addYears, getDayOfMonth, getMonthIndex, isoDateSchema } from "@/domain/calendar/dates";
import { INTERVAL_MONTHS } from "@/domain/calendar/frequency";
import type { Ledger } from "@/domain/ledger/ledger";
import { buildPaymentLedger } from "@/domain/schemes/insurance/payment-ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import apyRules from "./apy-rules.json";

export const APY_RULES = apyRules;

export const apyInputSchema = z.object({
  startDate: isoDateSchema,
  /** As of `startDate`, the date of joining. */
  age: z.number(),
  /** One of `APY_RULES.monthlyPensions`. */
  monthlyPension: z.number(),
  frequency: z.enum(["MONTHLY", "QUARTERLY", "HALF_YEARLY"]),
});

export type ApyInput = z.infer<typeof apyInputSchema>;

/** Every balance is the contributions paid to date. The pension starts on `endDate`. */
export interface ApyResult extends SchemeResult {
  /** Paid once in each period of the input's `frequency`. */
  readonly contribution: number;
  readonly contributionYears: number;
  readonly monthlyPension: number;
  readonly nomineeCorpus: number;
  /** Whether present and past income-tax payers are barred from joining on `startDate`. */
  readonly excludesTaxpayers: boolean;
}

/** The column of `monthlyPension` in the chart's rows and in `nomineeCorpusByPension`. */
function getPensionIndex(monthlyPension: number): number {
  return APY_RULES.monthlyPensions.indexOf(monthlyPension);
}

function getContribution({ age, monthlyPension, frequency }: ApyInput): number {
  const rowsByAge: Partial<Record<string, number[]>> = APY_RULES.contributionChart[frequency];
  const contribution = rowsByAge[age]?.[getPensionIndex(monthlyPension)];
  if (contribution === undefined) {
    throw new RangeError(`No APY contribution for age=${age}, monthlyPension=${monthlyPension}`);
  }
  return contribution;
}

function countContributionYears({ age }: ApyInput): number {
  return APY_RULES.pensionAge - age;
}

export function buildApyLedger(input: ApyInput): Ledger {
  const { startDate } = input;
  const contribution = getContribution(input);
  const intervalMonths = INTERVAL_MONTHS[input.frequency];
  return buildPaymentLedger({
    startDate,
    firstPayment: contribution,
    firstRenewalMonthIndex: getMonthIndex(startDate) + intervalMonths,
    renewalDay: getDayOfMonth(startDate),
    renewalPayment: contribution,
    intervalMonths,
    endDate: addYears(startDate, countContributionYears(input)),
  });
}

export function calculateApy(input: ApyInput): ApyResult {
  return {
    ...buildSchemeResult(buildApyLedger(input)),
    contribution: getContribution(input),
    contributionYears: countContributionYears(input),
    monthlyPension: input.monthlyPension,
    nomineeCorpus: APY_RULES.nomineeCorpusByPension[getPensionIndex(input.monthlyPension)],
    excludesTaxpayers: input.startDate >= APY_RULES.taxpayerExclusionDate,
  };
}
