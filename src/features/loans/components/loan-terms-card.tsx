import type { ReactElement } from "react";

import { usePresetRates } from "@/core/stores/rate-store";
import type { LoanType } from "@/domain/calculator-type";
import { Card } from "@/shared/components/card";
import { describePresetRate } from "@/shared/format/preset-rate";
import { MonthField } from "@/shared/forms/month-field";
import { NumberField } from "@/shared/forms/number-field";

import { LOAN_PRESETS } from "../loan-presets";

export function LoanTermsCard({ type }: { readonly type: LoanType }): ReactElement {
  const getPresetRate = usePresetRates();
  const { sliders } = LOAN_PRESETS[type];
  return (
    <Card>
      <NumberField name="principal" label="Loan amount" unit="rupees" slider={sliders.principal} />
      <NumberField
        name="annualRate"
        label="Interest rate"
        unit="percent"
        hint={describePresetRate(getPresetRate(type))}
        slider={sliders.annualRate}
      />
      <NumberField name="tenureMonths" label="Tenure" unit="months" slider={sliders.tenureMonths} />
      <MonthField name="startMonth" label="First EMI" />
    </Card>
  );
}
