import type { ReactElement } from "react";
import { z } from "zod";

import { useToday } from "@/core/services/use-today";
import { isoDateSchema } from "@/domain/calendar/dates";
import {
  calculateNps,
  MIN_NPS_MONTHLY_CONTRIBUTION,
  NPS_RULES,
  npsInputSchema,
  solveContributionByYearEnd,
  type NpsResult,
} from "@/domain/schemes/retirement/nps";
import { Card } from "@/shared/components/card";
import { Strong } from "@/shared/components/text";
import { formatAmountText, formatPercent, formatRupees } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { buildChoiceOptions } from "@/shared/forms/choice-options";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { DateField } from "@/shared/forms/date-field";
import {
  amountOrZeroSchema,
  createIntegerSchema,
  createRateOrZeroSchema,
  createRateSchema,
} from "@/shared/forms/field-schemas";
import { NumberField } from "@/shared/forms/number-field";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

import { checkResultLimit } from "../check-result-limit";
import { OptionalSections } from "../components/optional-sections";
import { PresetRateField } from "../components/preset-rate-field";
import { UnusedDeductionNotice } from "../components/unused-deduction-notice";
import { RETURN_SLIDER, StepUpSection } from "../funds/fund-fields";
import { stepUpSchema } from "../funds/fund-form";
import { formatPassbookValues, passbookFormSchema } from "../passbook-form";
import type { DefaultsContext, SchemeDefinition } from "../scheme-definition";
import { AgeField } from "./age-field";
import { describeNps, NpsResultSections, SECTOR_LABELS } from "./nps-result";
import { checkAgeTerm, createJoiningAgeSchema } from "./retirement-form";

const { age: ageRange, maxExitAge, minYearlyContribution } = NPS_RULES;

const CONTRIBUTION_SLIDER = { min: 500, max: 50_000, step: 500 };
const SECTOR_OPTIONS = buildChoiceOptions(SECTOR_LABELS);
const PENSION_FIELD_NAMES = ["sector", "annuityPercent", "annuityRate"];

const npsFormSchema = z
  .object({
    monthlyContribution: amountOrZeroSchema.refine(
      (amount) => amount >= MIN_NPS_MONTHLY_CONTRIBUTION,
      `NPS needs ${formatRupees(minYearlyContribution)} a year, so at least ${formatRupees(MIN_NPS_MONTHLY_CONTRIBUTION)} a month`,
    ),
    age: createJoiningAgeSchema("NPS", ageRange),
    exitAge: createIntegerSchema({
      min: ageRange.min + 1,
      max: maxExitAge,
      unit: "years",
      message: `You can leave NPS at ${ageRange.min + 1} to ${maxExitAge}`,
    }),
    annualRate: createRateSchema(),
    startDate: isoDateSchema,
    sector: npsInputSchema.shape.sector,
    annuityPercent: createRateOrZeroSchema({ max: 100 }),
    annuityRate: createRateSchema(),
    stepUpPercent: stepUpSchema,
    passbookBalance: passbookFormSchema,
  })
  .superRefine((input, context) => {
    if (checkAgeTerm(input, "exitAge", context)) {
      checkResultLimit(calculateNps(input), "monthlyContribution", context);
    }
  });

/** Its summary gives the share after the exit rules, which can exceed the typed one. */
function PensionSection(): ReactElement {
  const input = useParsedInput(npsFormSchema);
  const share = input ? formatPercent(calculateNps(input).annuityPercent, 2) : "Part";
  return (
    <CollapsibleSection
      title="Pension"
      summary={`${share} of the corpus buys an annuity`}
      icon="hand-coin-outline"
      fieldNames={PENSION_FIELD_NAMES}
    >
      <ChoiceField name="sector" label="Your sector" options={SECTOR_OPTIONS} isLabelHidden />
      <NumberField
        name="annuityPercent"
        label="Annuity share"
        hint="Raised if below the legal minimum"
        unit="percent"
      />
      <PresetRateField rateKey="ANNUITY" name="annuityRate" label="Annuity rate" />
    </CollapsibleSection>
  );
}

function NpsFormFields({ yearlyAmount }: Pick<DefaultsContext, "yearlyAmount">): ReactElement {
  const today = useToday();
  return (
    <>
      {yearlyAmount !== undefined && (
        <UnusedDeductionNotice sectionName="80CCD(1B)" unusedAmount={yearlyAmount}>
          <Strong>{formatRupees(solveContributionByYearEnd(yearlyAmount, today))} a month</Strong>{" "}
          from today fills it by 31 March. The result assumes you keep paying it.
        </UnusedDeductionNotice>
      )}
      <Card>
        <NumberField
          name="monthlyContribution"
          label="Monthly contribution"
          unit="rupees"
          slider={CONTRIBUTION_SLIDER}
        />
        <AgeField range={ageRange} />
        <NumberField name="exitAge" label="Exit age" unit="years" />
        <PresetRateField rateKey="NPS" label="Expected return" slider={RETURN_SLIDER} />
        <DateField name="startDate" label="Start date" />
      </Card>
      <OptionalSections>
        <PensionSection />
        <StepUpSection amountNoun="contribution" />
      </OptionalSections>
    </>
  );
}

export const npsDefinition: SchemeDefinition<"NPS", z.input<typeof npsFormSchema>, NpsResult> = {
  type: "NPS",
  formSchema: npsFormSchema,
  getDefaults: ({ today, getRate, yearlyAmount }) => ({
    monthlyContribution:
      yearlyAmount === undefined ? 5000 : solveContributionByYearEnd(yearlyAmount, today),
    age: 30,
    exitAge: NPS_RULES.normalExit.minAge,
    annualRate: getRate("NPS"),
    startDate: today,
    sector: "NON_GOVERNMENT",
    annuityPercent: 40,
    annuityRate: getRate("ANNUITY"),
    stepUpPercent: 0,
    passbookBalance: null,
  }),
  formatValues: (input, today) => ({
    ...input,
    monthlyContribution: formatAmountText(input.monthlyContribution),
    age: String(input.age),
    exitAge: String(input.exitAge),
    annualRate: String(input.annualRate),
    annuityPercent: String(input.annuityPercent),
    annuityRate: String(input.annuityRate),
    stepUpPercent: String(input.stepUpPercent),
    passbookBalance: formatPassbookValues(input.passbookBalance, today),
  }),
  calculate: calculateNps,
  describeResult: describeNps,
  FormFields: NpsFormFields,
  ResultSections: NpsResultSections,
};
