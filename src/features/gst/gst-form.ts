import { z } from "zod";

import { gstInputSchema, type GstInput } from "@/domain/gst/gst-input";
import { GST_RATES } from "@/domain/gst/gst-rates";
import { formatAmountText } from "@/shared/format/numbers";
import { createAmountSchema, createRateSchema } from "@/shared/forms/field-schemas";

export const SLAB_RATES = GST_RATES.slabs.map(({ rate }) => rate);

/** `customText` is parsed only while Custom is selected. */
const rateChoiceSchema = z
  .discriminatedUnion("choice", [
    z.object({ choice: z.literal(SLAB_RATES), customText: z.string() }),
    z.object({ choice: z.literal("CUSTOM"), customText: createRateSchema() }),
  ])
  .transform((rate) => (rate.choice === "CUSTOM" ? rate.customText : rate.choice));

export const gstFormSchema = gstInputSchema.extend({
  amount: createAmountSchema(),
  rate: rateChoiceSchema,
});

export type GstFormValues = z.input<typeof gstFormSchema>;

export function formatGstValues(input: GstInput): GstFormValues {
  const { amount, rate } = input;
  return {
    ...input,
    amount: formatAmountText(amount),
    rate: { choice: SLAB_RATES.includes(rate) ? rate : "CUSTOM", customText: String(rate) },
  };
}
