import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE, TAB_BAR_HEIGHT } from "./metrics";

interface TabBarInsets {
  /** From the bottom of the window to the floating tab bar. */
  readonly barBottom: number;
  /** From the bottom of the window to content that must clear the tab bar. */
  readonly contentBottom: number;
}

export function useTabBarInsets(): TabBarInsets {
  const barBottom = Math.max(useSafeAreaInsets().bottom + SPACE[1], SPACE[3]);
  return { barBottom, contentBottom: barBottom + TAB_BAR_HEIGHT + SPACE[3] };
}
