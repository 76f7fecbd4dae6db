import type { Scheduler } from "@/core/services/services";
import { attemptWrite } from "@/core/stores/attempt-write";
import { showErrorToast } from "@/shared/components/toast-store";

import { ensurePermission, syncNotifications, type ReminderServices } from "./sync-notifications";

/** Stores one reminder's toggle, and rejects if storage does. */
export type SaveToggle = (isEnabled: boolean) => Promise<void>;

async function attemptPermissionRequest(scheduler: Scheduler): Promise<boolean> {
  const isGranted = await ensurePermission(scheduler).catch(() => false);
  if (!isGranted) {
    showErrorToast("Reminders need permission to send notifications.");
  }
  return isGranted;
}

/** Stores the toggle and syncs. A failure shows a toast and restores the previous value. */
export async function setReminderEnabled(
  services: ReminderServices,
  isEnabled: boolean,
  saveToggle: SaveToggle,
): Promise<void> {
  if (isEnabled && !(await attemptPermissionRequest(services.scheduler))) {
    return;
  }
  if (!(await attemptWrite(saveToggle(isEnabled)))) {
    return;
  }
  if (await syncNotifications(services)) {
    return;
  }
  const failureMessage = `Couldn’t turn ${isEnabled ? "on" : "off"} the reminder. Try again.`;
  showErrorToast(failureMessage);
  await attemptWrite(saveToggle(!isEnabled), failureMessage);
  await syncNotifications(services);
}

/** For reminders that are enabled without a permission, as after a restore to a new phone. */
export async function allowNotifications(services: ReminderServices): Promise<void> {
  if (await attemptPermissionRequest(services.scheduler)) {
    await syncNotifications(services, "rescheduleAll");
  }
}

export function openNotificationSettings(scheduler: Scheduler): Promise<void> {
  return scheduler
    .openSettings()
    .catch(() => showErrorToast("Couldn’t open Settings. Open it from your home screen."));
}
