import { useWindowDimensions } from "react-native";

import { BORDER_WIDTH, CARD_PADDING, GUTTER, MAX_APP_WIDTH } from "./metrics";

const LARGE_TEXT_SCALE = 1.4;
const MAX_ICON_SCALE = 1.5;

interface Layout {
  /** The width between the screen's gutters. */
  readonly contentWidth: number;
  /** The width inside a full-width card. */
  readonly cardContentWidth: number;
  readonly fontScale: number;
  /** The size factor of an icon that is inline with text. */
  readonly iconScale: number;
  /** Side-by-side text no longer fits, so rows stack. */
  readonly isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_APP_WIDTH) - 2 * GUTTER;
  return {
    contentWidth,
    cardContentWidth: contentWidth - 2 * (CARD_PADDING + BORDER_WIDTH),
    fontScale,
    iconScale: Math.min(fontScale, MAX_ICON_SCALE),
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
  };
}
