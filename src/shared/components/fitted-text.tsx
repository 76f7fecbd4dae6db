import type { ReactElement } from "react";

import type { ColorName } from "@/shared/theme/colors";
import { FONT_SIZE, LINE_HEIGHT } from "@/shared/theme/metrics";
import { estimateLongestWordWidth } from "@/shared/theme/text-width";
import { useLayout } from "@/shared/theme/use-layout";

import { Text } from "./text";

interface FittedTextProps {
  readonly size: keyof typeof FONT_SIZE;
  readonly maxWidth: number;
  readonly weight?: "semibold" | "bold";
  readonly color?: ColorName;
  readonly children: string;
}

/** Follows the system text size, but shrinks so that an amount never breaks across lines. */
export function FittedText({
  size,
  maxWidth,
  weight = "bold",
  color = "text",
  children,
}: FittedTextProps): ReactElement {
  const { fontScale } = useLayout();
  const scale = Math.min(fontScale, maxWidth / estimateLongestWordWidth(children, FONT_SIZE[size]));
  return (
    <Text
      weight={weight}
      color={`$${color}`}
      fontSize={Math.floor(FONT_SIZE[size] * scale)}
      lineHeight={Math.ceil(LINE_HEIGHT[size] * scale)}
      allowFontScaling={false}
    >
      {children}
    </Text>
  );
}
