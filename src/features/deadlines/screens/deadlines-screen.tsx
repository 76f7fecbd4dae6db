import type { ReactElement } from "react";

import { hasEnabledReminder } from "@/core/reminders/deadline-reminders";
import { useReminderStore } from "@/core/stores/reminder-store";
import { useSettingsStore } from "@/core/stores/settings-store";
import type { Deadline } from "@/domain/income-tax/deadlines";
import { ChipGroup } from "@/shared/components/chip-group";
import { Deferred } from "@/shared/components/deferred";
import { TabScreen } from "@/shared/components/tab-screen";
import { Text } from "@/shared/components/text";
import { useTaxYearOptions } from "@/shared/forms/use-tax-year-options";

import { AdvanceTaxSection } from "../components/advance-tax-section";
import { DeadlineSection } from "../components/deadline-section";
import { NextDeadlineHero } from "../components/next-deadline-hero";
import { NoDeadlineHero } from "../components/no-deadline-hero";
import { NotificationNotice } from "../components/notification-notice";
import { OutdatedYearsNotice } from "../components/outdated-years-notice";
import { SalaryReminderSection } from "../components/salary-reminder-section";
import { useYearDeadlines } from "../hooks/use-year-deadlines";

function useHasEnabledToggle(deadlines: readonly Deadline[]): boolean {
  const { reminders } = useReminderStore();
  const hasSalaryReminder = useSettingsStore((settings) => settings.hasSalaryReminder);
  return hasSalaryReminder || deadlines.some((deadline) => hasEnabledReminder(reminders, deadline));
}

export function DeadlinesScreen(): ReactElement {
  const { selectedYear, selectYear, upcomingDeadlines, pastDeadlines } = useYearDeadlines();
  const yearOptions = useTaxYearOptions();
  const hasEnabledToggle = useHasEnabledToggle(upcomingDeadlines);

  return (
    <TabScreen title="Tax deadlines">
      <ChipGroup
        label="Financial year"
        options={yearOptions}
        value={selectedYear}
        onChange={selectYear}
      />
      <OutdatedYearsNotice />
      {upcomingDeadlines.length > 0 ? (
        <NextDeadlineHero deadline={upcomingDeadlines[0]} selectedYear={selectedYear} />
      ) : (
        <NoDeadlineHero selectedYear={selectedYear} onSelectYear={selectYear} />
      )}
      <NotificationNotice hasEnabledToggle={hasEnabledToggle} />
      <DeadlineSection
        title="Coming up"
        deadlines={upcomingDeadlines}
        selectedYear={selectedYear}
      />
      <Deferred>
        <AdvanceTaxSection fy={selectedYear} />
        <SalaryReminderSection />
        <DeadlineSection title="Past" deadlines={pastDeadlines} selectedYear={selectedYear} />
        <Text variant="caption" color="$textMuted" textAlign="center" padding="$2">
          For residents without business income. The government sometimes extends a date.
        </Text>
      </Deferred>
    </TabScreen>
  );
}
