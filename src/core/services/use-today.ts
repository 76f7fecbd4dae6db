import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getLocalDate, type IsoDate } from "@/domain/calendar/dates";

import type { Unsubscribe } from "./services";
import { useServices } from "./services-context";

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Reads the clock again on return to the foreground, since a phone keeps the app in memory for days. */
export function useToday(): IsoDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(clock.getNow()));
}
