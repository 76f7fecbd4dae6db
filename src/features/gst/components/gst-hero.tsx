import type { ReactElement } from "react";

import { Hero } from "@/shared/components/hero";
import { formatPercent } from "@/shared/format/numbers";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

import { formatGstFigures, formatGstHeadline } from "../describe-gst";
import { gstFormSchema } from "../gst-form";

export function GstHero(): ReactElement {
  const input = useParsedInput(gstFormSchema);
  if (!input) {
    return <Hero label="Price" value="—" caption="Check the marked field below" />;
  }
  const { gst } = formatGstFigures(input);
  const action = input.mode === "ADD" ? "added" : "removed";
  return (
    <Hero
      {...formatGstHeadline(input)}
      caption={`${gst.value} GST ${action} at ${formatPercent(input.rate)}`}
    />
  );
}
