import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { getSlabRetirementDate, GST_RATES } from "@/domain/gst/gst-rates";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { formatDate } from "@/shared/format/dates";
import { formatPercent } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { buildChoiceOptions } from "@/shared/forms/choice-options";
import { NumberField } from "@/shared/forms/number-field";

import { MODE_LABELS, SUPPLY_LABELS } from "../describe-gst";
import { SLAB_RATES, type GstFormValues } from "../gst-form";

const MODE_OPTIONS = buildChoiceOptions(MODE_LABELS);
const SUPPLY_OPTIONS = buildChoiceOptions(SUPPLY_LABELS);
const RATE_OPTIONS = [
  ...SLAB_RATES.map((rate) => ({ value: rate, label: formatPercent(rate) })),
  { value: "CUSTOM", label: "Custom" },
];

function RetiredSlabNotice({ rate }: { readonly rate: number }): ReactElement | null {
  const retirementDate = getSlabRetirementDate(rate);
  if (retirementDate === undefined) {
    return null;
  }
  return (
    <Notice tone="warning">
      Most goods left the {formatPercent(rate)} slab on {formatDate(retirementDate)}. Check the rate
      for a newer bill.
    </Notice>
  );
}

export function GstFieldsCard(): ReactElement {
  const mode = useWatch<GstFormValues, "mode">({ name: "mode" });
  const rateChoice = useWatch<GstFormValues, "rate.choice">({ name: "rate.choice" });
  return (
    <Card>
      <ChoiceField name="mode" label="Add or remove GST" options={MODE_OPTIONS} isLabelHidden />
      <NumberField
        name="amount"
        label="Amount"
        hint={mode === "ADD" ? "Before GST" : "Including GST"}
        unit="rupees"
        isCompact
      />
      <ChoiceField<number | string>
        name="rate.choice"
        label="GST rate"
        hint={`Slabs as of ${formatDate(GST_RATES.asOf)}`}
        appearance="chips"
        options={RATE_OPTIONS}
      />
      {rateChoice === "CUSTOM" ? (
        <NumberField name="rate.customText" label="Custom rate" unit="percent" />
      ) : (
        <RetiredSlabNotice rate={rateChoice} />
      )}
      <ChoiceField name="supply" label="Place of sale" options={SUPPLY_OPTIONS} isLabelHidden />
    </Card>
  );
}
