import type { IsoDate } from "@/domain/calendar/dates";
import { roundToRupee, roundToTenRupees } from "@/domain/money/rounding";
import { sumAmounts } from "@/domain/money/sum-amounts";

import {
  calculateCumulativeDue,
  calculateInterest234B,
  calculateInterest234C,
  sumPaymentsThrough,
} from "./advance-tax-interest";
import type { TaxBalance } from "./tax-balance";
import { isSeniorCitizen, type TaxInput } from "./tax-input";
import { INSTALMENT_KEYS, type InstalmentKey } from "./tax-rule-types";
import { getTaxRules } from "./tax-rules";

/** Every amount except `interest` is cumulative from April. */
export interface AdvanceTaxInstalment {
  /** Equal to the key of its `Deadline`. */
  readonly key: InstalmentKey;
  readonly date: IsoDate;
  readonly isPast: boolean;
  readonly cumulativePercent: number;
  readonly cumulativeDue: number;
  readonly paidOnTime: number;
  /** `cumulativeDue` less every payment, late ones included, rounded to ₹10. */
  readonly amountToPay: number;
  /** Section 234C. 0 until the instalment is past. */
  readonly interest: number;
}

export interface AdvanceTaxSchedule {
  readonly status: "LIABLE";
  /** The year's tax less TDS, both entered and expected. */
  readonly liability: number;
  readonly instalments: readonly AdvanceTaxInstalment[];
  /** Accrued if the rest is paid today. 0 until the year has ended. */
  readonly interest234B: number;
  readonly interest234C: number;
  /**
   * Section 234C excuses instalments that precede a gain or dividend. The input has no dates for
   * them, so with either one the actual interest can be below `interest234C`.
   */
  readonly isInterestUpperBound: boolean;
}

export type AdvanceTax =
  | { readonly status: "SENIOR_EXEMPT" | "TAX_PAID_UNKNOWN" | "BELOW_THRESHOLD" }
  | AdvanceTaxSchedule;

function listInstalments(
  input: TaxInput,
  liability: number,
  today: IsoDate,
): AdvanceTaxInstalment[] {
  const rule = getTaxRules(input.fy).advanceTax;
  const payments = input.taxPaid.advanceTax;
  return INSTALMENT_KEYS.map((key) => {
    const instalment = rule.instalments[key];
    const isPast = today > instalment.lastOnTimeDate;
    const cumulativeDue = calculateCumulativeDue(liability, instalment);
    const paidOnTime = sumPaymentsThrough(payments, instalment.lastOnTimeDate);
    return {
      key,
      date: instalment.date,
      isPast,
      cumulativePercent: instalment.cumulativePercent,
      cumulativeDue,
      paidOnTime,
      amountToPay: roundToTenRupees(Math.max(0, cumulativeDue - sumAmounts(payments))),
      interest: isPast ? calculateInterest234C(liability, paidOnTime, instalment, rule) : 0,
    };
  });
}

/** Section 207(2) exempts residents from age 60, and section 208 sets the threshold. */
export function calculateAdvanceTax(
  input: TaxInput,
  balance: TaxBalance | null,
  today: IsoDate,
): AdvanceTax {
  if (isSeniorCitizen(input)) {
    return { status: "SENIOR_EXEMPT" };
  }
  if (balance === null) {
    return { status: "TAX_PAID_UNKNOWN" };
  }
  const rules = getTaxRules(input.fy);
  const yearlyTds = balance.tdsPaid + (balance.expectedTds?.total ?? 0);
  const liability = roundToRupee(balance.totalTax - yearlyTds);
  if (liability < rules.advanceTax.threshold) {
    return { status: "BELOW_THRESHOLD" };
  }
  const instalments = listInstalments(input, liability, today);
  const hasGains = Object.values(input.equityGains).some((amount) => amount > 0);
  return {
    status: "LIABLE",
    liability,
    instalments,
    interest234B: calculateInterest234B(liability, input.taxPaid.advanceTax, rules, today),
    interest234C: instalments.reduce((sum, instalment) => sum + instalment.interest, 0),
    isInterestUpperBound: hasGains || input.dividends > 0,
  };
}
