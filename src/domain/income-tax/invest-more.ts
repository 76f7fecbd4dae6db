import type { IsoDate } from "@/domain/calendar/dates";

import { getFilingDeadline } from "./deadlines";
import { getFamilyHealthCap, getParentsHealthCap } from "./deduction-caps";
import type { IncomeTax } from "./income-tax";
import { calculateRegimeTax } from "./regime-tax";
import type { TaxInput } from "./tax-input";
import type { TaxRules } from "./tax-rule-types";
import { getTaxRules } from "./tax-rules";

/** Taxable income is rounded to ₹10, so a finer search would return amounts such as 49,996. */
const SEARCH_STEP = 10;

export interface DeductionUsage {
  readonly key: "c80C" | "d80D" | "d80DParents" | "nps80CCD1B";
  readonly cap: number;
  readonly used: number;
  readonly unused: number;
}

export interface InvestMore {
  readonly sections: readonly DeductionUsage[];
  readonly totalUnused: number;
  /** The fall in old-regime tax when `totalUnused` is filled. */
  readonly oldRegimeSaving: number;
  /** The cheaper regime's tax now, less the cheaper regime's tax with `totalUnused` filled. */
  readonly netSaving: number;
  /** The least investment that gives all of `netSaving`, in the old regime. 0 without a saving. */
  readonly amountToInvest: number;
  /**
   * The least further deduction, of any kind, that makes the old regime strictly cheaper. Null when
   * it is cheaper already, or when no deduction can make it so.
   */
  readonly breakEvenDeduction: number | null;
  readonly lastDate: IsoDate;
  readonly hasYearEnded: boolean;
}

function listDeductionUsages(input: TaxInput, rules: TaxRules): DeductionUsage[] {
  function buildUsage(key: DeductionUsage["key"], cap: number): DeductionUsage {
    const used = Math.min(input.oldDeductions[key], cap);
    return { key, cap, used, unused: cap - used };
  }

  return [
    buildUsage("c80C", rules.deductionCaps.c80C),
    buildUsage("d80D", getFamilyHealthCap(input, rules)),
    buildUsage("d80DParents", getParentsHealthCap(input, rules)),
    buildUsage("nps80CCD1B", rules.deductionCaps.nps80CCD1B),
  ].filter((section) => section.cap > 0);
}

/** Binary search. `isSufficient` must be monotonic, and true at `maxAmount`. */
function findLeastAmount(maxAmount: number, isSufficient: (amount: number) => boolean): number {
  let lowStep = 0;
  let highStep = Math.ceil(maxAmount / SEARCH_STEP);
  while (lowStep < highStep) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (isSufficient(middleStep * SEARCH_STEP)) {
      highStep = middleStep;
    } else {
      lowStep = middleStep + 1;
    }
  }
  return Math.min(highStep * SEARCH_STEP, maxAmount);
}

/** Every Chapter VI-A deduction has the same effect, so `extraDeduction` goes under `other`. */
function calculateOldTaxWith(input: TaxInput, tax: IncomeTax, extraDeduction: number): number {
  const other = input.oldDeductions.other + extraDeduction;
  const changedInput = { ...input, oldDeductions: { ...input.oldDeductions, other } };
  return calculateRegimeTax(changedInput, tax.income, "old", getTaxRules(input.fy)).totalTax;
}

function findBreakEvenDeduction(input: TaxInput, tax: IncomeTax): number | null {
  function isOldRegimeCheaper(extraDeduction: number): boolean {
    return calculateOldTaxWith(input, tax, extraDeduction) < tax.new.totalTax;
  }

  const maxDeduction = tax.income.atSlabRates;
  if (tax.cheaperRegime === "old" || !isOldRegimeCheaper(maxDeduction)) {
    return null;
  }
  return findLeastAmount(maxDeduction, isOldRegimeCheaper);
}

export function calculateInvestMore(input: TaxInput, tax: IncomeTax, today: IsoDate): InvestMore {
  const sections = listDeductionUsages(input, getTaxRules(input.fy));
  const totalUnused = sections.reduce((sum, section) => sum + section.unused, 0);
  const lowestOldTax = calculateOldTaxWith(input, tax, totalUnused);
  const netSaving = Math.max(0, tax[tax.cheaperRegime].totalTax - lowestOldTax);
  const lastDate = getFilingDeadline(input.fy, "LAST_DAY_TO_INVEST").date;

  function reachesLowestTax(amount: number): boolean {
    return calculateOldTaxWith(input, tax, amount) <= lowestOldTax;
  }

  return {
    sections,
    totalUnused,
    oldRegimeSaving: tax.old.totalTax - lowestOldTax,
    netSaving,
    amountToInvest: netSaving > 0 ? findLeastAmount(totalUnused, reachesLowestTax) : 0,
    breakEvenDeduction: findBreakEvenDeduction(input, tax),
    lastDate,
    hasYearEnded: today > lastDate,
  };
}
