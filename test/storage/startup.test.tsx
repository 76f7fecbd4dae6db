import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { storeSpouse } from "./saved-accounts";
import { dumpStorage, failStorageCall } from "./storage-faults";
import { renderApp, restartApp } from "../render-app";
import { pressButton } from "../user-actions";

it("creates the profile Me on the first launch only", async () => {
  await renderApp();

  await restartApp();

  const records = Object.values(await dumpStorage()).map((json) => JSON.parse(json));
  expect(records).toMatchObject([{ name: "Me", ageBand: "<60" }]);
});

it("offers a retry when the first launch cannot store Me", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  const user = await renderApp();

  await pressButton(user, "Try again");

  expect(screen.getByRole("button", { name: "Switch profile, Me" })).toBeOnTheScreen();
});

describe.each([
  ["getAllKeys", 0],
  ["multiGet", 1],
])("when %s fails at start", (_method, callIndex) => {
  beforeEach(async () => {
    await storeSpouse();
    failStorageCall(callIndex);
  });

  it("shows the retry screen and writes nothing", async () => {
    const initialStorage = await dumpStorage();

    await renderApp();

    expect(screen.getByText("Couldn’t open your data")).toBeOnTheScreen();
    expect(await dumpStorage()).toEqual(initialStorage);
  });

  it("loads the stored data on Try again", async () => {
    const user = await renderApp();

    await pressButton(user, "Try again");

    expect(screen.getByRole("button", { name: "Switch profile, Spouse" })).toBeOnTheScreen();
  });
});

it.each([2, 10])("asks for an update and leaves format version %i untouched", async (version) => {
  const key = `lakhwise:v${version}:profile:me`;
  await AsyncStorage.setItem(key, "{}");

  await renderApp();

  expect(screen.getByText("Update Lakhwise")).toBeOnTheScreen();
  expect(await dumpStorage()).toEqual({ [key]: "{}" });
});
