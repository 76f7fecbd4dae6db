import type {
  LocalNotification,
  NotificationPermission,
  Scheduler,
} from "@/core/services/services";
import { showToast } from "@/shared/components/toast-store";

import { getUrlSwitch } from "./url-switch";

const POLL_INTERVAL_MS = 1000;

/** Holds notifications in memory, and shows each as a toast if the page is open when it is due. */
export function createBrowserScheduler(): Scheduler {
  const pendingNotifications = new Map<string, LocalNotification>();
  const tapListeners = new Set<(notificationId: string) => void>();
  let permission: NotificationPermission =
    getUrlSwitch("notifications") === "denied" ? "denied" : "granted";

  setInterval(() => {
    for (const { id, title, triggerTime } of pendingNotifications.values()) {
      if (triggerTime.getTime() <= Date.now()) {
        pendingNotifications.delete(id);
        showToast(title, {
          action: {
            label: "Open",
            onPress: () => tapListeners.forEach((listener) => listener(id)),
          },
        });
      }
    }
  }, POLL_INTERVAL_MS);

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    openSettings: async () => {
      permission = "granted";
      // AppState reports this event as a return to the foreground.
      document.dispatchEvent(new Event("visibilitychange"));
    },
    listScheduledIds: async () => [...pendingNotifications.keys()],
    scheduleNotification: async (notification) =>
      void pendingNotifications.set(notification.id, notification),
    cancelNotification: async (id) => void pendingNotifications.delete(id),
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
