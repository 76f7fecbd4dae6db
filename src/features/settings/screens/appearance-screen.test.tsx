import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { renderApp, restartApp } from "@test/render-app";
import { openTab, pressButton, selectOption } from "@test/user-actions";

async function renderAppearance() {
  const user = await renderApp();
  await openTab(user, "More");
  await pressButton(user, /^Appearance/);
  return user;
}

it("selects the pressed option", async () => {
  const user = await renderAppearance();

  await selectOption(user, "Light");

  expect(screen.getByRole("radio", { name: "Light" })).toBeChecked();
});

it("keeps the selection after a restart", async () => {
  await selectOption(await renderAppearance(), "Dark");

  await openTab(await restartApp(), "More");

  expect(screen.getByText("Always dark")).toBeOnTheScreen();
});

it("keeps System and shows a toast when the write fails", async () => {
  const user = await renderAppearance();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

  await selectOption(user, "Dark");

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "System" })).toBeChecked();
});
