import { create } from "zustand";

import { useToday } from "@/core/services/use-today";
import { buildKey } from "@/core/storage/storage-keys";
import { enqueueWrite, removeRecords, writeRecord } from "@/core/storage/write-records";
import { resolvePresetRate, type PresetRate } from "@/domain/rates/preset-rate";
import type { RateKey, SchemeRate } from "@/domain/rates/scheme-rate";

export const useRateStore = create<{ readonly edits: readonly SchemeRate[] }>(() => ({
  edits: [],
}));

/** Returns a lookup of today's preset rates, with the user's edits applied. */
export function usePresetRates(): (key: RateKey) => PresetRate {
  const { edits } = useRateStore();
  const today = useToday();
  return (key) => resolvePresetRate(key, edits, today);
}

export function saveRateEdit(edit: SchemeRate): Promise<void> {
  return enqueueWrite(async () => {
    await writeRecord(buildKey("rate", edit.scheme), edit);
    useRateStore.setState(({ edits }) => ({
      edits: [...edits.filter(({ scheme }) => scheme !== edit.scheme), edit],
    }));
  });
}

export function resetRates(keys: readonly RateKey[]): Promise<void> {
  return enqueueWrite(async () => {
    await removeRecords(keys.map((key) => buildKey("rate", key)));
    useRateStore.setState(({ edits }) => ({
      edits: edits.filter(({ scheme }) => !keys.includes(scheme)),
    }));
  });
}
