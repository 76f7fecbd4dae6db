import { z } from "zod";

import { addYears, MONTHS_PER_YEAR, type IsoDate } from "@/domain/calendar/dates";
import { getNearestTaxRules } from "@/domain/income-tax/tax-rules";
import { sumEntries, type Ledger } from "@/domain/ledger/ledger";
import { groupByFinancialYear } from "@/domain/ledger/ledger-years";
import { roundToRupee, roundToTenRupees } from "@/domain/money/rounding";
import { getEffectiveMonthlyRate, getNominalMonthlyRate } from "@/domain/schemes/monthly-rate";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { FUND_RULES, fundInputSchema } from "./fund-input";
import { buildFundLedger } from "./fund-ledger";

export const elssInputSchema = fundInputSchema.extend({
  frequency: z.enum(["MONTHLY", "ONE_TIME"]),
  /** Each monthly instalment, or the one-time investment. */
  amount: z.number(),
  /** The investor's highest old-regime slab, in percent. 0 under the new regime. */
  slabRate: z.number(),
  /** The part of the yearly 80C cap that other investments already use. */
  other80C: z.number(),
});

export type ElssInput = z.infer<typeof elssInputSchema>;

/** Section 112A, with every unit redeemed in one financial year. Surcharge is excluded. */
interface GainsTax {
  /** `finalBalance` less everything invested since `startDate`. Negative for a loss. */
  readonly gain: number;
  readonly taxableGain: number;
  readonly taxBeforeCess: number;
  readonly totalTax: number;
}

export interface ElssResult extends SchemeResult {
  /** The end of the first instalment's lock-in. */
  readonly firstUnlockDate: IsoDate;
  /** The end of the last instalment's lock-in. For monthly instalments it is after `endDate`. */
  readonly lastUnlockDate: IsoDate;
  /** Old-regime tax and cess saved by 12 instalments, or by the one-time investment. */
  readonly yearlyTaxSaved: number;
  /** Summed over every financial year since `startDate`. */
  readonly totalTaxSaved: number;
  readonly gainsTax: GainsTax;
  readonly valueAfterTax: number;
}

/** Section 80C, for `investment` in the financial year of `date`. */
function calculateTaxSaved(input: ElssInput, investment: number, date: IsoDate): number {
  const { deductionCaps, cessRate } = getNearestTaxRules(date);
  const deduction = Math.min(investment, Math.max(0, deductionCaps.c80C - input.other80C));
  return roundToRupee(deduction * (input.slabRate / 100) * (1 + cessRate / 100));
}

function calculateGainsTax(gain: number, redemptionDate: IsoDate): GainsTax {
  const { equityGains, cessRate } = getNearestTaxRules(redemptionDate);
  const taxableGain = Math.max(0, roundToTenRupees(gain) - equityGains.longTermExemption);
  const taxBeforeCess = roundToRupee((taxableGain * equityGains.longTermRate) / 100);
  const totalTax = roundToRupee(taxBeforeCess * (1 + cessRate / 100));
  return { gain, taxableGain, taxBeforeCess, totalTax };
}

export function buildElssLedger(input: ElssInput): Ledger {
  const { amount, annualRate } = input;
  return buildFundLedger(
    input.frequency === "MONTHLY"
      ? { ...input, monthlyInstalment: amount, monthlyRate: getNominalMonthlyRate(annualRate) }
      : { ...input, principal: amount, monthlyRate: getEffectiveMonthlyRate(annualRate) },
  );
}

export function calculateElss(input: ElssInput): ElssResult {
  const result = buildSchemeResult(buildElssLedger(input));
  // A passbook balance includes past gains, so the cost of the units needs the whole schedule.
  const schedule = buildElssLedger({ ...input, passbookBalance: null });
  const instalments = schedule.entries.filter((entry) => entry.contribution > 0);
  // A balance dated `startDate` has earned nothing since, so all of it counts as cost.
  const cost =
    input.passbookBalance?.date === input.startDate
      ? result.totalPaidIn
      : sumEntries(instalments).contribution;
  const gainsTax = calculateGainsTax(result.finalBalance - cost, result.endDate);
  const yearlyInvestment = input.amount * (input.frequency === "MONTHLY" ? MONTHS_PER_YEAR : 1);
  const { lockInYears } = FUND_RULES.elss;
  return {
    ...result,
    firstUnlockDate: addYears(input.startDate, lockInYears),
    lastUnlockDate: addYears(instalments.at(-1)?.date ?? input.startDate, lockInYears),
    yearlyTaxSaved: calculateTaxSaved(input, yearlyInvestment, input.startDate),
    totalTaxSaved: groupByFinancialYear(schedule).reduce(
      (total, year) => total + calculateTaxSaved(input, year.contribution, year.entries[0].date),
      0,
    ),
    gainsTax,
    valueAfterTax: result.finalBalance - gainsTax.totalTax,
  };
}
