import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { RateKey } from "@/domain/rates/scheme-rate";
import { formatPercent } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { DateField } from "@/shared/forms/date-field";
import { rateOrZeroSchema } from "@/shared/forms/field-schemas";
import type { SliderRange } from "@/shared/forms/field-slider";
import { NumberField } from "@/shared/forms/number-field";
import { useParsedField } from "@/shared/forms/use-parsed-field";

import { stepUpSchema } from "./fund-form";
import { PresetRateField } from "../components/preset-rate-field";

export const RETURN_SLIDER = { min: 1, max: 20, step: 0.5 };
const GOAL_SLIDER = { min: 500_000, max: 50_000_000, step: 500_000 };
const YEARS_SLIDER = { min: 1, max: 40, step: 1 };

const GOAL_OPTIONS = [
  { value: false, label: "I have an amount" },
  { value: true, label: "I have a goal" },
];

const STEP_UP_FIELD_NAMES = ["stepUpPercent"];
const INFLATION_FIELD_NAMES = ["inflationRate"];

interface InvestmentFieldsProps {
  readonly label: string;
  readonly slider: SliderRange;
}

/** For a form whose `investment` uses `investmentFormSchema`. The props describe its amount. */
export function InvestmentFields({ label, slider }: InvestmentFieldsProps): ReactElement {
  const field = useWatch({ name: "investment.hasGoal" })
    ? { name: "investment.goalAmount", label: "Goal amount", slider: GOAL_SLIDER }
    : { name: "investment.amount", label, slider };
  return (
    <>
      <ChoiceField name="investment.hasGoal" label="Plan by" options={GOAL_OPTIONS} isLabelHidden />
      <NumberField key={field.name} unit="rupees" {...field} />
    </>
  );
}

interface TermFieldsProps {
  readonly rateKey: RateKey;
  readonly yearsSlider?: SliderRange;
}

export function TermFields({ rateKey, yearsSlider = YEARS_SLIDER }: TermFieldsProps): ReactElement {
  return (
    <>
      <PresetRateField rateKey={rateKey} label="Expected return" slider={RETURN_SLIDER} />
      <NumberField name="years" label="Period" unit="years" slider={yearsSlider} />
      <DateField name="startDate" label="Start date" />
    </>
  );
}

/** `amountNoun` names what rises: "investment". */
export function StepUpSection({ amountNoun }: { readonly amountNoun: string }): ReactElement {
  const percent = useParsedField("stepUpPercent", stepUpSchema);
  return (
    <CollapsibleSection
      title="Step-up"
      summary={
        percent ? `${formatPercent(percent)} more every year` : `Raise the ${amountNoun} every year`
      }
      icon="stairs-up"
      tone="success"
      fieldNames={STEP_UP_FIELD_NAMES}
    >
      <NumberField
        name="stepUpPercent"
        label="Yearly step-up"
        hint="After every 12 months"
        unit="percent"
      />
    </CollapsibleSection>
  );
}

export function InflationSection(): ReactElement {
  const rate = useParsedField("inflationRate", rateOrZeroSchema);
  return (
    <CollapsibleSection
      title="Today’s money"
      summary={rate ? `Prices rise ${formatPercent(rate)} a year` : "Allow for rising prices"}
      icon="tag-outline"
      tone="warning"
      fieldNames={INFLATION_FIELD_NAMES}
    >
      <PresetRateField rateKey="INFLATION" name="inflationRate" label="Inflation" />
    </CollapsibleSection>
  );
}
