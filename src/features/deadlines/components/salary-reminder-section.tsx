import type { ReactElement } from "react";

import { saveSetting, useSettingsStore } from "@/core/stores/settings-store";
import { ListCard } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { SectionLabel } from "@/shared/components/section-label";

import { ReminderToggle } from "./reminder-toggle";

const TITLE = "Enter your salary";

export function SalaryReminderSection(): ReactElement {
  const hasSalaryReminder = useSettingsStore((settings) => settings.hasSalaryReminder);
  return (
    <>
      <SectionLabel>Every month</SectionLabel>
      <ListCard>
        <ListRow
          title={TITLE}
          subtitle="On the 1st, for last month"
          leading={<IconTile icon="calendar-sync-outline" tone="success" size={46} />}
          trailing={
            <ReminderToggle
              label={`Remind me: ${TITLE}`}
              isEnabled={hasSalaryReminder}
              saveToggle={(isEnabled) => saveSetting("hasSalaryReminder", isEnabled)}
            />
          }
        />
      </ListCard>
    </>
  );
}
