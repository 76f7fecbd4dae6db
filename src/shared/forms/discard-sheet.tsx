import type { ReactElement } from "react";

import { ConfirmSheet } from "@/shared/components/confirm-sheet";

interface DiscardSheetProps {
  readonly onDiscard: () => void;
  readonly onKeep: () => void;
}

export function DiscardSheet({ onDiscard, onKeep }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
