import type { ReactElement } from "react";

import { getReminderId } from "@/core/reminders/deadline-reminders";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import type { Deadline } from "@/domain/income-tax/deadlines";
import { ListCard } from "@/shared/components/card";
import { SectionLabel } from "@/shared/components/section-label";

import { DeadlineRow } from "./deadline-row";

interface DeadlineSectionProps {
  readonly title: string;
  readonly deadlines: readonly Deadline[];
  readonly selectedYear: FinancialYear;
}

export function DeadlineSection({
  title,
  deadlines,
  selectedYear,
}: DeadlineSectionProps): ReactElement | null {
  if (deadlines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {deadlines.map((deadline) => (
          <DeadlineRow
            key={getReminderId(deadline)}
            deadline={deadline}
            selectedYear={selectedYear}
          />
        ))}
      </ListCard>
    </>
  );
}
