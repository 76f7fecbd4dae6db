import { formatAmountText } from "@/shared/format/numbers";
import { nullableAmountSchema } from "@/shared/forms/field-schemas";

/** The amount in a field that is being edited: `null` while `text` is blank or invalid. */
export function readAmount(text: string): number | null {
  return nullableAmountSchema.safeParse(text).data ?? null;
}

export function sumAmountTexts(texts: readonly string[]): number {
  return texts.reduce((sum, text) => sum + (readAmount(text) ?? 0), 0);
}

/** The text of a field in which blank means 0. */
export function formatOptionalAmount(amount: number): string {
  return amount === 0 ? "" : formatAmountText(amount);
}
