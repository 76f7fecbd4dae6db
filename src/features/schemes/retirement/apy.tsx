import type { ReactElement } from "react";
import { z } from "zod";

import {
  APY_RULES,
  apyInputSchema,
  calculateApy,
  type ApyResult,
} from "@/domain/schemes/retirement/apy";
import { Card } from "@/shared/components/card";
import { formatAxisAmount } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { DateField } from "@/shared/forms/date-field";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

import type { SchemeDefinition } from "../scheme-definition";
import { AgeField } from "./age-field";
import { ApyNotices, ApyResultSections, describeApy } from "./apy-result";
import { createJoiningAgeSchema } from "./retirement-form";

const PENSION_OPTIONS = APY_RULES.monthlyPensions.map((value) => ({
  value,
  label: `₹${formatAxisAmount(value)}`,
}));

const FREQUENCY_OPTIONS = [
  { value: "MONTHLY", label: "Monthly" },
  { value: "QUARTERLY", label: "Quarterly" },
  { value: "HALF_YEARLY", label: "Half-yearly" },
];

const apyFormSchema = apyInputSchema.extend({
  age: createJoiningAgeSchema("Atal Pension", APY_RULES.age),
  monthlyPension: z
    .number()
    .refine(
      (pension) => APY_RULES.monthlyPensions.includes(pension),
      "Choose one of these pensions",
    ),
});

function LiveNotices(): ReactElement | null {
  const input = useParsedInput(apyFormSchema);
  return input && <ApyNotices input={input} result={calculateApy(input)} />;
}

function ApyFormFields(): ReactElement {
  return (
    <>
      <Card>
        <AgeField range={APY_RULES.age} />
        <ChoiceField
          name="monthlyPension"
          label={`Pension a month, from ${APY_RULES.pensionAge}`}
          options={PENSION_OPTIONS}
        />
        <ChoiceField name="frequency" label="How often you pay" options={FREQUENCY_OPTIONS} />
        <DateField name="startDate" label="Start date" />
      </Card>
      <LiveNotices />
    </>
  );
}

export const apyDefinition: SchemeDefinition<"APY", z.input<typeof apyFormSchema>, ApyResult> = {
  type: "APY",
  formSchema: apyFormSchema,
  getDefaults: ({ today }) => ({
    age: 30,
    monthlyPension: 5000,
    frequency: "MONTHLY",
    startDate: today,
  }),
  formatValues: (input) => ({ ...input, age: String(input.age) }),
  calculate: calculateApy,
  describeResult: describeApy,
  FormFields: ApyFormFields,
  ResultSections: ApyResultSections,
};
