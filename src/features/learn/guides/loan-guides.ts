import { getYearMonth } from "@/domain/calendar/dates";
import { MAX_LOAN_MONTHS } from "@/domain/limits";
import { calculateValidLoan, type LoanResult } from "@/domain/loans/calculate-loan";
import type { LoanInput, Prepayment } from "@/domain/loans/loan-input";
import { formatSectionName } from "@/features/income-tax";
import { formatDuration } from "@/shared/format/dates";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { Guide, GuideContext, WorkedExample } from "./guide";
import { describe80C } from "./guide-wording";

type LoanTerms = Omit<LoanInput, "prepayments" | "rateChanges">;

const EMI_METHOD = {
  steps: [
    "The EMI depends on the loan (P), the monthly rate (r) and the number of months (n).",
    "Each EMI first pays that month’s interest on what you still owe. The rest repays the loan.",
    "As the balance falls, so does the interest. That is why an early prepayment saves the most.",
  ],
  formula: "EMI = P × r × (1 + r)ⁿ ÷ ((1 + r)ⁿ − 1)",
};

function calculateExampleLoan(terms: LoanTerms, prepayments: Prepayment[] = []): LoanResult {
  return calculateValidLoan({ ...terms, prepayments, rateChanges: [] });
}

function formatLoanExample(terms: LoanTerms, loan: LoanResult): WorkedExample {
  return {
    scenario: `You borrow ${formatRupeesBriefly(terms.principal)} at ${terms.annualRate}% for ${formatDuration(terms.tenureMonths)}.`,
    rows: {
      "Total interest": formatRupees(loan.totalInterest),
      "Total you repay": formatRupees(loan.totalPaid),
    },
    result: { label: "Monthly EMI", value: formatRupees(loan.emi) },
  };
}

export function buildHomeLoanGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const preset = getPresetRate("HOME_LOAN");
  const terms = {
    principal: 50_00_000,
    annualRate: preset.rate,
    tenureMonths: 240,
    startMonth: getYearMonth(today),
  };
  const prepayment: Prepayment = {
    month: 24,
    amount: 5_00_000,
    mode: "REDUCE_TENURE",
    frequency: "ONE_TIME",
  };
  const loan = calculateExampleLoan(terms);
  const prepaidLoan = calculateExampleLoan(terms, [prepayment]);
  return {
    title: "How a home loan works",
    introduction:
      "You repay a home loan in equal monthly instalments, or EMIs. Most have a floating rate, so the EMI or the end date moves when rates do.",
    ...EMI_METHOD,
    example: {
      ...formatLoanExample(terms, loan),
      conclusion: `Prepay ${formatRupeesBriefly(prepayment.amount)} after ${formatDuration(prepayment.month)}, and you finish ${formatDuration(loan.totalMonths - prepaidLoan.totalMonths)} sooner and save ${formatRupees(loan.totalInterest - prepaidLoan.totalInterest)}.`,
      preset,
    },
    limits: {
      "Tenure in this app": `Up to ${formatDuration(MAX_LOAN_MONTHS)}`,
      "Prepayment charge": "None on a floating rate",
    },
    taxNotes: [
      `For a home you live in, the old regime lets you deduct up to ${formatRupeesBriefly(taxRules.deductionCaps.homeLoanInterest)} of interest a year under ${formatSectionName("homeLoanInterest", taxRules)}.`,
      describe80C(taxRules, "The principal you repay"),
    ],
  };
}

export function buildCarLoanGuide({ today, getPresetRate }: GuideContext): Guide {
  const preset = getPresetRate("CAR_LOAN");
  const terms = {
    principal: 8_00_000,
    annualRate: preset.rate,
    tenureMonths: 60,
    startMonth: getYearMonth(today),
  };
  const loan = calculateExampleLoan(terms);
  const longerLoan = calculateExampleLoan({ ...terms, tenureMonths: 84 });
  return {
    title: "How a car loan works",
    introduction:
      "A car loan is repaid in equal monthly instalments, or EMIs. Ask for the reducing-balance rate: a “flat” rate charges interest on the whole loan throughout, and costs far more.",
    ...EMI_METHOD,
    example: {
      ...formatLoanExample(terms, loan),
      conclusion: `Over ${formatDuration(longerLoan.totalMonths)} the EMI falls to ${formatRupees(longerLoan.emi)}, and the interest comes to ${formatRupees(longerLoan.totalInterest)}.`,
      preset,
    },
    limits: {
      "Not included": "Fees and insurance",
      "Prepayment charge": "Possible on a fixed rate",
    },
    taxNotes: ["A new loan for a personal car earns no deduction in either regime."],
  };
}
