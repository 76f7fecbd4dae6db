import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";

import { renderApp } from "@test/render-app";

beforeEach(() => hideAsync.mockClear());

it("keeps the splash screen while the fonts load", async () => {
  useFonts.mockReturnValue([false, null]);

  await renderApp();

  expect(hideAsync).not.toHaveBeenCalled();
});

it("hides the splash screen once the fonts and stores have loaded", async () => {
  useFonts.mockReturnValue([true, null]);

  await renderApp();

  expect(hideAsync).toHaveBeenCalledTimes(1);
});
