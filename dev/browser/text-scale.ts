import { Dimensions } from "react-native";

import { FONT_SIZE, LINE_HEIGHT } from "@/shared/theme/metrics";

function declareScaledVariables(prefix: string, sizes: typeof FONT_SIZE, scale: number): string {
  return Object.entries(sizes)
    .filter(([token]) => token !== "tab")
    .map(([token, size]) => `${prefix}-${token}: ${size * scale}px !important;`)
    .join("");
}

/** Imitates the phone's text size setting, which a browser lacks. */
export function applyTextScale(scale: number): void {
  const setFontScale = (): void => {
    Dimensions.get("window").fontScale = scale;
  };
  setFontScale();
  Dimensions.addEventListener("change", setFontScale);

  const style = document.createElement("style");
  style.textContent = `
    [class*="font_"] {
      ${declareScaledVariables("--f-size", FONT_SIZE, scale)}
      ${declareScaledVariables("--f-lineHeight", LINE_HEIGHT, scale)}
    }
    input { font-size: ${FONT_SIZE.body * scale}px !important; }`;
  document.head.append(style);
}
