import { isSchedulable } from "@/core/reminders/reminder-dates";
import { useNotificationStatusStore } from "@/core/reminders/sync-notifications";
import { useServices } from "@/core/services/services-context";
import type { IsoDate } from "@/domain/calendar/dates";

import { describeReminderDates } from "../deadline-wording";

interface ReminderSchedule {
  /** False once every trigger time has passed, when a toggle would schedule nothing. */
  readonly hasRemainingDates: boolean;
  /** "Reminds on 8 and 15 Mar". Null when no notification will arrive. */
  readonly scheduleText: string | null;
}

export function useReminderSchedule(
  reminderDates: readonly IsoDate[],
  isEnabled: boolean,
): ReminderSchedule {
  // Without a selector, every sync re-renders, so a return to the foreground reads the clock again.
  const { permission } = useNotificationStatusStore();
  const now = useServices().clock.getNow();
  const remainingDates = reminderDates.filter((date) => isSchedulable(date, now));
  const hasRemainingDates = remainingDates.length > 0;
  const willNotify = isEnabled && hasRemainingDates && permission === "granted";
  return {
    hasRemainingDates,
    scheduleText: willNotify ? describeReminderDates(remainingDates) : null,
  };
}
