import { roundToPaisa } from "@/domain/money/rounding";

export type MergeMode = "REPLACE" | "ADD";

/** One field of the tax input that saved accounts can fill. */
export interface AccountFieldAmounts {
  /** What the field holds. */
  readonly current: number;
  /** What the accounts added up to when they were last applied. */
  readonly applied: number;
  /** What the accounts add up to now. */
  readonly offered: number;
}

/** The part of `current` that did not come from accounts. Below `applied`, all of it was retyped. */
export function getTypedAmount({ current, applied }: AccountFieldAmounts): number {
  return current < applied ? current : roundToPaisa(current - applied);
}

/** A field above its applied amount shows that the user chose to add, so an update adds again. */
export function getDefaultMergeMode({ current, applied }: AccountFieldAmounts): MergeMode {
  return applied > 0 && current > applied ? "ADD" : "REPLACE";
}

/** `offered` always replaces `applied`. The typed amount stays under `ADD`, or when `offered` is 0. */
export function mergeAccountAmount(amounts: AccountFieldAmounts, mode: MergeMode): number {
  const keepsTypedAmount = mode === "ADD" || amounts.offered === 0;
  return amounts.offered + (keepsTypedAmount ? getTypedAmount(amounts) : 0);
}
