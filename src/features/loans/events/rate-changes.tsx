import type { ReactElement } from "react";
import type { z } from "zod";

import { rateChangeSchema, type RateChange } from "@/domain/loans/loan-input";
import { formatPercent } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { buildChoiceOptions } from "@/shared/forms/choice-options";
import { createRateSchema } from "@/shared/forms/field-schemas";
import { NumberField } from "@/shared/forms/number-field";

import type { EventDefinition, EventFieldsProps } from "./event-definition";
import { EventMonthFields, eventMonthSchema } from "./event-month-fields";

const MODE_LABELS = { CHANGE_EMI: "Change EMI", KEEP_EMI: "Keep EMI" };
const MODE_OPTIONS = buildChoiceOptions(MODE_LABELS);

const rateChangeFormSchema = rateChangeSchema.extend({
  month: eventMonthSchema,
  rate: createRateSchema(),
});

type RateChangeValues = z.input<typeof rateChangeFormSchema>;

function RateChangeFields({ startMonth }: EventFieldsProps): ReactElement {
  return (
    <>
      <NumberField name="rate" label="New rate" hint="Per year" unit="percent" />
      <EventMonthFields startMonth={startMonth} dateLabel="Changed in" />
      <ChoiceField
        name="mode"
        label="What does your bank do?"
        hint="Most banks keep the EMI and move the end date."
        options={MODE_OPTIONS}
      />
    </>
  );
}

export const rateChangeDefinition: EventDefinition<RateChange, RateChangeValues> = {
  list: "rateChanges",
  title: "Rate changes",
  rowNoun: "rate change",
  emptyText: "Add one when your bank changes the rate.",
  helpText: "That month’s EMI stays at the old rate. The new rate applies from the next one.",
  icon: "percent-outline",
  tone: "warning",
  formSchema: rateChangeFormSchema,
  getNewValues: (month) => ({ month: String(month), rate: "", mode: "CHANGE_EMI" }),
  formatValues: (row) => ({ ...row, month: String(row.month), rate: String(row.rate) }),
  formatTitle: (row) => formatPercent(row.rate),
  formatMode: (row) => MODE_LABELS[row.mode],
  Fields: RateChangeFields,
};
