import { addYears } from "@/domain/calendar/dates";
import { getFinancialYear, getFinancialYearEnd } from "@/domain/calendar/financial-year";

import {
  countEntriesThrough,
  sumEntries,
  type Ledger,
  type LedgerEntry,
  type LedgerTotals,
} from "./ledger";

/** One year's movements. */
export interface LedgerYear extends LedgerTotals {
  /** `2026-27` for a financial year, `1` for a year of the term. */
  readonly label: string;
  readonly closingBalance: number;
  readonly entries: readonly LedgerEntry[];
}

function buildLedgerYear(label: string, entries: readonly LedgerEntry[]): LedgerYear {
  return {
    label,
    entries,
    closingBalance: entries[entries.length - 1].balance,
    ...sumEntries(entries),
  };
}

/** April to March. A year without entries is omitted. */
export function groupByFinancialYear({ entries }: Ledger): LedgerYear[] {
  const years: LedgerYear[] = [];
  let startIndex = 0;
  while (startIndex < entries.length) {
    const fy = getFinancialYear(entries[startIndex].date);
    const endIndex = countEntriesThrough(entries, getFinancialYearEnd(fy));
    years.push(buildLedgerYear(fy, entries.slice(startIndex, endIndex)));
    startIndex = endIndex;
  }
  return years;
}

/**
 * Years counted from `openingDate`. On an anniversary, interest and payouts close the old year and
 * a contribution opens the new one, so that contribution must be a separate, later entry.
 */
export function groupByTermYear({ openingDate, entries }: Ledger): LedgerYear[] {
  const years: LedgerYear[] = [];
  let startIndex = 0;
  for (let yearNumber = 1; startIndex < entries.length; yearNumber += 1) {
    const anniversary = addYears(openingDate, yearNumber);
    const entryCount = countEntriesThrough(entries, anniversary);
    const lastEntry = entryCount > 0 ? entries[entryCount - 1] : undefined;
    const opensNextYear = lastEntry?.date === anniversary && lastEntry.contribution > 0;
    const endIndex = opensNextYear ? entryCount - 1 : entryCount;
    if (endIndex > startIndex) {
      years.push(buildLedgerYear(String(yearNumber), entries.slice(startIndex, endIndex)));
      startIndex = endIndex;
    }
  }
  return years;
}
