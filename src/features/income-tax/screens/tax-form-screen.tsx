import type { ReactElement } from "react";

import type { YearMonth } from "@/domain/calendar/dates";
import { CalculatorFormScreen, useRouteProfile } from "@/features/accounts";
import { ListCard } from "@/shared/components/card";
import { Deferred } from "@/shared/components/deferred";
import { Text } from "@/shared/components/text";
import { AGE_BAND_LABELS } from "@/shared/format/age-band";

import { AccountOfferRow } from "../components/form/account-offer-row";
import { AgeSection } from "../components/form/age-section";
import { NewDeductionsSection } from "../components/form/new-deductions-section";
import { OldDeductionsSection } from "../components/form/old-deductions-section";
import { OtherIncomeSection } from "../components/form/other-income-section";
import { SalaryCard } from "../components/form/salary-card";
import { TaxPaidSection } from "../components/form/tax-paid-section";
import { TaxYearField } from "../components/form/tax-year-field";
import { useTaxDefaults, useTaxFormSchema, useTaxValue } from "../hooks/use-tax-form";

interface TaxFormScreenProps {
  /** The month whose salary field opens focused. */
  readonly salaryMonth?: YearMonth;
}

function TaxpayerSummary(): string {
  const profile = useRouteProfile();
  return `${profile.name} · ${AGE_BAND_LABELS[useTaxValue("ageBand")]}`;
}

export function TaxFormScreen({ salaryMonth }: TaxFormScreenProps): ReactElement {
  const schema = useTaxFormSchema();
  const defaultValues = useTaxDefaults();

  return (
    <CalculatorFormScreen
      type="INCOME_TAX"
      defaultValues={defaultValues}
      schema={schema}
      subtitle={<TaxpayerSummary />}
      shouldGuardNewDraft={() => true}
    >
      <TaxYearField />
      <AccountOfferRow />
      <SalaryCard focusedMonth={salaryMonth} />
      <Deferred>
        <ListCard>
          <OtherIncomeSection />
          <OldDeductionsSection />
          <NewDeductionsSection />
          <TaxPaidSection />
          <AgeSection />
        </ListCard>
        <Text variant="caption" color="$textMuted" textAlign="center">
          For residents of India without business income.
        </Text>
      </Deferred>
    </CalculatorFormScreen>
  );
}
