import { randomUUID } from "expo-crypto";

import { buildKey } from "@/core/storage/storage-keys";
import { enqueueWrite, removeRecords, writeRecord } from "@/core/storage/write-records";
import type { Profile } from "@/domain/accounts/profile";
import { MAX_PROFILE_COUNT } from "@/domain/limits";

import { useAccountStore } from "./account-store";
import { RefusedWriteError } from "./attempt-write";
import { getProfile, useProfileStore } from "./profile-store";

export type ProfileFields = Pick<Profile, "name" | "ageBand">;

export function createProfile(fields: ProfileFields, now: Date): Promise<Profile> {
  return enqueueWrite(async () => {
    const { profiles } = useProfileStore.getState();
    if (profiles.length >= MAX_PROFILE_COUNT) {
      throw new RefusedWriteError(
        `You can keep up to ${MAX_PROFILE_COUNT} profiles. Delete one to add another.`,
      );
    }
    const profile = { ...fields, id: randomUUID(), createdAt: now.toISOString() };
    await writeRecord(buildKey("profile", profile.id), profile);
    useProfileStore.setState({ profiles: [...profiles, profile] });
    return profile;
  });
}

export function updateProfile(profileId: string, fields: ProfileFields): Promise<void> {
  return enqueueWrite(async () => {
    const updatedProfile = { ...getProfile(profileId), ...fields };
    await writeRecord(buildKey("profile", profileId), updatedProfile);
    useProfileStore.setState(({ profiles }) => ({
      profiles: profiles.map((profile) => (profile.id === profileId ? updatedProfile : profile)),
    }));
  });
}

/** The profile's key is removed last, so an interruption leaves no account without a profile. */
export function deleteProfile(profileId: string): Promise<void> {
  return enqueueWrite(async () => {
    const remainingProfiles = useProfileStore
      .getState()
      .profiles.filter(({ id }) => id !== profileId);
    if (remainingProfiles.length === 0) {
      throw new RefusedWriteError("The last profile can’t be deleted.");
    }
    const { accounts } = useAccountStore.getState();
    const accountKeys = accounts
      .filter((account) => account.profileId === profileId)
      .map(({ id }) => buildKey("account", id));
    await removeRecords([...accountKeys, buildKey("profile", profileId)]);
    useAccountStore.setState({
      accounts: accounts.filter((account) => account.profileId !== profileId),
    });
    useProfileStore.setState({ profiles: remainingProfiles });
  });
}
