import { buildDate, buildMonthEnd, getMonthIndex } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";

import type { LoanResult } from "./calculate-loan";
import type { LoanInput } from "./loan-input";

/**
 * One entry for each schedule row, holding that month's EMI and prepayment. The loan opens on the
 * first day of `startMonth`, so the first EMI follows one month of interest.
 */
export function buildLoanLedger(input: LoanInput, { schedule }: LoanResult): Ledger {
  const startMonthIndex = getMonthIndex(input.startMonth);
  return {
    openingDate: buildDate(startMonthIndex, 1),
    openingBalance: input.principal,
    entries: schedule.map((row, index) => ({
      date: buildMonthEnd(startMonthIndex + index),
      contribution: row.payment + row.prepayment,
      interest: row.interest,
      payout: 0,
      balance: row.balance,
    })),
  };
}
