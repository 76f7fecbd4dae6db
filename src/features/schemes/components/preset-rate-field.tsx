import type { ReactElement } from "react";

import { usePresetRates } from "@/core/stores/rate-store";
import type { RateKey } from "@/domain/rates/scheme-rate";
import { describePresetRate } from "@/shared/format/preset-rate";
import type { SliderRange } from "@/shared/forms/field-slider";
import { NumberField } from "@/shared/forms/number-field";

interface PresetRateFieldProps {
  readonly rateKey: RateKey;
  readonly name?: string;
  readonly label?: string;
  readonly slider?: SliderRange;
}

/** A yearly rate, with its preset and "as of" date beside it. */
export function PresetRateField({
  rateKey,
  name = "annualRate",
  label = "Interest rate",
  slider,
}: PresetRateFieldProps): ReactElement {
  const getPresetRate = usePresetRates();
  return (
    <NumberField
      name={name}
      label={label}
      unit="percent"
      hint={describePresetRate(getPresetRate(rateKey))}
      slider={slider}
    />
  );
}
