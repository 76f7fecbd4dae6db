import { create } from "zustand";

import { readRecords, type StoredRecords } from "@/core/storage/read-records";

import { useAccountStore } from "./account-store";
import { useProfileStore } from "./profile-store";
import { createProfile } from "./profile-writes";
import { useRateStore } from "./rate-store";
import { useReminderStore } from "./reminder-store";
import { useSettingsStore } from "./settings-store";

const RECOVERY_PROFILE_ID = "recovered";

/** The number of stored records that were skipped at start because they did not parse. */
export const useUnreadableRecordStore = create(() => ({ unreadableCount: 0 }));

/** Lists accounts whose profile is unreadable under a recovery profile. Nothing is written. */
function recoverOrphanedAccounts(records: StoredRecords, now: Date): StoredRecords {
  const profileIds = new Set(records.profiles.map(({ id }) => id));
  if (records.accounts.every(({ profileId }) => profileIds.has(profileId))) {
    return records;
  }
  const recoveryProfile = {
    id: RECOVERY_PROFILE_ID,
    name: "Recovered",
    ageBand: "<60" as const,
    createdAt: now.toISOString(),
  };
  return {
    ...records,
    profiles: profileIds.has(RECOVERY_PROFILE_ID)
      ? records.profiles
      : [...records.profiles, recoveryProfile],
    accounts: records.accounts.map((account) =>
      profileIds.has(account.profileId) ? account : { ...account, profileId: RECOVERY_PROFILE_ID },
    ),
  };
}

/** Fills every store from storage, and creates "Me" on first launch. Rejects if storage does. */
export async function loadStores(now: Date): Promise<"loaded" | "newerFormat"> {
  const outcome = await readRecords();
  if (outcome.isNewerFormat) {
    return "newerFormat";
  }
  const { profiles, accounts, reminders, rates, settings } = recoverOrphanedAccounts(
    outcome.records,
    now,
  );
  useProfileStore.setState({
    profiles: profiles.sort(
      (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
    ),
  });
  useAccountStore.setState({ accounts, pendingDeletionIds: [] });
  useReminderStore.setState({ reminders });
  useRateStore.setState({ edits: rates });
  useSettingsStore.setState(Object.assign({}, useSettingsStore.getInitialState(), ...settings));
  useUnreadableRecordStore.setState({ unreadableCount: outcome.unreadableCount });

  if (profiles.length === 0) {
    await createProfile({ name: "Me", ageBand: "<60" }, now);
  }
  return "loaded";
}
