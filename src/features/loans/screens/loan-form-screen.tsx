import type { ReactElement } from "react";

import type { LoanType } from "@/domain/calculator-type";
import { MAX_LOAN_EVENT_COUNT } from "@/domain/limits";
import { CalculatorFormScreen } from "@/features/accounts";
import { CALCULATORS } from "@/shared/catalogue/calculators";

import { LoanTermsCard } from "../components/loan-terms-card";
import { EventSection } from "../events/event-section";
import { prepaymentDefinition } from "../events/prepayments";
import { rateChangeDefinition } from "../events/rate-changes";
import { useLoanForm } from "../hooks/use-loan-form";
import { loanFormSchema } from "../loan-form-schema";

export function LoanFormScreen({ type }: { readonly type: LoanType }): ReactElement {
  const { form, eventCount } = useLoanForm(type);
  const canAddRow = eventCount < MAX_LOAN_EVENT_COUNT;
  return (
    <CalculatorFormScreen
      type={type}
      title={`${CALCULATORS[type].name} EMI`}
      form={form}
      schema={loanFormSchema}
      guardsNewDraft={eventCount > 0}
    >
      <LoanTermsCard type={type} />
      <EventSection definition={prepaymentDefinition} canAddRow={canAddRow} />
      <EventSection definition={rateChangeDefinition} canAddRow={canAddRow} />
    </CalculatorFormScreen>
  );
}
