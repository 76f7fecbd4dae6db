import { addYears, type IsoDate } from "@/domain/calendar/dates";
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
 * On an anniversary, interest and its payout close the old year. A contribution, or a withdrawal in
 * a separate later entry, opens the new one.
 */
function opensNextYear(
  entries: readonly LedgerEntry[],
  index: number,
  anniversary: IsoDate,
): boolean {
  if (entries[index]?.date !== anniversary) {
    return false;
  }
  const { contribution, payout } = entries[index];
  return contribution > 0 || (payout > 0 && entries[index - 1]?.date === anniversary);
}

/** Years counted from `openingDate`. */
export function groupByTermYear({ openingDate, entries }: Ledger): LedgerYear[] {
  const years: LedgerYear[] = [];
  let startIndex = 0;
  for (let yearNumber = 1; startIndex < entries.length; yearNumber += 1) {
    const anniversary = addYears(openingDate, yearNumber);
    const entryCount = countEntriesThrough(entries, anniversary);
    const endIndex = opensNextYear(entries, entryCount - 1, anniversary)
      ? entryCount - 1
      : entryCount;
    if (endIndex > startIndex) {
      years.push(buildLedgerYear(String(yearNumber), entries.slice(startIndex, endIndex)));
      startIndex = endIndex;
    }
  }
  return years;
}
