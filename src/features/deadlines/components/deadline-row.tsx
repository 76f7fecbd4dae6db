import type { ReactElement } from "react";

import { buildReminder, hasEnabledReminder } from "@/core/reminders/deadline-reminders";
import { getDeadlineTitle } from "@/core/reminders/deadline-text";
import { listDeadlineReminderDates } from "@/core/reminders/reminder-dates";
import { useToday } from "@/core/services/use-today";
import { saveReminder, useReminderStore } from "@/core/stores/reminder-store";
import type { IsoDate } from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import type { Deadline } from "@/domain/income-tax/deadlines";
import { DateTile } from "@/shared/components/date-tile";
import { ListRow } from "@/shared/components/list-row";
import type { Tone } from "@/shared/theme/tones";
import { useLayout } from "@/shared/theme/use-layout";

import { describeDeadline, isWindowOpen } from "../deadline-wording";
import { ReminderToggle } from "./reminder-toggle";
import { useReminderSchedule } from "../hooks/use-reminder-schedule";

interface DeadlineRowProps {
  readonly deadline: Deadline;
  readonly selectedYear: FinancialYear;
}

function getTileTone(deadline: Deadline, today: IsoDate): Tone {
  if (deadline.date < today) {
    return "neutral";
  }
  return isWindowOpen(deadline, today) ? "warning" : "primary";
}

export function DeadlineRow({ deadline, selectedYear }: DeadlineRowProps): ReactElement {
  const today = useToday();
  const hasDateTile = !useLayout().isLargeText;
  const isEnabled = useReminderStore(({ reminders }) => hasEnabledReminder(reminders, deadline));
  const { hasRemainingDates, scheduleText } = useReminderSchedule(
    listDeadlineReminderDates(deadline),
    isEnabled,
  );
  const title = getDeadlineTitle(deadline);

  return (
    <ListRow
      title={title}
      subtitle={describeDeadline(deadline, { today, selectedYear, hasDateTile, scheduleText })}
      leading={<DateTile date={deadline.date} tone={getTileTone(deadline, today)} />}
      trailing={
        hasRemainingDates && (
          <ReminderToggle
            label={`Remind me: ${title}, FY ${deadline.fy}`}
            isEnabled={isEnabled}
            saveToggle={(enabled) => saveReminder(buildReminder(deadline, enabled))}
          />
        )
      }
    />
  );
}
