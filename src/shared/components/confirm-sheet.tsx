import type { ReactElement } from "react";

import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isBusy?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={cancelLabel} variant="secondary" fillsRow onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant="danger"
            isBusy={isBusy}
            fillsRow
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text color="$textMuted">{message}</Text>
    </Sheet>
  );
}
