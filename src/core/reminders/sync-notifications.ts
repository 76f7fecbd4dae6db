import { create } from "zustand";

import type { NotificationPermission, Scheduler, Services } from "@/core/services/services";
import { getLocalDate } from "@/domain/calendar/dates";
import { createTaskQueue } from "@/shared/task-queue";

import { planNotifications } from "./plan-notifications";
import { getReminderSources } from "./reminder-sources";

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 60;

export type ReminderServices = Pick<Services, "scheduler" | "clock">;

/**
 * `rescheduleAll` also replaces notifications that the scheduler lists. A listed one can be stale:
 * Android drops its alarm on a force stop or a restore, and a time zone change moves 9:00.
 */
type SyncMode = "scheduleMissing" | "rescheduleAll";

interface NotificationStatus {
  /** Null until the first sync has read it. */
  readonly permission: NotificationPermission | null;
  readonly hasSyncFailed: boolean;
}

export const useNotificationStatusStore = create<NotificationStatus>(() => ({
  permission: null,
  hasSyncFailed: false,
}));

/** Serializes scheduler access, so a task never acts on a list or permission that another changed. */
const enqueueTask = createTaskQueue();

async function reconcileNotifications(
  { scheduler, clock }: ReminderServices,
  mode: SyncMode,
): Promise<void> {
  const permission = await scheduler.getPermission();
  useNotificationStatusStore.setState({ permission });
  const scheduledIds = await scheduler.listScheduledIds();
  const now = clock.getNow();
  const plannedNotifications = planNotifications(getReminderSources(), getLocalDate(now));
  const nearestNotifications = plannedNotifications
    .filter(({ triggerTime }) => triggerTime > now)
    .slice(0, MAX_PENDING_COUNT);
  // Android may deliver an inexact alarm late, so one that was due earlier today is not cancelled.
  const overdueNotifications = plannedNotifications.filter(({ triggerTime }) => triggerTime <= now);

  const retainedIds = [...overdueNotifications, ...nearestNotifications].map(({ id }) => id);
  for (const obsoleteId of scheduledIds.filter((id) => !retainedIds.includes(id))) {
    await scheduler.cancelNotification(obsoleteId);
  }

  if (permission !== "granted") {
    return;
  }
  const notificationsToSchedule = nearestNotifications.filter(
    ({ id }) => mode === "rescheduleAll" || !scheduledIds.includes(id),
  );
  for (const notification of notificationsToSchedule) {
    await scheduler.scheduleNotification(notification);
  }
}

/** Makes the scheduler agree with the stores. Resolves to whether it succeeded, and never rejects. */
export function syncNotifications(
  services: ReminderServices,
  mode: SyncMode = "scheduleMissing",
): Promise<boolean> {
  return enqueueTask(async () => {
    const isSynced = await reconcileNotifications(services, mode).then(
      () => true,
      () => false,
    );
    useNotificationStatusStore.setState({ hasSyncFailed: !isSynced });
    return isSynced;
  });
}

/** Shows the system prompt if the permission is `undetermined`. Resolves to whether it is granted. */
export function ensurePermission(scheduler: Scheduler): Promise<boolean> {
  return enqueueTask(async () => {
    const currentPermission = await scheduler.getPermission();
    const permission =
      currentPermission === "undetermined"
        ? await scheduler.requestPermission()
        : currentPermission;
    useNotificationStatusStore.setState({ permission });
    return permission === "granted";
  });
}
