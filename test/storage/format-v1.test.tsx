import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { readRecords } from "@/core/storage/read-records";
import { settingsSchema } from "@/core/storage/record-schemas";
import { CALCULATOR_TYPES } from "@/domain/calculator-type";
import { formatHeadline } from "@/shared/catalogue/headline";

import snapshot from "./format-v1.json";
import { openAccount } from "./saved-accounts";
import { renderApp } from "../render-app";
import { openTab, pressButton } from "../user-actions";

function listSnapshotRecords(kind) {
  return Object.entries(snapshot)
    .filter(([key]) => key.startsWith(`lakhwise:v1:${kind}:`))
    .map(([, record]) => record);
}

function storeSnapshot(keys = Object.keys(snapshot)) {
  return AsyncStorage.multiSet(keys.map((key) => [key, JSON.stringify(snapshot[key])]));
}

it("reads every record of the snapshot with every field", async () => {
  await storeSnapshot();

  expect(await readRecords()).toEqual({
    isNewerFormat: false,
    unreadableCount: 0,
    records: {
      profiles: listSnapshotRecords("profile"),
      accounts: listSnapshotRecords("account"),
      reminders: listSnapshotRecords("reminder"),
      rates: listSnapshotRecords("rate"),
      settings: listSnapshotRecords("setting"),
    },
  });
});

it("has a record of every kind in the snapshot", async () => {
  await storeSnapshot();

  const { records } = await readRecords();

  expect(Object.keys(records).filter((kind) => records[kind].length === 0)).toEqual([]);
});

it("has an account of every type in the snapshot", () => {
  const snapshotTypes = listSnapshotRecords("account").map(({ type }) => type);

  expect(new Set(snapshotTypes)).toEqual(new Set(CALCULATOR_TYPES));
});

it("has every setting in the snapshot", () => {
  const snapshotNames = listSnapshotRecords("setting").flatMap(Object.keys);

  expect(new Set(snapshotNames)).toEqual(new Set(Object.keys(settingsSchema.shape)));
});

it.each(listSnapshotRecords("account"))(
  "opens the form and result of the $type account with its input unchanged",
  async ({ id, profileId, type, name, lastResult }) => {
    await storeSnapshot([`lakhwise:v1:profile:${profileId}`, `lakhwise:v1:account:${id}`]);
    const user = await renderApp();
    await openTab(user, "Saved");

    await openAccount(user, name);
    // The GST form shows its own result.
    if (type !== "GST") {
      await pressButton(user, "Calculate");
    }

    expect(screen.getAllByText(formatHeadline(lastResult).value)[0]).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Saved" })).toBeDisabled();
  },
);
