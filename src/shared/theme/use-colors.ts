import { useThemeName } from "@tamagui/core";

import { darkColors, lightColors, type ColorName } from "./colors";

/** Plain colour values, for components that do not read Tamagui tokens. */
export function useColors(): Record<ColorName, string> {
  return useThemeName() === "dark" ? darkColors : lightColors;
}
