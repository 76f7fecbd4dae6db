import type { IsoDate } from "@/domain/calendar/dates";

import { calculateAdvanceTax, type AdvanceTax } from "./advance-tax";
import { calculateIncomeTax, type IncomeTax } from "./income-tax";
import { calculateInvestMore, type InvestMore } from "./invest-more";
import { calculateMonthlyAccrual, type MonthlyAccrual } from "./monthly-accrual";
import { calculateOtherRebateReading, type RebateReading } from "./rebate-reading";
import { calculateSwitchingSaving, canChooseOldRegime } from "./regime-choice";
import { calculateTaxBalance, deductInterestFromRefund, type TaxBalance } from "./tax-balance";
import type { TaxInput } from "./tax-input";

/** Everything that follows from one input on one date. */
export interface TaxPlan {
  readonly tax: IncomeTax;
  /** Of the cheaper regime's tax. */
  readonly accrual: MonthlyAccrual;
  readonly investMore: InvestMore;
  readonly otherRebateReading: RebateReading | null;
  readonly canChooseOldRegime: boolean;
  readonly switchingSaving: number;
  readonly balance: TaxBalance | null;
  readonly advanceTax: AdvanceTax;
}

export function calculateTaxPlan(input: TaxInput, today: IsoDate): TaxPlan {
  const tax = calculateIncomeTax(input);
  const balance = calculateTaxBalance(input, tax, today);
  const advanceTax = calculateAdvanceTax(input, balance, today);
  const interest =
    advanceTax.status === "LIABLE" ? advanceTax.interest234B + advanceTax.interest234C : 0;
  return {
    tax,
    accrual: calculateMonthlyAccrual(input, tax[tax.cheaperRegime].totalTax),
    investMore: calculateInvestMore(input, tax, today),
    otherRebateReading: calculateOtherRebateReading(input, tax),
    canChooseOldRegime: canChooseOldRegime(input.fy, today),
    switchingSaving: calculateSwitchingSaving(input, tax),
    balance: balance && deductInterestFromRefund(balance, interest),
    advanceTax,
  };
}
