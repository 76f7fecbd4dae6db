import type { ChoiceOption } from "@/shared/components/chip-group";

/** One option for each key of `labelByValue`, in key order. */
export function buildChoiceOptions(labelByValue: Record<string, string>): ChoiceOption<string>[] {
  return Object.entries(labelByValue).map(([value, label]) => ({ value, label }));
}
