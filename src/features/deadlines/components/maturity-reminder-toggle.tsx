import type { ReactElement } from "react";

import { listEventReminderDates } from "@/core/reminders/reminder-dates";
import { updateAccountFields } from "@/core/stores/account-writes";
import type { Account } from "@/domain/accounts/account";
import { getMaturityDate } from "@/domain/household/maturity";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { NotificationNotice } from "./notification-notice";
import { ReminderToggle } from "./reminder-toggle";
import { useReminderSchedule } from "../hooks/use-reminder-schedule";

const LABEL = "Remind me at maturity";

interface MaturityReminderToggleProps {
  readonly account: Account;
}

/** A row for a `Card`. Null for a plan, and for an account with no maturity ahead. */
export function MaturityReminderToggle({
  account,
}: MaturityReminderToggleProps): ReactElement | null {
  const maturityDate = getMaturityDate(account);
  const { hasRemainingDates, scheduleText } = useReminderSchedule(
    maturityDate === null ? [] : listEventReminderDates(maturityDate),
    account.hasMaturityReminder,
  );
  if (account.isPlan || !hasRemainingDates) {
    return null;
  }
  return (
    <Column gap="$2">
      <Row gap="$3">
        <Column flex={1}>
          <Text weight="semibold">{LABEL}</Text>
          <Text variant="small" color="$textMuted">
            {scheduleText ?? "A week before, and on the day"}
          </Text>
        </Column>
        <ReminderToggle
          label={LABEL}
          isEnabled={account.hasMaturityReminder}
          saveToggle={(hasMaturityReminder) =>
            updateAccountFields(account.id, { hasMaturityReminder })
          }
        />
      </Row>
      <NotificationNotice hasEnabledToggle={account.hasMaturityReminder} />
    </Column>
  );
}
