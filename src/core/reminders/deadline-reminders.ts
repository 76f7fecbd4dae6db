import type { Reminder } from "@/core/storage/record-schemas";
import type { Deadline } from "@/domain/income-tax/deadlines";

/** Excludes the date, so a reminder follows its deadline when an update extends it. */
export function getReminderId({ fy, key }: Deadline): string {
  return `${fy}-${key}`;
}

export function buildReminder(deadline: Deadline, enabled: boolean): Reminder {
  const { fy, key, date } = deadline;
  return { id: getReminderId(deadline), fy, deadlineKey: key, date, enabled };
}

export function hasEnabledReminder(reminders: readonly Reminder[], deadline: Deadline): boolean {
  return reminders.some(({ id, enabled }) => enabled && id === getReminderId(deadline));
}
