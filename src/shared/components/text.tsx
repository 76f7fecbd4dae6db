import { styled, Text as TamaguiText } from "@tamagui/core";

export const Text = styled(TamaguiText, {
  color: "$text",
  fontFamily: "$regular",
  fontSize: "$body",
  lineHeight: "$body",
  textAlign: "left",

  variants: {
    variant: {
      title: { fontFamily: "$bold", fontSize: "$title", lineHeight: "$title", letterSpacing: -0.5 },
      figure: { fontFamily: "$bold", fontSize: "$figure", lineHeight: "$figure" },
      subtitle: { fontFamily: "$semibold", fontSize: "$subtitle", lineHeight: "$subtitle" },
      heading: { fontFamily: "$semibold", fontSize: "$heading", lineHeight: "$heading" },
      small: { fontSize: "$small", lineHeight: "$small" },
      caption: { fontSize: "$caption", lineHeight: "$caption" },
      tab: { fontSize: "$tab", lineHeight: "$tab" },
    },
    weight: {
      regular: { fontFamily: "$regular" },
      medium: { fontFamily: "$medium" },
      semibold: { fontFamily: "$semibold" },
      bold: { fontFamily: "$bold" },
    },
  } as const,
});

/** The `style` of text in a column of amounts. */
export const TABULAR_FIGURES = { fontVariant: ["tabular-nums" as const] };

/** Emphasis inside a `Text`. It inherits the size and colour. */
export const Strong = styled(TamaguiText, { fontFamily: "$semibold" });
