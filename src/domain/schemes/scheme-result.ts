import type { IsoDate } from "@/domain/calendar/dates";
import { getLastEntry, sumEntries, type Ledger } from "@/domain/ledger/ledger";

/** The figures that every scheme derives from its ledger. A scheme's own result extends it. */
export interface SchemeResult {
  readonly ledger: Ledger;
  /** The opening balance plus every contribution. */
  readonly totalPaidIn: number;
  readonly totalInterest: number;
  /** Payouts during the term, without `finalBalance`. */
  readonly totalPayout: number;
  readonly finalBalance: number;
  readonly endDate: IsoDate;
}

export function buildSchemeResult(ledger: Ledger): SchemeResult {
  const totals = sumEntries(ledger.entries);
  const lastEntry = getLastEntry(ledger);
  return {
    ledger,
    totalPaidIn: ledger.openingBalance + totals.contribution,
    totalInterest: totals.interest,
    totalPayout: totals.payout,
    finalBalance: lastEntry.balance,
    endDate: lastEntry.date,
  };
}
