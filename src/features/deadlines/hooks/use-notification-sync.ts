import { useEffect } from "react";
import { AppState } from "react-native";

import { subscribeToReminderSources } from "@/core/reminders/reminder-sources";
import { syncNotifications } from "@/core/reminders/sync-notifications";
import { useServices } from "@/core/services/services-context";

/** Syncs at start, on return to the foreground, and when reminders or accounts change. */
export function useNotificationSync(): void {
  const services = useServices();

  useEffect(() => {
    void syncNotifications(services, "rescheduleAll");
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        void syncNotifications(services, "rescheduleAll");
      }
    });
    return () => subscription.remove();
  }, [services]);

  useEffect(() => subscribeToReminderSources(() => void syncNotifications(services)), [services]);
}
