import { create } from "zustand";

import type { Settings } from "@/core/storage/record-schemas";
import { buildKey } from "@/core/storage/storage-keys";
import { enqueueWrite, writeRecord } from "@/core/storage/write-records";

export const useSettingsStore = create<Settings>(() => ({
  activeProfileId: null,
  appearance: "system",
  hasSalaryReminder: false,
}));

export function saveSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): Promise<void> {
  return enqueueWrite(async () => {
    const record = { [name]: value };
    await writeRecord(buildKey("setting", name), record);
    useSettingsStore.setState(record);
  });
}
