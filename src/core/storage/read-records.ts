import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

import { accountSchema, type Account } from "@/domain/accounts/account";
import { profileSchema, type Profile } from "@/domain/accounts/profile";
import { schemeRateSchema, type SchemeRate } from "@/domain/rates/scheme-rate";

import { reminderSchema, settingsSchema, type Reminder, type Settings } from "./record-schemas";
import { buildKey, isCurrentFormatKey, isNewerFormatKey, type RecordKind } from "./storage-keys";
import { protectUnreadableEntries, type RawEntries } from "./write-records";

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

/**
 * Removes the readable records of `kind` from `entries` and returns them. A record whose id differs
 * from its key is unreadable, because an update or a deletion would miss it.
 */
function extractRecords<Value>(
  entries: RawEntries,
  kind: RecordKind,
  schema: z.ZodType<Value>,
  getId: (record: Value) => string,
): Value[] {
  const keyPrefix = buildKey(kind, "");
  const records: Value[] = [];
  for (const [key, json] of entries) {
    const record = key.startsWith(keyPrefix) ? schema.safeParse(parseJson(json)).data : undefined;
    if (record !== undefined && key === buildKey(kind, getId(record))) {
      records.push(record);
      entries.delete(key);
    }
  }
  return records;
}

/** Reads every record, and counts and protects those that do not parse. Rejects if storage does. */
export async function readRecords(): Promise<ReadOutcome> {
  const keys = await AsyncStorage.getAllKeys();
  if (keys.some(isNewerFormatKey)) {
    return { isNewerFormat: true };
  }
  const entries = new Map(await AsyncStorage.multiGet(keys.filter(isCurrentFormatKey)));
  const records = {
    profiles: extractRecords(entries, "profile", profileSchema, ({ id }) => id),
    accounts: extractRecords(entries, "account", accountSchema, ({ id }) => id),
    reminders: extractRecords(entries, "reminder", reminderSchema, ({ id }) => id),
    rates: extractRecords(entries, "rate", schemeRateSchema, ({ scheme }) => scheme),
    settings: extractRecords(entries, "setting", settingsSchema.partial(), (setting) =>
      Object.keys(setting).join(),
    ),
  };
  protectUnreadableEntries(entries);
  return { isNewerFormat: false, records, unreadableCount: entries.size };
}
