import type { IncomeKey } from "@/domain/income-tax/gross-income";
import type {
  DeductionKey,
  Regime,
  SectionKey,
  TaxRules,
} from "@/domain/income-tax/tax-rule-types";

export const REGIME_LABELS: Record<Regime, string> = { new: "New regime", old: "Old regime" };

export const INCOME_LABELS: Record<IncomeKey, string> = {
  salary: "Gross salary",
  oneTimePay: "Bonus and one-time pay",
  savingsInterest: "Savings interest",
  depositInterest: "Deposit interest",
  dividends: "Dividends",
  otherIncome: "Any other income",
  shortTerm: "Short-term gains",
  longTerm: "Long-term gains",
  shortTermBeforeRateChange: "Earlier short-term gains",
  longTermBeforeRateChange: "Earlier long-term gains",
};

export const DEDUCTION_LABELS: Record<DeductionKey, string> = {
  hra: "HRA exemption",
  standardDeduction: "Standard deduction",
  professionalTax: "Professional tax",
  homeLoanInterest: "Home loan interest",
  employerNps: "Employer NPS",
  c80C: "80C investments",
  nps80CCD1B: "Your own NPS",
  d80D: "Health insurance",
  d80DParents: "Parents’ insurance",
  educationLoanInterest: "Education loan interest",
  donations: "Donations",
  interest80TTA: "Savings interest relief",
  interest80TTB: "Seniors’ interest relief",
  other: "Any other deduction",
};

export const OTHER_CITY_LABEL = "Other city";

/** "80C", or "80C, now section 123" in a year under the Income-tax Act, 2025. */
export function formatSectionName(key: SectionKey, rules: TaxRules): string {
  const { name, newName } = rules.sections[key];
  return newName === null ? name : `${name}, now ${newName}`;
}
