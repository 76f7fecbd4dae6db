import type { ReactElement } from "react";

import type { GstInput } from "@/domain/gst/gst-input";
import { GST_RATES } from "@/domain/gst/gst-rates";
import { CalculatorFormScreen, useSavedInput } from "@/features/accounts";
import { Disclaimer } from "@/shared/components/disclaimer";

import { GstActions } from "../components/gst-actions";
import { GstBreakdownCard } from "../components/gst-breakdown-card";
import { GstFieldsCard } from "../components/gst-fields-card";
import { GstHero } from "../components/gst-hero";
import { formatGstValues, gstFormSchema } from "../gst-form";

const DEFAULT_INPUT: GstInput = {
  amount: 10_000,
  rate: GST_RATES.defaultRate,
  mode: "ADD",
  supply: "INTRA_STATE",
};

export function GstScreen(): ReactElement {
  const savedInput = useSavedInput("GST");
  const defaultValues = formatGstValues(savedInput ?? DEFAULT_INPUT);
  return (
    <CalculatorFormScreen
      type="GST"
      defaultValues={defaultValues}
      schema={gstFormSchema}
      Actions={GstActions}
    >
      <GstHero />
      <GstFieldsCard />
      <GstBreakdownCard />
      <Disclaimer />
    </CalculatorFormScreen>
  );
}
