import { useMemo, type ReactElement } from "react";

import type { RateKey } from "@/domain/rates/scheme-rate";
import { ChoiceField } from "@/shared/forms/choice-field";
import { buildChoiceOptions } from "@/shared/forms/choice-options";
import type { SliderRange } from "@/shared/forms/field-slider";
import { NumberField } from "@/shared/forms/number-field";

import { PresetRateField } from "../../components/preset-rate-field";
import type { ExtensionRules } from "../deposit-form";
import { PROVIDER_LABELS } from "../describe-deposit";

const PRINCIPAL_SLIDER = { min: 10_000, max: 1_000_000, step: 10_000 };
const RATE_SLIDER = { min: 2, max: 12, step: 0.05 };
const PROVIDER_OPTIONS = buildChoiceOptions(PROVIDER_LABELS);

export function ProviderField(): ReactElement {
  return <ChoiceField name="provider" label="Held at" options={PROVIDER_OPTIONS} isLabelHidden />;
}

export function PrincipalField({
  slider = PRINCIPAL_SLIDER,
}: {
  readonly slider?: SliderRange;
}): ReactElement {
  return <NumberField name="principal" label="Deposit" unit="rupees" slider={slider} />;
}

export function DepositRateField({ rateKey }: { readonly rateKey: RateKey }): ReactElement {
  return <PresetRateField rateKey={rateKey} slider={RATE_SLIDER} />;
}

export function ExtendedTermField({ rules }: { readonly rules: ExtensionRules }): ReactElement {
  const slider = useMemo(
    () => ({ min: rules.tenureYears, max: rules.maxTenureYears, step: rules.extensionYears }),
    [rules],
  );
  return (
    <NumberField
      name="tenureYears"
      label="Term"
      hint={`Extend ${rules.extensionYears} years at a time`}
      unit="years"
      slider={slider}
    />
  );
}
