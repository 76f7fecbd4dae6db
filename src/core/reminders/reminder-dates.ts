import dayjs from "dayjs";

import {
  addDays,
  buildDate,
  getMonthIndex,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import type { Deadline } from "@/domain/income-tax/deadlines";

const TRIGGER_HOUR = 9;
const ADVANCE_NOTICE_DAYS = 7;

/** 9:00 on `date` in the device's time zone. */
export function getTriggerTime(date: IsoDate): Date {
  return dayjs(date).hour(TRIGGER_HOUR).toDate();
}

export function isSchedulable(date: IsoDate, now: Date): boolean {
  return getTriggerTime(date) > now;
}

function listMonthStarts(firstMonthIndex: number, lastMonthIndex: number): IsoDate[] {
  return Array.from({ length: lastMonthIndex - firstMonthIndex + 1 }, (_, offset) =>
    buildDate(firstMonthIndex + offset, 1),
  );
}

export function listEventReminderDates(eventDate: IsoDate): IsoDate[] {
  return [addDays(eventDate, -ADVANCE_NOTICE_DAYS), eventDate];
}

/** A window reminds on the first day of each of its months. */
export function listDeadlineReminderDates({ startDate, date }: Deadline): IsoDate[] {
  return startDate === null
    ? listEventReminderDates(date)
    : listMonthStarts(getMonthIndex(startDate), getMonthIndex(date));
}

/** The first day of `today`'s month and of each of the next 12. */
export function listSalaryReminderDates(today: IsoDate): IsoDate[] {
  return listMonthStarts(getMonthIndex(today), getMonthIndex(today) + MONTHS_PER_YEAR);
}
