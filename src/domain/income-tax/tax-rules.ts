import { z } from "zod";

import type { IsoDate } from "@/domain/calendar/dates";
import { getFinancialYear, type FinancialYear } from "@/domain/calendar/financial-year";

import * as bundledRules from "./rules";
import type { TaxRules } from "./tax-rule-types";

const RULES_BY_YEAR = new Map<FinancialYear, TaxRules>(
  Object.values(bundledRules).map((rules) => [rules.fy, rules]),
);

/** Newest first. */
export const TAX_YEARS: readonly FinancialYear[] = [...RULES_BY_YEAR.keys()].sort().reverse();

export const taxYearSchema = z.enum(TAX_YEARS);

interface DefaultTaxYear {
  readonly fy: FinancialYear;
  /** True when `today` is past the newest bundled year. */
  readonly isOutdated: boolean;
}

export function getTaxRules(fy: FinancialYear): TaxRules {
  const rules = RULES_BY_YEAR.get(fy);
  if (rules === undefined) {
    throw new Error(`No tax rules for fy="${fy}"`);
  }
  return rules;
}

/** The year that contains `today`, or the nearest bundled year. */
export function getDefaultTaxYear(today: IsoDate): DefaultTaxYear {
  const currentYear = getFinancialYear(today);
  const fy = TAX_YEARS.find((year) => year <= currentYear) ?? TAX_YEARS[TAX_YEARS.length - 1];
  return { fy, isOutdated: currentYear > fy };
}

export function getNearestTaxRules(date: IsoDate): TaxRules {
  return getTaxRules(getDefaultTaxYear(date).fy);
}
