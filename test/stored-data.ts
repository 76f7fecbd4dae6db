import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildKey } from "@/core/storage/storage-keys";

import { buildAccount, buildProfile } from "./builders";

/** Writes a profile to storage before the app starts. Its id defaults to "me". */
export async function storeProfile(overrides) {
  const profile = buildProfile(overrides);
  await AsyncStorage.setItem(buildKey("profile", profile.id), JSON.stringify(profile));
  return profile;
}

/** Writes an account to storage before the app starts. It belongs to the profile "me" by default. */
export async function storeAccount(calculation, overrides) {
  const account = buildAccount(calculation, overrides);
  await AsyncStorage.setItem(buildKey("account", account.id), JSON.stringify(account));
  return account;
}
