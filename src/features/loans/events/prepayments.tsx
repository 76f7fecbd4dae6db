import type { ReactElement } from "react";
import type { z } from "zod";

import { prepaymentSchema, type Prepayment } from "@/domain/loans/loan-input";
import { formatAmountText } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { buildChoiceOptions } from "@/shared/forms/choice-options";
import { createAmountSchema } from "@/shared/forms/field-schemas";
import { NumberField } from "@/shared/forms/number-field";

import type { EventDefinition, EventFieldsProps } from "./event-definition";
import { EventMonthFields, eventMonthSchema } from "./event-month-fields";

const MODE_LABELS = { REDUCE_TENURE: "Reduce tenure", REDUCE_EMI: "Reduce EMI" };
const MODE_OPTIONS = buildChoiceOptions(MODE_LABELS);

const FREQUENCIES = {
  ONE_TIME: { label: "Once", suffix: "" },
  MONTHLY: { label: "Monthly", suffix: " every month" },
  QUARTERLY: { label: "Quarterly", suffix: " every quarter" },
  YEARLY: { label: "Yearly", suffix: " every year" },
};
const FREQUENCY_OPTIONS = Object.entries(FREQUENCIES).map(([value, { label }]) => ({
  value,
  label,
}));

const prepaymentFormSchema = prepaymentSchema.extend({
  month: eventMonthSchema,
  amount: createAmountSchema({ min: 1 }),
});

type PrepaymentValues = z.input<typeof prepaymentFormSchema>;

function PrepaymentFields({ startMonth }: EventFieldsProps): ReactElement {
  return (
    <>
      <NumberField name="amount" label="Prepayment amount" unit="rupees" />
      <EventMonthFields startMonth={startMonth} dateLabel="Paid in" />
      <ChoiceField
        name="frequency"
        label="How often?"
        appearance="chips"
        options={FREQUENCY_OPTIONS}
      />
      <ChoiceField name="mode" label="What should it do?" options={MODE_OPTIONS} />
    </>
  );
}

export const prepaymentDefinition: EventDefinition<Prepayment, PrepaymentValues> = {
  list: "prepayments",
  title: "Prepayments",
  rowNoun: "prepayment",
  emptyText: "Add one to see the interest you would save.",
  helpText: "A prepayment is paid on top of that month’s EMI, and all of it repays principal.",
  icon: "cash-fast",
  tone: "success",
  formSchema: prepaymentFormSchema,
  getNewValues: (month) => ({
    month: String(month),
    amount: "",
    mode: "REDUCE_TENURE",
    frequency: "ONE_TIME",
  }),
  formatValues: (row) => ({
    ...row,
    month: String(row.month),
    amount: formatAmountText(row.amount),
  }),
  formatTitle: (row) => `₹${formatAmountText(row.amount)}${FREQUENCIES[row.frequency].suffix}`,
  formatMode: (row) => MODE_LABELS[row.mode],
  Fields: PrepaymentFields,
};
