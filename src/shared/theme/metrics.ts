/** A 4 pt grid: `$3` is 12. */
export const SPACE = { 0: 0, half: 2, 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32, true: 16 };

/** A name must differ from every colour name, because Tamagui resolves theme values first. */
export const RADIUS = { 0: 0, input: 10, card: 14, panel: 20, sheet: 24, pill: 999, true: 14 };

export const FONT_SIZE = {
  display: 34,
  title: 26,
  figure: 20,
  subtitle: 18,
  heading: 16,
  body: 15,
  small: 13,
  caption: 12,
  tab: 11,
  true: 15,
};

export const LINE_HEIGHT: typeof FONT_SIZE = {
  display: 40,
  title: 32,
  figure: 26,
  subtitle: 24,
  heading: 22,
  body: 21,
  small: 18,
  caption: 16,
  tab: 14,
  true: 21,
};

/** Android does not select a bundled face by `fontWeight`, so each weight is its own family. */
export const FONT_FAMILY = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const GUTTER = SPACE[4];
export const CARD_PADDING = SPACE[4];
export const BORDER_WIDTH = 1;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;
/** Tablets and unfolded phones centre the app at this width. */
export const MAX_APP_WIDTH = 600;
