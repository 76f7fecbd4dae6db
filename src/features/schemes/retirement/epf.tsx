import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";
import { calculateEpf, EPF_RULES, type EpfResult } from "@/domain/schemes/retirement/epf";
import { Card } from "@/shared/components/card";
import { formatAmountText, formatPercent } from "@/shared/format/numbers";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { DateField } from "@/shared/forms/date-field";
import {
  createIntegerSchema,
  createRateOrZeroSchema,
  createRateSchema,
} from "@/shared/forms/field-schemas";
import { NumberField } from "@/shared/forms/number-field";
import { ToggleField } from "@/shared/forms/toggle-field";

import { checkResultLimit } from "../check-result-limit";
import { OptionalSections } from "../components/optional-sections";
import { PresetRateField } from "../components/preset-rate-field";
import { formatPassbookValues, passbookFormSchema } from "../passbook-form";
import type { SchemeDefinition } from "../scheme-definition";
import { AgeField } from "./age-field";
import { describeEmployeeShare, describeEpf, EpfResultSections } from "./epf-result";
import { checkAgeTerm, monthlyWageSchema, WAGE_SLIDER } from "./retirement-form";

const CONTRIBUTION_FIELD_NAMES = ["voluntaryPercent", "contributesOnFullWage", "isEpsMember"];

const voluntaryPercentSchema = createRateOrZeroSchema({
  max: EPF_RULES.maxVoluntaryPercent,
  message: `Voluntary PF takes up to ${formatPercent(EPF_RULES.maxVoluntaryPercent)} of basic + DA`,
});

const epfFormSchema = z
  .object({
    monthlyWage: monthlyWageSchema,
    age: createIntegerSchema({ ...EPF_RULES.age, unit: "years" }),
    retirementAge: createIntegerSchema({
      min: EPF_RULES.age.min + 1,
      max: EPF_RULES.maxRetirementAge,
      unit: "years",
    }),
    yearlyRaisePercent: createRateOrZeroSchema({ max: EPF_RULES.maxYearlyRaisePercent }),
    annualRate: createRateSchema(),
    startDate: isoDateSchema,
    voluntaryPercent: voluntaryPercentSchema,
    contributesOnFullWage: z.boolean(),
    isEpsMember: z.boolean(),
    passbookBalance: passbookFormSchema,
  })
  .superRefine((input, context) => {
    if (checkAgeTerm(input, "retirementAge", context)) {
      checkResultLimit(calculateEpf(input), "monthlyWage", context);
    }
  });

function ContributionsSection(): ReactElement {
  const [voluntaryText, contributesOnFullWage] = useWatch({
    name: ["voluntaryPercent", "contributesOnFullWage"],
  });
  const voluntaryPercent = voluntaryPercentSchema.safeParse(voluntaryText).data ?? 0;
  return (
    <CollapsibleSection
      title="Contributions"
      summary={describeEmployeeShare({ voluntaryPercent, contributesOnFullWage })}
      icon="chart-pie-outline"
      fieldNames={CONTRIBUTION_FIELD_NAMES}
    >
      <NumberField
        name="voluntaryPercent"
        label="Voluntary PF"
        hint={`On top of your ${formatPercent(EPF_RULES.employeePercent)}`}
        unit="percent"
      />
      <ToggleField
        name="contributesOnFullWage"
        label="PF on full basic + DA"
        hint="Turn off if your PF stops at the wage ceiling"
      />
      <ToggleField
        name="isEpsMember"
        label="Pension scheme (EPS)"
        hint="Turn off if your passbook shows no pension share"
      />
    </CollapsibleSection>
  );
}

function EpfFormFields(): ReactElement {
  return (
    <>
      <Card>
        <NumberField
          name="monthlyWage"
          label="Monthly basic + DA"
          hint="On the start date"
          unit="rupees"
          slider={WAGE_SLIDER}
        />
        <AgeField range={EPF_RULES.age} />
        <NumberField name="retirementAge" label="Retirement age" unit="years" />
        <NumberField name="yearlyRaisePercent" label="Yearly raise" unit="percent" />
        <PresetRateField rateKey="EPF" />
        <DateField name="startDate" label="Start date" />
      </Card>
      <OptionalSections>
        <ContributionsSection />
      </OptionalSections>
    </>
  );
}

export const epfDefinition: SchemeDefinition<"EPF", z.input<typeof epfFormSchema>, EpfResult> = {
  type: "EPF",
  formSchema: epfFormSchema,
  getDefaults: ({ today, getRate }) => ({
    monthlyWage: 40_000,
    age: 30,
    retirementAge: 58,
    yearlyRaisePercent: 5,
    annualRate: getRate("EPF"),
    startDate: today,
    voluntaryPercent: 0,
    contributesOnFullWage: true,
    isEpsMember: true,
    passbookBalance: null,
  }),
  formatValues: (input, today) => ({
    ...input,
    monthlyWage: formatAmountText(input.monthlyWage),
    age: String(input.age),
    retirementAge: String(input.retirementAge),
    yearlyRaisePercent: String(input.yearlyRaisePercent),
    annualRate: String(input.annualRate),
    voluntaryPercent: String(input.voluntaryPercent),
    passbookBalance: formatPassbookValues(input.passbookBalance, today),
  }),
  calculate: calculateEpf,
  describeResult: describeEpf,
  FormFields: EpfFormFields,
  ResultSections: EpfResultSections,
};
