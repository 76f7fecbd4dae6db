import { z } from "zod";

import {
  getMonthIndex,
  isoDateSchema,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import { getFinancialYearStart, type FinancialYear } from "@/domain/calendar/financial-year";
import type { Ledger } from "@/domain/ledger/ledger";
import { passbookBalanceSchema } from "@/domain/schemes/passbook-balance";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { buildRunningBalanceLedger } from "./epf-ledger";
import epfRules from "./epf-rules.json";
import { listEpfSplits, type EpfSplit } from "./epf-split";

export const EPF_RULES = epfRules;

export const epfInputSchema = z.object({
  /** Falls in the first wage month. `age` and `monthlyWage` are as of this date. */
  startDate: isoDateSchema,
  age: z.number(),
  retirementAge: z.number(),
  /** Basic + DA. */
  monthlyWage: z.number(),
  yearlyRaisePercent: z.number(),
  /** Percent of the full wage, on top of the employee's mandatory share. */
  voluntaryPercent: z.number(),
  /** When false, the mandatory shares stop at the wage ceiling. */
  contributesOnFullWage: z.boolean(),
  isEpsMember: z.boolean(),
  annualRate: z.number(),
  /** The employee's and employer's shares together, without EPS. */
  passbookBalance: passbookBalanceSchema.nullable(),
});

export type EpfInput = z.infer<typeof epfInputSchema>;

/** Each total covers the wage months whose credits are in the ledger. */
export interface EpfResult extends SchemeResult {
  /** The split of the first credit in the ledger; of the last wage month if none remains. */
  readonly monthlySplit: EpfSplit;
  /** Voluntary contributions included. */
  readonly totalEmployeeContribution: number;
  /** Without the EPS share. */
  readonly totalEmployerContribution: number;
  readonly totalEpsContribution: number;
}

function sumEmployeeShares(splits: readonly EpfSplit[]): number {
  return splits.reduce((total, split) => total + split.employee + split.voluntary, 0);
}

/** The splits of `monthCount` wage months from the month of `date`, limited to the employment. */
function listSplitsFrom(input: EpfInput, date: IsoDate, monthCount: number): EpfSplit[] {
  const offset = getMonthIndex(date) - getMonthIndex(input.startDate);
  return listEpfSplits(input).slice(Math.max(0, offset), Math.max(0, offset + monthCount));
}

/** The employee's own share, voluntary included, deducted from the wages of April to March. */
export function calculateEmployeeEpfForYear(input: EpfInput, fy: FinancialYear): number {
  return sumEmployeeShares(listSplitsFrom(input, getFinancialYearStart(fy), MONTHS_PER_YEAR));
}

/** The employee's own share, voluntary included, deducted from the wage of the month of `date`. */
export function calculateEmployeeEpfForMonth(input: EpfInput, date: IsoDate): number {
  return sumEmployeeShares(listSplitsFrom(input, date, 1));
}

/** A wage month is credited in the next month. Each contribution includes the employer's share. */
export function buildEpfLedger(input: EpfInput): Ledger {
  return buildRunningBalanceLedger(
    { firstMonthIndex: getMonthIndex(input.startDate) + 1, splits: listEpfSplits(input) },
    input.passbookBalance ?? { date: input.startDate, amount: 0 },
    input.annualRate,
  );
}

export function calculateEpf(input: EpfInput): EpfResult {
  const ledger = buildEpfLedger(input);
  const allSplits = listEpfSplits(input);
  const creditCount = ledger.entries.filter((entry) => entry.contribution > 0).length;
  const splits = allSplits.slice(allSplits.length - creditCount);
  return {
    ...buildSchemeResult(ledger),
    monthlySplit: splits.at(0) ?? allSplits[allSplits.length - 1],
    totalEmployeeContribution: sumEmployeeShares(splits),
    totalEmployerContribution: splits.reduce((total, split) => total + split.employerEpf, 0),
    totalEpsContribution: splits.reduce((total, split) => total + split.eps, 0),
  };
}
