import type { IsoDate } from "@/domain/calendar/dates";

const SEPARATOR = ":";
const NOTIFICATION_KINDS = ["deadline", "salary", "maturity"] as const;

export interface NotificationSubject {
  readonly kind: (typeof NOTIFICATION_KINDS)[number];
  /** By `kind`: a reminder id, a `YearMonth` or an account id. */
  readonly key: string;
}

/** `salary:2027-01:2027-02-01`. A changed `date` gives a new id, which a sync then schedules. */
export function buildNotificationId({ kind, key }: NotificationSubject, date: IsoDate): string {
  return [kind, key, date].join(SEPARATOR);
}

/** An unknown kind parses as `deadline`. */
export function parseNotificationId(notificationId: string): NotificationSubject {
  const [prefix, key = ""] = notificationId.split(SEPARATOR);
  return { kind: NOTIFICATION_KINDS.find((kind) => kind === prefix) ?? "deadline", key };
}
