import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { getDeadlineTitle } from "@/core/reminders/deadline-text";
import { useProfile } from "@/core/stores/profile-store";
import { getYear } from "@/domain/calendar/dates";
import { isInflow } from "@/domain/household/account-events";
import type { HoldingEvent, TimelineEvent, TimelineMonth } from "@/domain/household/timeline";
import type { Deadline } from "@/domain/income-tax/deadlines";
import { formatMonthName } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

import { PagedListCard } from "./paged-list-card";
import { TimelineRow } from "./timeline-row";
import { formatEventName } from "../event-wording";

function AccountEventRow({ account, kind, date, amount }: HoldingEvent): ReactElement {
  const navigation = useStackNavigation();
  const { id, type, name, profileId } = account;
  const profile = useProfile(profileId);
  const isReceived = isInflow(type, kind);
  const sign = isReceived ? "+" : "";
  return (
    <TimelineRow
      date={date}
      tone={isReceived ? "success" : "warning"}
      title={name}
      subtitle={`${formatEventName(type, kind)} · ${profile.name}`}
      amountText={amount > 0 ? sign + formatRupees(amount) : undefined}
      onPress={() => navigation.navigate("CalculatorForm", { type, accountId: id })}
    />
  );
}

function DeadlineEventRow({ deadline }: { readonly deadline: Deadline }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <TimelineRow
      date={deadline.date}
      tone="primary"
      title={getDeadlineTitle(deadline)}
      subtitle={`Tax · FY ${deadline.fy}`}
      onPress={() => navigation.popTo("Tabs", { screen: "Deadlines" })}
    />
  );
}

function renderEventRow(event: TimelineEvent, index: number): ReactElement {
  return event.kind === "DEADLINE" ? (
    <DeadlineEventRow key={index} deadline={event.deadline} />
  ) : (
    <AccountEventRow key={index} {...event} />
  );
}

export function TimelineMonthCard({ month, events }: TimelineMonth): ReactElement {
  return (
    <PagedListCard
      title={`${formatMonthName(month)} ${getYear(month)}`}
      items={events}
      renderRow={renderEventRow}
    />
  );
}
