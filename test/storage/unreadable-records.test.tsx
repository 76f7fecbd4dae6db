import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { readRecords } from "@/core/storage/read-records";
import { loadStores } from "@/core/stores/load-stores";
import { deleteProfile, updateProfile } from "@/core/stores/profile-writes";
import { resetRates } from "@/core/stores/rate-store";
import { saveSetting } from "@/core/stores/settings-store";

import {
  NSC_CALCULATION,
  queryAccountRow,
  renderSaved,
  storeNsc,
  storeSpouse,
  switchProfile,
} from "./saved-accounts";
import { dumpStorage } from "./storage-faults";
import { getStoreState, NOW } from "./store-state";
import { buildAccount } from "../builders";
import { storeProfile } from "../stored-data";
import { pressButton } from "../user-actions";

const CORRUPT_ACCOUNT_KEY = "lakhwise:v1:account:corrupt";
const TRUNCATED_JSON = '{"name":"Fl';

function serializeAccount(overrides) {
  return JSON.stringify(buildAccount(NSC_CALCULATION, { id: "corrupt", ...overrides }));
}

it.each([
  ["truncated JSON", TRUNCATED_JSON],
  ["an empty value", ""],
  ["null", "null"],
  ["an unknown type", serializeAccount({ type: "GOLD" })],
  ["an incomplete input", serializeAccount({ input: { principal: 1000 } })],
  ["an id that differs from its key", serializeAccount({ id: "other" })],
])("skips and counts a record with %s", async (_description, json) => {
  await AsyncStorage.setItem(CORRUPT_ACCOUNT_KEY, json);
  await storeNsc("Certificate");

  expect(await readRecords()).toMatchObject({
    records: { accounts: [{ name: "Certificate" }] },
    unreadableCount: 1,
  });
});

it("lists the readable accounts below a notice", async () => {
  await AsyncStorage.setItem(CORRUPT_ACCOUNT_KEY, TRUNCATED_JSON);
  await storeNsc("Certificate");

  await renderSaved();

  expect(screen.getByText("1 saved item couldn’t be read")).toBeOnTheScreen();
  expect(queryAccountRow("Certificate")).toBeOnTheScreen();
});

it("hides the notice on Dismiss", async () => {
  await AsyncStorage.setItem(CORRUPT_ACCOUNT_KEY, TRUNCATED_JSON);
  const user = await renderSaved();

  await pressButton(user, "Dismiss");

  expect(screen.queryByText("1 saved item couldn’t be read")).toBeNull();
});

it("keeps an unreadable account when its profile is deleted", async () => {
  const json = serializeAccount({ type: "GOLD", profileId: "spouse" });
  await AsyncStorage.setItem(CORRUPT_ACCOUNT_KEY, json);
  await storeProfile();
  await storeSpouse();
  await loadStores(NOW);

  await deleteProfile("spouse");

  expect(await AsyncStorage.getItem(CORRUPT_ACCOUNT_KEY)).toBe(json);
});

it("keeps an unreadable rate when that rate is reset", async () => {
  await AsyncStorage.setItem("lakhwise:v1:rate:PPF", TRUNCATED_JSON);
  await loadStores(NOW);

  await resetRates(["PPF"]);

  expect(await AsyncStorage.getItem("lakhwise:v1:rate:PPF")).toBe(TRUNCATED_JSON);
});

it("backs up an unreadable value once when writes need its key", async () => {
  await AsyncStorage.setItem("lakhwise:v1:setting:appearance", TRUNCATED_JSON);
  await loadStores(NOW);

  await saveSetting("appearance", "dark");
  await saveSetting("appearance", "light");

  const backups = Object.entries(await dumpStorage())
    .filter(([key]) => key.startsWith("lakhwise:unreadable:"))
    .map(([, json]) => JSON.parse(json));
  expect(backups).toEqual([{ key: "lakhwise:v1:setting:appearance", value: TRUNCATED_JSON }]);
});

describe("an unreadable profile", () => {
  beforeEach(async () => {
    await AsyncStorage.setItem("lakhwise:v1:profile:spouse", TRUNCATED_JSON);
    await storeNsc("Certificate", { profileId: "spouse" });
  });

  it("has its accounts listed under Recovered", async () => {
    const user = await renderSaved();

    await switchProfile(user, "Recovered");

    expect(queryAccountRow("Certificate")).toBeOnTheScreen();
  });

  it("causes no write at start", async () => {
    const initialStorage = await dumpStorage();

    await loadStores(NOW);

    expect(await dumpStorage()).toEqual(initialStorage);
  });

  it("keeps its accounts under the renamed recovery profile after a restart", async () => {
    await loadStores(NOW);
    await updateProfile("recovered", { name: "Spouse", ageBand: "<60" });

    await loadStores(NOW);

    expect(getStoreState()).toMatchObject({
      profiles: [{ id: "recovered", name: "Spouse" }],
      accounts: [{ name: "Certificate", profileId: "recovered" }],
    });
  });
});
