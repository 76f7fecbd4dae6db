import type { ReactElement } from "react";

import { getFinancialYearEnd } from "@/domain/calendar/financial-year";
import { AGE_BAND_LABELS, AGE_BAND_OPTIONS } from "@/shared/format/age-band";
import { formatDate } from "@/shared/format/dates";
import { ChoiceField } from "@/shared/forms/choice-field";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";

import { useTaxValue } from "../../hooks/use-tax-form";

const FIELD_NAMES = ["ageBand"];

export function AgeSection(): ReactElement {
  const yearEnd = getFinancialYearEnd(useTaxValue("fy"));
  return (
    <CollapsibleSection
      title="Your age"
      summary={AGE_BAND_LABELS[useTaxValue("ageBand")]}
      icon="account-outline"
      fieldNames={FIELD_NAMES}
    >
      <ChoiceField
        name="ageBand"
        label={`Age on ${formatDate(yearEnd)}`}
        options={AGE_BAND_OPTIONS}
      />
    </CollapsibleSection>
  );
}
