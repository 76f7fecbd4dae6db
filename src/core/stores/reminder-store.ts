import { create } from "zustand";

import type { Reminder } from "@/core/storage/record-schemas";
import { buildKey } from "@/core/storage/storage-keys";
import { enqueueWrite, writeRecord } from "@/core/storage/write-records";

export const useReminderStore = create<{ readonly reminders: readonly Reminder[] }>(() => ({
  reminders: [],
}));

export function saveReminder(reminder: Reminder): Promise<void> {
  return enqueueWrite(async () => {
    await writeRecord(buildKey("reminder", reminder.id), reminder);
    useReminderStore.setState(({ reminders }) => ({
      reminders: [...reminders.filter(({ id }) => id !== reminder.id), reminder],
    }));
  });
}
