import type { ReactElement } from "react";
import { z } from "zod";

import { addDays, addYears, isoDateSchema } from "@/domain/calendar/dates";
import {
  calculateGratuity,
  GRATUITY_RULES,
  type GratuityResult,
} from "@/domain/schemes/retirement/gratuity";
import { Card, ListCard } from "@/shared/components/card";
import { formatDate } from "@/shared/format/dates";
import {
  formatAmountText,
  formatCount,
  formatPercent,
  formatRupees,
} from "@/shared/format/numbers";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { DateField } from "@/shared/forms/date-field";
import { nullableAmountSchema } from "@/shared/forms/field-schemas";
import { NumberField } from "@/shared/forms/number-field";
import { ToggleField } from "@/shared/forms/toggle-field";
import { useParsedField } from "@/shared/forms/use-parsed-field";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

import type { SchemeDefinition } from "../scheme-definition";
import { describeGratuity, EligibilityNotice, GratuityResultSections } from "./gratuity-result";
import { monthlyWageSchema, WAGE_SLIDER } from "./retirement-form";

const { maxServiceYears, socialSecurityCode } = GRATUITY_RULES;

const DEFAULT_SERVICE_YEARS = 10;
const TOTAL_PAY_FIELD_NAMES = ["totalMonthlyPay"];

const gratuityFormSchema = z
  .object({
    monthlyWage: monthlyWageSchema,
    startDate: isoDateSchema,
    leavingDate: isoDateSchema,
    isFixedTerm: z.boolean(),
    totalMonthlyPay: nullableAmountSchema,
  })
  .refine(({ startDate, leavingDate }) => leavingDate >= startDate, {
    path: ["leavingDate"],
    message: "This is before your joining date",
  })
  .refine(({ startDate, leavingDate }) => leavingDate < addYears(startDate, maxServiceYears), {
    path: ["leavingDate"],
    message: `Service can be up to ${maxServiceYears} years`,
  })
  .refine(
    ({ monthlyWage, totalMonthlyPay }) =>
      totalMonthlyPay === null || totalMonthlyPay >= monthlyWage,
    {
      path: ["totalMonthlyPay"],
      message: "Total pay includes basic + DA, so it can’t be less",
    },
  );

function AllowancesSection(): ReactElement {
  const totalPay = useParsedField("totalMonthlyPay", nullableAmountSchema);
  return (
    <CollapsibleSection
      title="Large allowances?"
      summary={
        totalPay ? `Total pay ${formatRupees(totalPay)} a month` : "They can raise your gratuity"
      }
      icon="cash-plus"
      tone="success"
      fieldNames={TOTAL_PAY_FIELD_NAMES}
    >
      <NumberField
        name="totalMonthlyPay"
        label="Total monthly pay"
        hint={`At least ${formatPercent(socialSecurityCode.minWagePercentOfTotalPay)} of it counts, from ${formatDate(socialSecurityCode.effectiveDate)}`}
        unit="rupees"
      />
    </CollapsibleSection>
  );
}

function LiveEligibilityNotice(): ReactElement | null {
  const input = useParsedInput(gratuityFormSchema);
  return input && <EligibilityNotice result={calculateGratuity(input)} />;
}

function GratuityFormFields(): ReactElement {
  return (
    <>
      <Card>
        <NumberField
          name="monthlyWage"
          label="Monthly basic + DA"
          hint="On your last payslip"
          unit="rupees"
          slider={WAGE_SLIDER}
        />
        <DateField name="startDate" label="Joining date" />
        <DateField name="leavingDate" label="Last working day" />
        <ToggleField
          name="isFixedTerm"
          label="Fixed-term contract"
          hint={`Qualifies after ${formatCount(socialSecurityCode.minFixedTermServiceYears, "year")}, from ${formatDate(socialSecurityCode.effectiveDate)}`}
        />
      </Card>
      <ListCard>
        <AllowancesSection />
      </ListCard>
      <LiveEligibilityNotice />
    </>
  );
}

export const gratuityDefinition: SchemeDefinition<
  "GRATUITY",
  z.input<typeof gratuityFormSchema>,
  GratuityResult
> = {
  type: "GRATUITY",
  formSchema: gratuityFormSchema,
  getDefaults: ({ today }) => ({
    monthlyWage: 50_000,
    startDate: addYears(addDays(today, 1), -DEFAULT_SERVICE_YEARS),
    leavingDate: today,
    isFixedTerm: false,
    totalMonthlyPay: null,
  }),
  formatValues: (input) => ({
    ...input,
    monthlyWage: formatAmountText(input.monthlyWage),
    totalMonthlyPay: formatAmountText(input.totalMonthlyPay),
  }),
  calculate: calculateGratuity,
  describeResult: describeGratuity,
  FormFields: GratuityFormFields,
  ResultSections: GratuityResultSections,
};
