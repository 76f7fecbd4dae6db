import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  createAccount,
  deleteAccount,
  duplicateAccount,
  updateAccountCalculation,
  updateAccountFields,
} from "@/core/stores/account-writes";
import { loadStores } from "@/core/stores/load-stores";
import { createProfile, deleteProfile, updateProfile } from "@/core/stores/profile-writes";
import { resetRates, saveRateEdit } from "@/core/stores/rate-store";
import { saveReminder } from "@/core/stores/reminder-store";
import { saveSetting } from "@/core/stores/settings-store";

import { NSC_CALCULATION, storeNsc, storeSpouse } from "./saved-accounts";
import { dumpStorage, failStorageCall, interceptStorageCalls } from "./storage-faults";
import { getStoreState, NOW } from "./store-state";
import { storeProfile } from "../stored-data";

const EDITED_CALCULATION = { type: "NSC", input: { ...NSC_CALCULATION.input, annualRate: 8 } };
const REMINDER = {
  id: "return",
  fy: "2026-27",
  deadlineKey: "RETURN",
  date: "2027-07-31",
  enabled: true,
};

const WRITES = {
  createAccount: () =>
    createAccount(NSC_CALCULATION, { name: "New", profileId: "me", isPlan: false }, NOW),
  updateAccountCalculation: () => updateAccountCalculation("nsc", EDITED_CALCULATION, NOW),
  updateAccountFields: () => updateAccountFields("nsc", { name: "Renamed", profileId: "me" }),
  duplicateAccount: () => duplicateAccount("nsc", "Copy", NOW),
  deleteAccount: () => deleteAccount("nsc"),
  createProfile: () => createProfile({ name: "Father", ageBand: "60-79" }, NOW),
  updateProfile: () => updateProfile("me", { name: "Renamed", ageBand: "80+" }),
  deleteProfile: () => deleteProfile("spouse"),
  saveRateEdit: () => saveRateEdit({ scheme: "NSC", rate: 6.9, asOf: "2027-01-09" }),
  resetRates: () => resetRates(["PPF", "NSC"]),
  saveReminder: () => saveReminder(REMINDER),
  saveSetting: () => saveSetting("appearance", "dark"),
};

/** Runs `write` once to count its storage calls, then restores storage and the stores. */
async function countStorageCalls(write) {
  const initialEntries = Object.entries(await dumpStorage());
  const counter = interceptStorageCalls((runCall) => runCall());
  await write();
  const { callCount } = counter;
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(initialEntries);
  await loadStores(NOW);
  return callCount;
}

beforeEach(async () => {
  await storeProfile();
  await storeSpouse();
  await storeNsc("First", { id: "nsc", profileId: "spouse" });
  await storeNsc("Second", { profileId: "spouse" });
  await saveRateEdit({ scheme: "PPF", rate: 7.5, asOf: "2026-12-05" });
  await saveRateEdit({ scheme: "NSC", rate: 7.5, asOf: "2026-12-05" });
  await loadStores(NOW);
});

describe.each(Object.entries(WRITES))("%s", (_writeName, write) => {
  it("changes neither storage nor a store, whichever storage call fails", async () => {
    const callCount = await countStorageCalls(write);
    const initialStorage = await dumpStorage();
    const initialState = getStoreState();

    expect(callCount).toBeGreaterThan(0);
    for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
      failStorageCall(callIndex);
      await expect(write()).rejects.toThrow("Injected failure");
      expect(await dumpStorage()).toEqual(initialStorage);
      expect(getStoreState()).toEqual(initialState);
    }
  });

  it("succeeds on a retry after a failure", async () => {
    const initialState = getStoreState();
    failStorageCall();
    await expect(write()).rejects.toThrow("Injected failure");

    await write();

    expect(getStoreState()).not.toEqual(initialState);
  });

  it("leaves the stores equal to what the next start loads", async () => {
    await write();
    const writtenState = getStoreState();

    await loadStores(NOW);

    expect(getStoreState()).toEqual(writtenState);
  });
});
