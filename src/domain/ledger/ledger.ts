import type { IsoDate } from "@/domain/calendar/dates";

/**
 * One dated movement of an account, in rupees.
 *
 * Savings: `balance = previous balance + contribution + interest - payout`.
 * Loans: `balance = previous balance + interest - contribution`.
 */
export interface LedgerEntry {
  readonly date: IsoDate;
  /** Paid into the account: a deposit, premium, EMI or prepayment. */
  readonly contribution: number;
  /** Earned on savings, or charged on a loan. */
  readonly interest: number;
  /** Paid to the holder during the term. The maturity amount stays in the last `balance`. */
  readonly payout: number;
  readonly balance: number;
}

export interface Ledger {
  /** The date of the first deposit or disbursal, or the "balance as of" date of a running account. */
  readonly openingDate: IsoDate;
  /** 0 for a new deposit, the passbook balance of a running account, the principal of a loan. */
  readonly openingBalance: number;
  /** In date order, and never empty. The last entry is dated at the end of the term. */
  readonly entries: readonly LedgerEntry[];
}

export interface LedgerTotals {
  readonly contribution: number;
  readonly interest: number;
  readonly payout: number;
}

export function sumEntries(entries: readonly LedgerEntry[]): LedgerTotals {
  let contribution = 0;
  let interest = 0;
  let payout = 0;
  for (const entry of entries) {
    contribution += entry.contribution;
    interest += entry.interest;
    payout += entry.payout;
  }
  return { contribution, interest, payout };
}

export function getLastEntry(ledger: Ledger): LedgerEntry {
  return ledger.entries[ledger.entries.length - 1];
}

/** Binary search for the number of entries dated on or before `date`. */
export function countEntriesThrough(entries: readonly LedgerEntry[], date: IsoDate): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (entries[middle].date <= date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The balance at the close of `date`; `openingBalance` before the first entry. */
export function getBalanceOn(ledger: Ledger, date: IsoDate): number {
  const entryCount = countEntriesThrough(ledger.entries, date);
  return entryCount === 0 ? ledger.openingBalance : ledger.entries[entryCount - 1].balance;
}
