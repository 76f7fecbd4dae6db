import { create } from "zustand";

import type { Profile } from "@/domain/accounts/profile";

import { useSettingsStore } from "./settings-store";

/** Oldest first. Never empty once the stores have loaded. */
export const useProfileStore = create<{ readonly profiles: readonly Profile[] }>(() => ({
  profiles: [],
}));

/** The profile with `profileId`, or the first profile if there is none. */
export function useProfile(profileId: string | null): Profile {
  return useProfileStore(
    ({ profiles }) => profiles.find(({ id }) => id === profileId) ?? profiles[0],
  );
}

export function useActiveProfile(): Profile {
  return useProfile(useSettingsStore((settings) => settings.activeProfileId));
}

export function getProfile(profileId: string): Profile {
  const profile = useProfileStore.getState().profiles.find(({ id }) => id === profileId);
  if (!profile) {
    throw new Error(`No profile with profileId="${profileId}"`);
  }
  return profile;
}
