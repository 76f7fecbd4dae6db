import { buildDate, getDayOfMonth, getMonthIndex, type IsoDate } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";

import type { SingleDepositInput } from "./deposit-input";
import { LedgerBuilder } from "./ledger-builder";

export interface PeriodicPayout {
  readonly amount: number;
  readonly intervalMonths: number;
}

interface PayoutTerms {
  readonly endDate: IsoDate;
  readonly payout: PeriodicPayout;
  readonly payoutCount: number;
  /** Interest for the time after the last whole interval. It is paid on `endDate`. */
  readonly brokenPeriodInterest: number;
}

/** One deposit whose interest is paid out at fixed intervals, counted from `startDate`. */
export function buildPayoutLedger(
  { startDate, principal }: SingleDepositInput,
  { endDate, payout, payoutCount, brokenPeriodInterest }: PayoutTerms,
): Ledger {
  const startMonthIndex = getMonthIndex(startDate);
  const startDay = getDayOfMonth(startDate);
  const builder = new LedgerBuilder();
  let finalPayout = brokenPeriodInterest;

  builder.addContribution(startDate, principal);
  for (let payoutNumber = 1; payoutNumber <= payoutCount; payoutNumber += 1) {
    const date = buildDate(startMonthIndex + payoutNumber * payout.intervalMonths, startDay);
    if (date < endDate) {
      builder.addPaidInterest(date, payout.amount);
    } else {
      finalPayout += payout.amount;
    }
  }
  builder.addPaidInterest(endDate, finalPayout);
  return { openingDate: startDate, openingBalance: 0, entries: builder.entries };
}
