import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { getFinancialYear } from "@/domain/calendar/financial-year";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";
import { Notice } from "@/shared/components/notice";
import { ChoiceField } from "@/shared/forms/choice-field";
import { useTaxYearOptions } from "@/shared/forms/use-tax-year-options";

export function TaxYearField(): ReactElement {
  const today = useToday();
  const yearOptions = useTaxYearOptions();
  const { fy, isOutdated } = getDefaultTaxYear(today);
  return (
    <>
      <ChoiceField
        name="fy"
        label="Financial year"
        options={yearOptions}
        appearance="chips"
        isLabelHidden
      />
      {isOutdated && (
        <Notice tone="warning" icon="update">
          The newest rules here are for FY {fy}. Update the app for FY {getFinancialYear(today)}.
        </Notice>
      )}
    </>
  );
}
