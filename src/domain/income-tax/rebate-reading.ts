import type { IncomeTax } from "./income-tax";
import { calculateRegimeTax } from "./regime-tax";
import type { TaxInput } from "./tax-input";
import { getTaxRules } from "./tax-rules";

export interface RebateReading {
  /** Whether this reading counts equity gains towards the rebate's income limit. */
  readonly isTestedOnTotalIncome: boolean;
  readonly newRegimeTax: number;
}

/**
 * Whether equity gains count towards the new regime's section 87A limit is unsettled. Returns the
 * reading that the year's rules do not take, or null when it gives the same tax.
 */
export function calculateOtherRebateReading(input: TaxInput, tax: IncomeTax): RebateReading | null {
  const rules = getTaxRules(input.fy);
  const newRules = rules.regimes.new;
  const isTestedOnTotalIncome = !newRules.rebate.isTestedOnTotalIncome;
  const rebate = { ...newRules.rebate, isTestedOnTotalIncome };
  const otherRules = { ...rules, regimes: { ...rules.regimes, new: { ...newRules, rebate } } };
  const newRegimeTax = calculateRegimeTax(input, tax.income, "new", otherRules).totalTax;
  return newRegimeTax === tax.new.totalTax ? null : { isTestedOnTotalIncome, newRegimeTax };
}
