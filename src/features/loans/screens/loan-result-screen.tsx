import type { ReactElement } from "react";

import type { CalculationOf } from "@/domain/accounts/calculation";
import type { LoanType } from "@/domain/calculator-type";
import { calculateLoan } from "@/domain/loans/calculate-loan";
import { CalculatorResultScreen } from "@/features/accounts";
import { Hero } from "@/shared/components/hero";

import { EmiChangesCard } from "../components/emi-changes-card";
import { LoanSplitCard, LoanYearsCard } from "../components/loan-charts";
import { LoanComparisonCard } from "../components/loan-comparison-card";
import { LoanSummaryNotice } from "../components/loan-summary-notice";
import { describeLoan, formatEmiHeadline, listLoanTotals } from "../loan-description";

interface LoanResultScreenProps {
  readonly calculation: CalculationOf<LoanType>;
}

export function LoanResultScreen({ calculation }: LoanResultScreenProps): ReactElement {
  const { type, input } = calculation;
  const outcome = calculateLoan(input);
  if (!outcome.isValid) {
    throw new Error(`No result for a loan with issues=${JSON.stringify(outcome.issues)}`);
  }
  const { result } = outcome;
  return (
    <CalculatorResultScreen
      calculation={calculation}
      description={describeLoan(type, input, result)}
      hero={<Hero {...formatEmiHeadline(result)} stats={listLoanTotals(result)} />}
    >
      <LoanSummaryNotice input={input} result={result} />
      <EmiChangesCard input={input} result={result} />
      <LoanComparisonCard input={input} result={result} />
      <LoanSplitCard input={input} result={result} />
      <LoanYearsCard input={input} result={result} />
    </CalculatorResultScreen>
  );
}
