import { calculateGrossIncome, type GrossIncome } from "./gross-income";
import { calculateRegimeTax, type RegimeTax } from "./regime-tax";
import type { TaxInput } from "./tax-input";
import type { Regime } from "./tax-rule-types";
import { getTaxRules } from "./tax-rules";

export interface IncomeTax {
  readonly income: GrossIncome;
  readonly new: RegimeTax;
  readonly old: RegimeTax;
  /** The new regime on equal tax, since it needs no proofs. */
  readonly cheaperRegime: Regime;
  /** The difference between the two regimes' tax. */
  readonly saving: number;
}

export function calculateIncomeTax(input: TaxInput): IncomeTax {
  const rules = getTaxRules(input.fy);
  const income = calculateGrossIncome(input, rules);
  const newRegime = calculateRegimeTax(input, income, "new", rules);
  const oldRegime = calculateRegimeTax(input, income, "old", rules);
  return {
    income,
    new: newRegime,
    old: oldRegime,
    cheaperRegime: oldRegime.totalTax < newRegime.totalTax ? "old" : "new",
    saving: Math.abs(newRegime.totalTax - oldRegime.totalTax),
  };
}
