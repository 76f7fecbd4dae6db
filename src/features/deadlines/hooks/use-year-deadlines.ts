import { useState } from "react";

import { useToday } from "@/core/services/use-today";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import { listDeadlines, listUpcomingDeadlines, type Deadline } from "@/domain/income-tax/deadlines";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";

interface YearDeadlines {
  readonly selectedYear: FinancialYear;
  readonly selectYear: (fy: FinancialYear) => void;
  /** Of `selectedYear` and earlier years, earliest first. */
  readonly upcomingDeadlines: readonly Deadline[];
  /** Of `selectedYear`, latest first. */
  readonly pastDeadlines: readonly Deadline[];
}

export function useYearDeadlines(): YearDeadlines {
  const today = useToday();
  const [chosenYear, selectYear] = useState<FinancialYear | null>(null);
  const selectedYear = chosenYear ?? getDefaultTaxYear(today).fy;
  return {
    selectedYear,
    selectYear,
    upcomingDeadlines: listUpcomingDeadlines(today).filter(({ fy }) => fy <= selectedYear),
    pastDeadlines: listDeadlines(selectedYear)
      .filter(({ date }) => date < today)
      .reverse(),
  };
}
