import type { ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

import { formatGstFigures } from "../describe-gst";
import { gstFormSchema } from "../gst-form";

/** The lines of an invoice. Renders nothing while the form is invalid. */
export function GstBreakdownCard(): ReactElement | null {
  const input = useParsedInput(gstFormSchema);
  if (!input) {
    return null;
  }
  const { net, parts, gst, gross } = formatGstFigures(input);
  return (
    <Card>
      <ValueRow {...net} />
      {parts.map((part) => (
        <ValueRow key={part.label} {...part} />
      ))}
      <ValueRow {...gst} valueColor="warning" />
      <Divider />
      <ValueRow {...gross} isTotal />
    </Card>
  );
}
