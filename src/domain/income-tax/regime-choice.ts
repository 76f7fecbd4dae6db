import type { IsoDate } from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";

import { getFilingDeadline } from "./deadlines";
import type { IncomeTax } from "./income-tax";
import type { RegimeTax } from "./regime-tax";
import type { TaxInput } from "./tax-input";

/** Section 115BAC(6): the old regime is chosen only in a return filed by the due date. */
export function canChooseOldRegime(fy: FinancialYear, today: IsoDate): boolean {
  return today <= getFilingDeadline(fy, "RETURN").date;
}

/** The regime that the taxpayer is on, or the cheaper one when `currentRegime` is null. */
export function getCurrentRegimeTax(input: TaxInput, tax: IncomeTax): RegimeTax {
  return tax[input.currentRegime ?? tax.cheaperRegime];
}

/** What moving to the cheaper regime saves. 0 for a taxpayer who is already on it. */
export function calculateSwitchingSaving(input: TaxInput, tax: IncomeTax): number {
  return getCurrentRegimeTax(input, tax).totalTax - tax[tax.cheaperRegime].totalTax;
}
