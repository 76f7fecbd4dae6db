import type { ReactElement } from "react";

import { getDeadlineAdvice, getDeadlineTitle } from "@/core/reminders/deadline-text";
import { useToday } from "@/core/services/use-today";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import type { Deadline } from "@/domain/income-tax/deadlines";
import { Badge } from "@/shared/components/badge";
import { Hero } from "@/shared/components/hero";
import { formatCountdown } from "@/shared/format/dates";

import { describeNextInstalment } from "../advance-tax-wording";
import { formatHeroDate } from "../deadline-wording";
import { useAdvanceTax } from "../hooks/use-advance-tax";

interface NextDeadlineHeroProps {
  readonly deadline: Deadline;
  readonly selectedYear: FinancialYear;
}

export function NextDeadlineHero({ deadline, selectedYear }: NextDeadlineHeroProps): ReactElement {
  const today = useToday();
  const { advanceTax } = useAdvanceTax(deadline.fy);
  const isInstalment = deadline.cumulativePercent !== null;
  const yearSuffix = deadline.fy === selectedYear ? "" : `, FY ${deadline.fy}`;
  return (
    <Hero
      label={`Next: ${getDeadlineTitle(deadline).toLowerCase()}${yearSuffix}`}
      value={formatHeroDate(deadline.date, today)}
      trailing={<Badge tone="hero" label={formatCountdown(deadline.date, today)} />}
      caption={
        isInstalment ? describeNextInstalment(deadline, advanceTax) : getDeadlineAdvice(deadline)
      }
    />
  );
}
