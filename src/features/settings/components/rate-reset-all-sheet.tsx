import type { ReactElement } from "react";

import { RATE_KEYS } from "@/domain/rates/scheme-rate";
import { ConfirmSheet } from "@/shared/components/confirm-sheet";
import { showToast } from "@/shared/components/toast-store";
import { useExclusiveAction } from "@/shared/components/use-exclusive-action";

import { attemptRateReset } from "../attempt-rate-reset";

export function RateResetAllSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const reset = useExclusiveAction(async () => {
    if (await attemptRateReset(RATE_KEYS)) {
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
