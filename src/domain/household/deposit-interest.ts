import { addYears, countDaysBetween, type IsoDate } from "@/domain/calendar/dates";
import { getFinancialYearEnd, type FinancialYear } from "@/domain/calendar/financial-year";
import { countEntriesThrough, type Ledger } from "@/domain/ledger/ledger";

import { sumYearEntries } from "./year-amounts";

/** The part of the next interest payout that has accrued by the close of `date`. */
function calculateUnpaidInterest({ entries }: Ledger, date: IsoDate): number {
  const entryCount = countEntriesThrough(entries, date);
  const nextEntry = entries.at(entryCount);
  if (entryCount === 0 || nextEntry === undefined || nextEntry.payout === 0) {
    return 0;
  }
  const periodStart = entries[entryCount - 1].date;
  const accruedDayCount = countDaysBetween(periodStart, date) + 1;
  return (nextEntry.interest * accruedDayCount) / countDaysBetween(periodStart, nextEntry.date);
}

/** The interest accrued in `fy`. A payout whose period spans 31 March is split by days. */
export function calculateYearDepositInterest(ledger: Ledger, fy: FinancialYear): number {
  const yearEnd = getFinancialYearEnd(fy);
  return (
    sumYearEntries(ledger, fy).interest +
    calculateUnpaidInterest(ledger, yearEnd) -
    calculateUnpaidInterest(ledger, addYears(yearEnd, -1))
  );
}
