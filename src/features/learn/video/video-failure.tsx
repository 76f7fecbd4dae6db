import { openURL } from "expo-linking";
import type { ReactElement } from "react";

import type { CalculatorType } from "@/domain/calculator-type";
import { Button } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { LinkButton } from "@/shared/components/link-button";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { showErrorToast } from "@/shared/components/toast-store";

import { buildYouTubeSearchUrl } from "./videos";

const FAILURES = {
  timedOut: {
    icon: "timer-sand",
    title: "This is taking too long",
    message: "Your connection may be slow.",
  },
  failed: {
    icon: "video-off-outline",
    title: "Couldn’t load the video",
    message: "Your connection may have dropped, or the video may have been removed.",
  },
} as const;

interface VideoFailureProps {
  readonly type: CalculatorType;
  readonly cause: keyof typeof FAILURES;
  readonly onRetry: () => void;
}

function openYouTubeSearch(type: CalculatorType): void {
  openURL(buildYouTubeSearchUrl(type)).catch(() =>
    showErrorToast("Couldn’t open YouTube on this phone."),
  );
}

export function VideoFailure({ type, cause, onRetry }: VideoFailureProps): ReactElement {
  const { icon, title, message } = FAILURES[cause];
  return (
    <Card>
      <IconTile icon={icon} tone="warning" />
      <Column gap="$half">
        <Text variant="heading" role="alert">
          {title}
        </Text>
        <Text variant="small" color="$textMuted">
          {message}
        </Text>
      </Column>
      <Row flexWrap="wrap" gap="$4">
        <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
        <LinkButton
          label="Find it on YouTube"
          trailingIcon="open-in-new"
          onPress={() => openYouTubeSearch(type)}
        />
      </Row>
    </Card>
  );
}
