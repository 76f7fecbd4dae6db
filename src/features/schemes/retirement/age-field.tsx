import { useMemo, type ReactElement } from "react";

import { NumberField } from "@/shared/forms/number-field";

import type { AgeRange } from "./retirement-form";

export function AgeField({ range }: { readonly range: AgeRange }): ReactElement {
  const slider = useMemo(() => ({ ...range, step: 1 }), [range]);
  return (
    <NumberField
      name="age"
      label="Your age"
      hint="On the start date"
      unit="years"
      slider={slider}
    />
  );
}
