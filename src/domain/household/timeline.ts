import { compareByDate, getYearMonth, type IsoDate, type YearMonth } from "@/domain/calendar/dates";
import { listUpcomingDeadlines, type Deadline } from "@/domain/income-tax/deadlines";

import { getTimelineLimit, type AccountEvent } from "./account-events";
import type { Holding, LedgerAccount } from "./holdings";

export interface HoldingEvent extends AccountEvent {
  readonly account: LedgerAccount;
}

interface DeadlineEvent {
  readonly kind: "DEADLINE";
  readonly date: IsoDate;
  readonly deadline: Deadline;
}

export type TimelineEvent = HoldingEvent | DeadlineEvent;

export interface TimelineMonth {
  readonly month: YearMonth;
  readonly events: readonly TimelineEvent[];
}

/** The earliest timeline event of `holdings`. */
export function findNextEvent(holdings: readonly Holding[]): HoldingEvent | undefined {
  let nextEvent: HoldingEvent | undefined;
  for (const { account, snapshot } of holdings) {
    const event = snapshot.timelineEvents.at(0);
    if (event && (!nextEvent || event.date < nextEvent.date)) {
      nextEvent = { ...event, account };
    }
  }
  return nextEvent;
}

/** The account events and tax deadlines of the next 12 months. A month without any is omitted. */
export function buildTimeline(holdings: readonly Holding[], today: IsoDate): TimelineMonth[] {
  const holdingEvents = holdings.flatMap(({ account, snapshot }) =>
    snapshot.timelineEvents.map(({ kind, date, amount }) => ({ kind, date, amount, account })),
  );
  const deadlineEvents = listUpcomingDeadlines(today)
    .filter(({ date }) => date < getTimelineLimit(today))
    .map((deadline): DeadlineEvent => ({ kind: "DEADLINE", date: deadline.date, deadline }));

  const eventsByMonth = new Map<YearMonth, TimelineEvent[]>();
  for (const event of [...deadlineEvents, ...holdingEvents].sort(compareByDate)) {
    const month = getYearMonth(event.date);
    const events = eventsByMonth.get(month) ?? [];
    events.push(event);
    eventsByMonth.set(month, events);
  }
  return Array.from(eventsByMonth, ([month, events]) => ({ month, events }));
}
