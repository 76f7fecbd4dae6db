import { act, renderAsync, screen, userEvent } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";

import { useToastStore } from "@/shared/components/toast-store";
import { App } from "@/shell/app";

import { createFakeServices } from "./fakes/fake-services";
import { pressButton } from "./user-actions";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  useToastStore.setState({ toasts: [] });
  jest.spyOn(AppState, "addEventListener").mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Starts the whole app on what storage holds, and returns a `userEvent` instance. */
export async function renderApp(services = createFakeServices()) {
  await renderAsync(<App services={services} />);
  await advanceTimers(0);
  return userEvent.setup();
}

/** Starts the app and opens the form of the calculator `name` from Home. */
export async function renderCalculator(name, services) {
  const user = await renderApp(services);
  await pressButton(user, name);
  return user;
}

/** Simulates a killed process: pending timers never fire, and only storage persists. */
export async function restartApp(services) {
  await screen.unmountAsync();
  jest.clearAllTimers();
  useToastStore.setState({ toasts: [] });
  return renderApp(services);
}

export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `state` is "active" or "background". */
export async function setAppState(state) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}
