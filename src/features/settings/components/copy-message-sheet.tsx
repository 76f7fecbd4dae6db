import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";

import type { MailDraft } from "@/core/services/services";
import { Button } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { Sheet } from "@/shared/components/sheet";
import { Column, Divider } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { showErrorToast, showToast } from "@/shared/components/toast-store";
import type { Figure } from "@/shared/format/figure";
import { useLayout } from "@/shared/theme/use-layout";

// On a phone, Tamagui discards `userSelect` as a prop and passes it through in `style`.
const SELECTABLE_TEXT = { userSelect: "text" } as const;

interface CopyMessageSheetProps {
  readonly address: string;
  readonly draft: MailDraft;
  readonly onClose: () => void;
}

async function copyText(text: string, confirmation: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) {
    showToast(confirmation);
  } else {
    showErrorToast("Couldn’t copy. Press and hold the text to select it.");
  }
}

function MailField({ label, value }: Figure): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Column gap="$half">
      <Text variant="caption" color="$textMuted">
        {label}
      </Text>
      <Text variant={isLargeText ? "small" : undefined} style={SELECTABLE_TEXT}>
        {value}
      </Text>
    </Column>
  );
}

export function CopyMessageSheet({ address, draft, onClose }: CopyMessageSheetProps): ReactElement {
  const message = `To: ${address}\nSubject: ${draft.subject}\n\n${draft.body}`;
  return (
    <Sheet
      title="No mail app found"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Copy address"
            variant="secondary"
            fillsRow
            onPress={() => void copyText(address, "Address copied")}
          />
          <Button
            label="Copy message"
            fillsRow
            onPress={() => void copyText(message, "Message copied")}
          />
        </>
      }
    >
      <Text color="$textMuted">Copy this and send it from wherever you read your mail.</Text>
      <Card>
        <MailField label="To" value={address} />
        <Divider />
        <MailField label="Subject" value={draft.subject} />
        <Divider />
        <MailField label="Message" value={draft.body} />
      </Card>
    </Sheet>
  );
}
