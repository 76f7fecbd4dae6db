import type { ReactNode } from "react";

import type { StackScreenProps } from "@/core/navigation/routes";
import { GstScreen } from "@/features/gst";
import {
  HraFormScreen,
  HraResultScreen,
  TaxFormScreen,
  TaxResultScreen,
} from "@/features/income-tax";
import { LoanFormScreen, LoanResultScreen } from "@/features/loans";
import { renderSchemeForm, renderSchemeResult } from "@/features/schemes";

export function CalculatorFormRoute({ route }: StackScreenProps<"CalculatorForm">): ReactNode {
  const { type, salaryMonth, yearlyAmount } = route.params;
  switch (type) {
    case "INCOME_TAX":
      return <TaxFormScreen salaryMonth={salaryMonth} />;
    case "HRA":
      return <HraFormScreen />;
    case "GST":
      return <GstScreen />;
    case "HOME_LOAN":
    case "CAR_LOAN":
      return <LoanFormScreen type={type} />;
    default:
      return renderSchemeForm(type, yearlyAmount);
  }
}

export function CalculatorResultRoute({ route }: StackScreenProps<"CalculatorResult">): ReactNode {
  const { calculation } = route.params;
  switch (calculation.type) {
    case "INCOME_TAX":
      return <TaxResultScreen input={calculation.input} />;
    case "HRA":
      return <HraResultScreen input={calculation.input} />;
    case "GST":
      throw new Error('No result route for type="GST": its form shows the result');
    case "HOME_LOAN":
    case "CAR_LOAN":
      return <LoanResultScreen calculation={calculation} />;
    default:
      return renderSchemeResult(calculation);
  }
}
