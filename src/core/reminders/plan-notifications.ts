import type { LocalNotification } from "@/core/services/services";
import type { Reminder } from "@/core/storage/record-schemas";
import type { Account } from "@/domain/accounts/account";
import { addMonths, getLocalDate, getYearMonth, type IsoDate } from "@/domain/calendar/dates";
import { getMaturityDate } from "@/domain/household/maturity";
import { listUpcomingDeadlines, type Deadline } from "@/domain/income-tax/deadlines";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { formatDayAndMonth, formatMonthName } from "@/shared/format/dates";

import { getReminderId, hasEnabledReminder } from "./deadline-reminders";
import { getDeadlineAdvice, getDeadlineTitle } from "./deadline-text";
import { buildNotificationId } from "./notification-id";
import {
  getTriggerTime,
  listDeadlineReminderDates,
  listEventReminderDates,
  listSalaryReminderDates,
} from "./reminder-dates";

export interface ReminderSources {
  readonly reminders: readonly Reminder[];
  readonly hasSalaryReminder: boolean;
  readonly accounts: readonly Account[];
}

function describeEventDate(eventDate: IsoDate, reminderDate: IsoDate): string {
  return eventDate === reminderDate ? "today" : `on ${formatDayAndMonth(eventDate)}`;
}

function planDeadlineNotifications(deadline: Deadline): LocalNotification[] {
  return listDeadlineReminderDates(deadline).map((date) => ({
    id: buildNotificationId({ kind: "deadline", key: getReminderId(deadline) }, date),
    title: `${getDeadlineTitle(deadline)} (FY ${deadline.fy})`,
    body: `The deadline is ${describeEventDate(deadline.date, date)}. ${getDeadlineAdvice(deadline)}`,
    triggerTime: getTriggerTime(date),
  }));
}

/** Asks for the salary of the month that ended the day before `date`. */
function planSalaryNotification(date: IsoDate): LocalNotification {
  const salaryMonth = getYearMonth(addMonths(date, -1));
  return {
    id: buildNotificationId({ kind: "salary", key: salaryMonth }, date),
    title: `Enter your ${formatMonthName(salaryMonth)} salary`,
    body: "Add it from your payslip to keep your tax estimate up to date.",
    triggerTime: getTriggerTime(date),
  };
}

/** Names the account's type, because `account.name` may contain an amount. */
function planMaturityNotifications(account: Account): LocalNotification[] {
  const maturityDate = getMaturityDate(account);
  if (maturityDate === null) {
    return [];
  }
  return listEventReminderDates(maturityDate).map((date) => ({
    id: buildNotificationId({ kind: "maturity", key: account.id }, date),
    title: `${CALCULATORS[account.type].name} matures ${describeEventDate(maturityDate, date)}`,
    body: "See which account it is, and decide what to do with the money.",
    triggerTime: getTriggerTime(date),
  }));
}

/** The notifications of every enabled reminder that fall on or after `today`, earliest first. */
export function planNotifications(sources: ReminderSources, today: IsoDate): LocalNotification[] {
  const deadlines = listUpcomingDeadlines(today).filter((deadline) =>
    hasEnabledReminder(sources.reminders, deadline),
  );
  const salaryDates = sources.hasSalaryReminder ? listSalaryReminderDates(today) : [];
  const accounts = sources.accounts.filter(
    ({ hasMaturityReminder, isPlan }) => hasMaturityReminder && !isPlan,
  );
  return [
    ...deadlines.flatMap(planDeadlineNotifications),
    ...salaryDates.map(planSalaryNotification),
    ...accounts.flatMap(planMaturityNotifications),
  ]
    .filter(({ triggerTime }) => getLocalDate(triggerTime) >= today)
    .sort((first, second) => first.triggerTime.getTime() - second.triggerTime.getTime());
}
