import type { ColorName } from "./colors";

export type Tone = "primary" | "success" | "warning" | "danger" | "accent" | "neutral";

export const TONES: Record<
  Tone,
  { readonly foreground: ColorName; readonly background: ColorName }
> = {
  primary: { foreground: "primary", background: "primarySubtle" },
  success: { foreground: "success", background: "successSubtle" },
  warning: { foreground: "warning", background: "warningSubtle" },
  danger: { foreground: "danger", background: "dangerSubtle" },
  accent: { foreground: "accent", background: "accentSubtle" },
  neutral: { foreground: "textMuted", background: "field" },
};
