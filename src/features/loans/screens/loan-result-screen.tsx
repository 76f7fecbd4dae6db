import type { ReactElement } from "react";

import type { CalculationOf } from "@/domain/accounts/calculation";
import type { LoanType } from "@/domain/calculator-type";
import { calculateValidLoan } from "@/domain/loans/calculate-loan";
import { CalculatorResultScreen } from "@/features/accounts";
import { Hero } from "@/shared/components/hero";

import { EmiChangesCard } from "../components/emi-changes-card";
import { LoanSplitCard, LoanYearsCard } from "../components/loan-charts";
import { LoanComparisonCard } from "../components/loan-comparison-card";
import { LoanSummaryNotice } from "../components/loan-summary-notice";
import { describeLoan, formatEmiHeadline, listLoanTotals } from "../describe-loan";

interface LoanResultScreenProps {
  readonly calculation: CalculationOf<LoanType>;
}

export function LoanResultScreen({ calculation }: LoanResultScreenProps): ReactElement {
  const { type, input } = calculation;
  const result = calculateValidLoan(input);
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
