import type { ReactElement } from "react";

import { TONES, type Tone } from "@/shared/theme/tones";

import { Row } from "./stack";
import { Text } from "./text";

const HERO_TONE = { foreground: "onHeroAccent", background: "heroSubtle" } as const;

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone | "hero";
}

export function Badge({ label, tone = "primary" }: BadgeProps): ReactElement {
  const { foreground, background } = tone === "hero" ? HERO_TONE : TONES[tone];
  return (
    <Row
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical="$1"
      borderRadius="$panel"
      backgroundColor={`$${background}`}
    >
      <Text variant="caption" weight="semibold" color={`$${foreground}`} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}
