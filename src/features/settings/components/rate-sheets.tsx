import type { ReactElement } from "react";
import { z } from "zod";

import { useToday } from "@/core/services/use-today";
import { attemptWrite } from "@/core/stores/attempt-write";
import { resetRates, saveRateEdit, usePresetRates } from "@/core/stores/rate-store";
import { resolvePresetRate } from "@/domain/rates/preset-rate";
import { RATE_KEYS, type RateKey } from "@/domain/rates/scheme-rate";
import { ConfirmSheet } from "@/shared/components/confirm-sheet";
import { showToast } from "@/shared/components/toast-store";
import { useExclusiveAction } from "@/shared/components/use-exclusive-action";
import { formatPercent } from "@/shared/format/numbers";
import { describePresetRate } from "@/shared/format/preset-rate";
import { createRateSchema } from "@/shared/forms/field-schemas";
import { FormSheet } from "@/shared/forms/form-sheet";
import { NumberField } from "@/shared/forms/number-field";

import { RATE_CATALOGUE } from "../rate-catalogue";

const RESET_FAILURE_MESSAGE = "Couldn’t reset. Nothing was changed. Try again.";

const rateFormSchema = z.object({ rate: createRateSchema() });

interface RateSheetProps {
  readonly onClose: () => void;
}

export function RateEditSheet({
  rateKey,
  onClose,
}: RateSheetProps & { readonly rateKey: RateKey }): ReactElement {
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
    if (await attemptWrite(resetRates([rateKey]), RESET_FAILURE_MESSAGE)) {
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

export function RateResetAllSheet({ onClose }: RateSheetProps): ReactElement {
  const reset = useExclusiveAction(async () => {
    if (await attemptWrite(resetRates(RATE_KEYS), RESET_FAILURE_MESSAGE)) {
      onClose();
      showToast("All rates reset");
    }
  });
  return (
    <ConfirmSheet
      title="Reset all rates?"
      message="Every rate you changed goes back to the one that came with the app. Saved accounts keep their own rates."
      confirmLabel="Reset"
      isBusy={reset.isRunning}
      onConfirm={reset.runAction}
      onCancel={onClose}
    />
  );
}
