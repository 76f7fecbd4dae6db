import type { PresetRate } from "@/domain/rates/preset-rate";
import { RATE_KEYS, type RateKey } from "@/domain/rates/scheme-rate";
import { formatDate } from "@/shared/format/dates";
import { formatCount } from "@/shared/format/numbers";

export function summarizeProfiles(profileCount: number, activeName: string): string {
  return profileCount === 1
    ? `${activeName} · add your family`
    : `${activeName} and ${formatCount(profileCount - 1, "other")}`;
}

export function summarizeRates(getPresetRate: (key: RateKey) => PresetRate): string {
  const editCount = RATE_KEYS.filter((key) => getPresetRate(key).source === "USER").length;
  if (editCount > 0) {
    return `${formatCount(editCount, "rate")} set by you`;
  }
  // The small savings rates are notified together, so PPF's date applies to all of them.
  const { asOf, mayHaveChanged } = getPresetRate("PPF");
  return `As of ${formatDate(asOf)}${mayHaveChanged ? ", may have changed" : ""}`;
}
