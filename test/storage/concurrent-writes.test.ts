import AsyncStorage from "@react-native-async-storage/async-storage";

import { readRecords } from "@/core/storage/read-records";
import { createAccount, deleteAccount, updateAccountFields } from "@/core/stores/account-writes";
import { loadStores } from "@/core/stores/load-stores";
import { deleteProfile } from "@/core/stores/profile-writes";

import { NSC_CALCULATION, storeNsc, storeSpouse } from "./saved-accounts";
import { interceptStorageCalls, listStoredAccountNames } from "./storage-faults";
import { getStoreState, NOW } from "./store-state";
import { storeProfile } from "../stored-data";

function createNsc(name, profileId = "me") {
  return createAccount(NSC_CALCULATION, { name, profileId, isPlan: false }, NOW);
}

async function settleWrites(writes) {
  const outcomes = Promise.allSettled(writes);
  await jest.runAllTimersAsync();
  await outcomes;
}

beforeEach(async () => {
  await storeProfile();
  await storeSpouse();
  await storeNsc("First", { id: "first", profileId: "spouse" });
  await storeNsc("Second", { id: "second", profileId: "spouse" });
  await loadStores(NOW);
});

describe("overlapping writes, where each storage call is faster than the previous one", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    interceptStorageCalls(async (runCall, callIndex) => {
      await new Promise((resolve) => setTimeout(resolve, 100 - 10 * callIndex));
      return runCall();
    });
  });

  it("applies every save and deletion", async () => {
    await settleWrites([
      createNsc("Third"),
      deleteAccount("first"),
      updateAccountFields("second", { name: "Renamed" }),
      createNsc("Fourth"),
    ]);

    expect(await listStoredAccountNames()).toEqual(["Fourth", "Renamed", "Third"]);
    expect(getStoreState().accounts.map(({ name }) => name)).toEqual([
      "Renamed",
      "Third",
      "Fourth",
    ]);
  });

  it("keeps both of two updates to one account", async () => {
    await settleWrites([
      updateAccountFields("first", { name: "Renamed" }),
      updateAccountFields("first", { isPlan: true }),
    ]);

    expect(getStoreState().accounts[0]).toMatchObject({ name: "Renamed", isPlan: true });
  });

  it("does not recreate an account that is updated during its deletion", async () => {
    await settleWrites([deleteAccount("first"), updateAccountFields("first", { isPlan: true })]);

    expect(await listStoredAccountNames()).toEqual(["Second"]);
  });

  it("stores no account under a profile that is being deleted", async () => {
    await settleWrites([deleteProfile("spouse"), createNsc("Third", "spouse")]);

    expect(await listStoredAccountNames()).toEqual([]);
  });

  it("keeps one profile when both are deleted", async () => {
    await settleWrites([deleteProfile("me"), deleteProfile("spouse")]);

    expect(getStoreState().profiles).toMatchObject([{ name: "Spouse" }]);
  });
});

it.each([0, 1, 2])(
  "keeps the profile when its deletion is interrupted after %i of 3 keys",
  async (removedKeyCount) => {
    AsyncStorage.multiRemove.mockImplementationOnce(async (keys) => {
      await AsyncStorage.multiRemove(keys.slice(0, removedKeyCount));
      throw new Error("Interrupted");
    });

    await expect(deleteProfile("spouse")).rejects.toThrow("Interrupted");

    const { records } = await readRecords();
    expect(records.profiles.map(({ name }) => name)).toEqual(["Me", "Spouse"]);
  },
);
