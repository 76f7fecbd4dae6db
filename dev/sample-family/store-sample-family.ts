import { randomUUID } from "expo-crypto";

import { readRecords } from "@/core/storage/read-records";
import { buildKey } from "@/core/storage/storage-keys";
import { writeRecord } from "@/core/storage/write-records";
import type { Account } from "@/domain/accounts/account";
import type { Profile } from "@/domain/accounts/profile";
import { summarizeAccount } from "@/domain/accounts/summarize-account";
import { getLocalDate } from "@/domain/calendar/dates";

import { DAUGHTER } from "./daughter";
import { FATHER } from "./father";
import { ME } from "./me";
import type { SampleMember } from "./sample-member";
import { SPOUSE } from "./spouse";

const MEMBERS = [ME, SPOUSE, FATHER, DAUGHTER];
const MILLISECONDS_PER_WEEK = 604_800_000;

/** Profiles are listed by `createdAt`, so `index` keeps the order of `MEMBERS`. */
function buildProfile({ name, ageBand }: SampleMember, index: number, now: Date): Profile {
  const createdAt = new Date(now.getTime() - MEMBERS.length + index).toISOString();
  return { id: randomUUID(), name, ageBand, createdAt };
}

function buildAccounts(member: SampleMember, profileId: string, now: Date): Account[] {
  return member.listAccounts(getLocalDate(now)).map((account, index) => {
    const updatedAt = new Date(now.getTime() - index * MILLISECONDS_PER_WEEK).toISOString();
    return {
      isPlan: false,
      ...account,
      id: randomUUID(),
      profileId,
      hasMaturityReminder: false,
      lastResult: { ...summarizeAccount(account), computedAt: updatedAt },
      createdAt: updatedAt,
      updatedAt,
    };
  });
}

/** Writes nothing if any account is stored. A stored profile with a member's name is reused. */
export async function storeSampleFamily(now: Date): Promise<void> {
  const stored = await readRecords();
  if (stored.isNewerFormat || stored.unreadableCount > 0 || stored.records.accounts.length > 0) {
    return;
  }
  for (const [index, member] of MEMBERS.entries()) {
    const profile =
      stored.records.profiles.find(({ name }) => name === member.name) ??
      buildProfile(member, index, now);
    await writeRecord(buildKey("profile", profile.id), profile);
    for (const account of buildAccounts(member, profile.id, now)) {
      await writeRecord(buildKey("account", account.id), account);
    }
  }
}
