import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

import { accountSchema, type Account } from "@/domain/accounts/account";
import { profileSchema, type Profile } from "@/domain/accounts/profile";
import { schemeRateSchema, type SchemeRate } from "@/domain/rates/scheme-rate";

import { reminderSchema, settingsSchema, type Reminder, type Settings } from "./record-schemas";
import { buildKey, isCurrentFormatKey, isNewerFormatKey, type RecordKind } from "./storage-keys";

type StoredEntry = readonly [key: string, json: string | null];

export interface StoredRecords {
  readonly profiles: Profile[];
  readonly accounts: Account[];
  readonly reminders: Reminder[];
  readonly rates: SchemeRate[];
  readonly settings: Partial<Settings>[];
}

type ReadOutcome =
  | { readonly isNewerFormat: true }
  | {
      readonly isNewerFormat: false;
      readonly records: StoredRecords;
      readonly unreadableCount: number;
    };

function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? "");
  } catch {
    return undefined;
  }
}

function parseRecords<Value>(
  entries: readonly StoredEntry[],
  kind: RecordKind,
  schema: z.ZodType<Value>,
): Value[] {
  const keyPrefix = buildKey(kind, "");
  return entries
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, json]) => schema.safeParse(parseJson(json)).data)
    .filter((record) => record !== undefined);
}

/** Reads every record, skipping and counting those that do not parse. Rejects if storage does. */
export async function readRecords(): Promise<ReadOutcome> {
  const keys = await AsyncStorage.getAllKeys();
  if (keys.some(isNewerFormatKey)) {
    return { isNewerFormat: true };
  }
  const entries = await AsyncStorage.multiGet(keys.filter(isCurrentFormatKey));
  const records = {
    profiles: parseRecords(entries, "profile", profileSchema),
    accounts: parseRecords(entries, "account", accountSchema),
    reminders: parseRecords(entries, "reminder", reminderSchema),
    rates: parseRecords(entries, "rate", schemeRateSchema),
    settings: parseRecords(entries, "setting", settingsSchema.partial()),
  };
  const unreadableCount = entries.length - Object.values(records).flat().length;
  return { isNewerFormat: false, records, unreadableCount };
}
