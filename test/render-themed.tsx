import { TamaguiProvider } from "@tamagui/core";
import { renderAsync, userEvent } from "@testing-library/react-native";

import { tamaguiConfig } from "@/shared/theme/tamagui-config";

/** Renders one shared component without the app around it, and returns a `userEvent` instance. */
export async function renderThemed(element) {
  jest.useFakeTimers();
  await renderAsync(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      {element}
    </TamaguiProvider>,
  );
  return userEvent.setup();
}
