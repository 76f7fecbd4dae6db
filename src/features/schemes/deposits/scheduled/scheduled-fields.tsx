import { useMemo, type ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { useToday } from "@/core/services/use-today";
import type { IsoDate } from "@/domain/calendar/dates";
import {
  getScheduledDepositLimits,
  type ScheduledDepositRules,
} from "@/domain/schemes/deposits/deposit-limits";
import type { ChoiceOption } from "@/shared/components/chip-group";
import { formatAmountText } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { DateField } from "@/shared/forms/date-field";
import { NumberField } from "@/shared/forms/number-field";
import { getParsedValue, parseAmount } from "@/shared/forms/parse-number";

import { DEPOSIT_LABELS } from "./describe-scheduled";
import type { ScheduledValues } from "./scheduled-form";

type Frequency = ScheduledValues["frequency"];

const SLIDER_STEPS: Record<Frequency, number> = { YEARLY: 1000, MONTHLY: 250 };
const FREQUENCY_OPTIONS: readonly ChoiceOption<Frequency>[] = [
  { value: "YEARLY", label: "Yearly" },
  { value: "MONTHLY", label: "Monthly" },
];

/** The frequency and the amount. A deposit at the maximum stays at the maximum of a new frequency. */
export function ScheduledDepositFields({
  rules,
}: {
  readonly rules: ScheduledDepositRules;
}): ReactElement {
  const { control, getValues, setValue } = useFormContext<ScheduledValues>();
  const frequency = useWatch({ control, name: "frequency" });
  const { maxDeposit } = getScheduledDepositLimits(rules, frequency);
  const step = SLIDER_STEPS[frequency];
  const slider = useMemo(() => ({ min: step, max: maxDeposit, step }), [maxDeposit, step]);

  function handleFrequencyChange(nextFrequency: Frequency): void {
    if (getParsedValue(parseAmount(getValues("deposit"))) === maxDeposit) {
      const nextLimits = getScheduledDepositLimits(rules, nextFrequency);
      setValue("deposit", formatAmountText(nextLimits.maxDeposit));
    }
  }

  return (
    <>
      <ChoiceField
        name="frequency"
        label="How often"
        options={FREQUENCY_OPTIONS}
        isLabelHidden
        onChange={handleFrequencyChange}
      />
      <NumberField name="deposit" label={DEPOSIT_LABELS[frequency]} unit="rupees" slider={slider} />
    </>
  );
}

/** Choosing a past date sets `isExistingAccount`. */
export function ScheduledStartDateField(): ReactElement {
  const today = useToday();
  const { control, setValue } = useFormContext<ScheduledValues>();
  const isExistingAccount = useWatch({ control, name: "isExistingAccount" });

  function handleChange(startDate: IsoDate): void {
    setValue("isExistingAccount", startDate < today, { shouldDirty: true });
  }

  return (
    <DateField
      name="startDate"
      label="Start date"
      hint={isExistingAccount ? "Runs to its legal maturity" : "Earlier if already open"}
      onChange={handleChange}
    />
  );
}
