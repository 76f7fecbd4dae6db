import { createFont, createTamagui, createTokens } from "@tamagui/core";

import { darkColors, lightColors } from "./colors";
import { FONT_FAMILY, FONT_SIZE, LINE_HEIGHT, RADIUS, SPACE } from "./metrics";

const typeScale = { size: FONT_SIZE, lineHeight: LINE_HEIGHT };

export const tamaguiConfig = createTamagui({
  tokens: createTokens({ space: SPACE, size: SPACE, radius: RADIUS, zIndex: { 0: 0, true: 0 } }),
  themes: { light: lightColors, dark: darkColors },
  fonts: {
    regular: createFont({ family: FONT_FAMILY.regular, ...typeScale }),
    medium: createFont({ family: FONT_FAMILY.medium, ...typeScale }),
    semibold: createFont({ family: FONT_FAMILY.semibold, ...typeScale }),
    bold: createFont({ family: FONT_FAMILY.bold, ...typeScale }),
  },
  settings: {
    defaultFont: "regular",
    defaultPosition: "relative",
    disableSSR: true,
    styleCompat: "react-native",
  },
});

declare module "@tamagui/core" {
  interface TamaguiCustomConfig {
    tokens: typeof tamaguiConfig.tokens;
    themes: typeof tamaguiConfig.themes;
    fonts: typeof tamaguiConfig.fonts;
    media: typeof tamaguiConfig.media;
    shorthands: typeof tamaguiConfig.shorthands;
  }
}
