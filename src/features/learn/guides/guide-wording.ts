import type { TaxRules } from "@/domain/income-tax/tax-rule-types";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { formatSectionName } from "@/features/income-tax";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { WorkedExample } from "./guide";

/** "₹500 to ₹1.5 lakh" */
export function formatRupeeRange(minAmount: number, maxAmount: number): string {
  return `${formatRupeesBriefly(minAmount)} to ${formatRupeesBriefly(maxAmount)}`;
}

/** `subject` is singular and starts the sentence: "The deposit". */
export function describe80C(taxRules: TaxRules, subject: string): string {
  return `${subject} counts towards the old regime’s ${formatRupeesBriefly(taxRules.deductionCaps.c80C)} yearly deduction under ${formatSectionName("c80C", taxRules)}.`;
}

export function describeInterestTax({ deductionCaps }: TaxRules): string {
  return `Interest is taxed at your slab rate. From age 60, the old regime lets you deduct up to ${formatRupees(deductionCaps.interest80TTB)} of deposit interest a year.`;
}

export function describeEquityTax({ equityGains }: TaxRules): string {
  return `Equity fund units held over 12 months are taxed at ${equityGains.longTermRate}% on gains above ${formatRupeesBriefly(equityGains.longTermExemption)} a year. Gains on units sold sooner are taxed at ${equityGains.shortTermRate}%. Cess is extra.`;
}

/** The working of a deposit that pays everything at the end. */
export function formatDepositGrowth(
  { totalPaidIn, totalInterest, finalBalance }: SchemeResult,
  resultLabel = "At maturity",
): Pick<WorkedExample, "rows" | "result"> {
  return {
    rows: { "You pay in": formatRupees(totalPaidIn), Interest: formatRupees(totalInterest) },
    result: { label: resultLabel, value: formatRupees(finalBalance) },
  };
}
