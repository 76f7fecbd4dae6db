import type { ReactElement } from "react";
import { z } from "zod";

import { useToday } from "@/core/services/use-today";
import { attemptWrite } from "@/core/stores/attempt-write";
import { saveRateEdit, usePresetRates } from "@/core/stores/rate-store";
import { resolvePresetRate } from "@/domain/rates/preset-rate";
import type { RateKey } from "@/domain/rates/scheme-rate";
import { useExclusiveAction } from "@/shared/components/use-exclusive-action";
import { formatPercent } from "@/shared/format/numbers";
import { describePresetRate } from "@/shared/format/preset-rate";
import { createRateSchema } from "@/shared/forms/field-schemas";
import { FormSheet } from "@/shared/forms/form-sheet";
import { NumberField } from "@/shared/forms/number-field";

import { attemptRateReset } from "../attempt-rate-reset";
import { RATE_CATALOGUE } from "../rate-catalogue";

const rateFormSchema = z.object({ rate: createRateSchema() });

interface RateEditSheetProps {
  readonly rateKey: RateKey;
  readonly onClose: () => void;
}

export function RateEditSheet({ rateKey, onClose }: RateEditSheetProps): ReactElement {
  const today = useToday();
  const getPresetRate = usePresetRates();
  const presetRate = getPresetRate(rateKey);
  const bundledRate = resolvePresetRate(rateKey, [], today);

  async function saveRate({ rate }: z.output<typeof rateFormSchema>): Promise<void> {
    if (await attemptWrite(saveRateEdit({ scheme: rateKey, rate, asOf: today }))) {
      onClose();
    }
  }

  const reset = useExclusiveAction(async () => {
    if (await attemptRateReset([rateKey])) {
      onClose();
    }
  });
  const resetAction = {
    label: `Reset to ${formatPercent(bundledRate.rate)}`,
    onPress: reset.runAction,
  };

  return (
    <FormSheet
      title={RATE_CATALOGUE[rateKey].name}
      schema={rateFormSchema}
      defaultValues={{ rate: String(presetRate.rate) }}
      submitLabel="Save"
      secondaryAction={presetRate.source === "USER" ? resetAction : undefined}
      onSubmit={saveRate}
      onClose={onClose}
    >
      <NumberField
        name="rate"
        label="Yearly rate"
        hint={describePresetRate(bundledRate)}
        unit="percent"
        autoFocus
      />
    </FormSheet>
  );
}
