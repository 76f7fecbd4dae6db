import type { PresetRate } from "@/domain/rates/preset-rate";

import { formatDate } from "./dates";
import { preventLineBreaks } from "./line-breaks";
import { formatPercent } from "./numbers";

const SOURCE_LABELS: Record<PresetRate["source"], string> = {
  NOTIFIED: "Official",
  ASSUMPTION: "Assumed",
  USER: "Your rate:",
};

/** "Official 7.1% as of 1 Oct 2026, may have changed" */
export function describePresetRate({ rate, source, asOf, mayHaveChanged }: PresetRate): string {
  const unbreakableDate = preventLineBreaks(formatDate(asOf));
  const description = `${SOURCE_LABELS[source]} ${formatPercent(rate)} as of ${unbreakableDate}`;
  return mayHaveChanged ? `${description}, may have changed` : description;
}
