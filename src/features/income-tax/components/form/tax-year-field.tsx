import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { getFinancialYear } from "@/domain/calendar/financial-year";
import { getDefaultTaxYear, TAX_YEARS } from "@/domain/income-tax/tax-rules";
import { Notice } from "@/shared/components/notice";
import { ChoiceField } from "@/shared/forms/choice-field";

const YEAR_OPTIONS = TAX_YEARS.map((fy, index) => ({
  value: fy,
  label: index === 0 ? `FY ${fy}` : fy,
}));

export function TaxYearField(): ReactElement {
  const today = useToday();
  const { fy, isOutdated } = getDefaultTaxYear(today);
  return (
    <>
      <ChoiceField
        name="fy"
        label="Financial year"
        options={YEAR_OPTIONS}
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
