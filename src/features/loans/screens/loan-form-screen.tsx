import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { LoanType } from "@/domain/calculator-type";
import { MAX_LOAN_EVENT_COUNT } from "@/domain/limits";
import { CalculatorFormScreen } from "@/features/accounts";
import { CALCULATORS } from "@/shared/catalogue/calculators";

import { LoanTermsCard } from "../components/loan-terms-card";
import { EventSection } from "../events/event-section";
import { prepaymentDefinition } from "../events/prepayments";
import { rateChangeDefinition } from "../events/rate-changes";
import { useLoanDefaults } from "../hooks/use-loan-defaults";
import { loanFormSchema, type LoanFormValues } from "../loan-form";

function countEvents({ prepayments, rateChanges }: LoanFormValues): number {
  return prepayments.length + rateChanges.length;
}

function EventSections(): ReactElement {
  const canAddRow = useWatch({ compute: countEvents }) < MAX_LOAN_EVENT_COUNT;
  return (
    <>
      <EventSection definition={prepaymentDefinition} canAddRow={canAddRow} />
      <EventSection definition={rateChangeDefinition} canAddRow={canAddRow} />
    </>
  );
}

export function LoanFormScreen({ type }: { readonly type: LoanType }): ReactElement {
  const defaultValues = useLoanDefaults(type);
  return (
    <CalculatorFormScreen
      type={type}
      title={`${CALCULATORS[type].name} EMI`}
      schema={loanFormSchema}
      defaultValues={defaultValues}
      shouldGuardNewDraft={(values) => countEvents(values) > 0}
    >
      <LoanTermsCard type={type} />
      <EventSections />
    </CalculatorFormScreen>
  );
}
