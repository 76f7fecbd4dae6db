import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createTaskQueue } from "@/shared/task-queue";

import { buildBackupKey } from "./storage-keys";

/** Stored text by key. */
export type RawEntries = Map<string, string | null>;

let unreadableEntries: RawEntries = new Map();

/** Runs `write` after every earlier one has settled, so each sees the stores as the last left them. */
export const enqueueWrite = createTaskQueue();

/** From now on, no write or removal destroys the text of `entries`. */
export function protectUnreadableEntries(entries: RawEntries): void {
  unreadableEntries = new Map(entries);
}

/** One storage call. An unreadable value under `key` moves to a backup key in that call. */
export async function writeRecord(key: string, record: object): Promise<void> {
  const json = JSON.stringify(record);
  if (!unreadableEntries.has(key)) {
    return AsyncStorage.setItem(key, json);
  }
  const backup = { key, value: unreadableEntries.get(key) };
  await AsyncStorage.multiSet([
    [buildBackupKey(randomUUID()), JSON.stringify(backup)],
    [key, json],
  ]);
  unreadableEntries.delete(key);
}

/** One storage call, which removes `keys` in order. It skips those with an unreadable value. */
export function removeRecords(keys: readonly string[]): Promise<void> {
  return AsyncStorage.multiRemove(keys.filter((key) => !unreadableEntries.has(key)));
}
