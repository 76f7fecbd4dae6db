import type { Settings } from "@/core/storage/record-schemas";

export type Appearance = Settings["appearance"];

export const APPEARANCES: Record<Appearance, { readonly label: string; readonly summary: string }> =
  {
    system: { label: "System", summary: "Light or dark, to match your phone" },
    light: { label: "Light", summary: "Always light" },
    dark: { label: "Dark", summary: "Always dark" },
  };
