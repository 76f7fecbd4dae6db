import {
  buildDate,
  buildMonthEnd,
  countDaysBetween,
  getDayOfMonth,
  getMonthIndex,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";

import { DAYS_PER_YEAR, isMarch } from "./accrual-calendar";
import type { SingleDepositInput } from "./deposit-input";
import { LedgerBuilder } from "./ledger-builder";

interface CumulativeTerms {
  readonly endDate: IsoDate;
  readonly tenureYears: number;
  /** The value of one rupee after `elapsedYears`, which may be fractional. */
  readonly calculateGrowth: (elapsedYears: number) => number;
}

/**
 * One deposit that keeps its interest until `endDate`. Interest accrues on each monthly anniversary
 * and each 31 March, so every year of the term and every financial year gets its own share.
 */
export function buildCumulativeLedger(
  { startDate, principal }: SingleDepositInput,
  { endDate, tenureYears, calculateGrowth }: CumulativeTerms,
): Ledger {
  const startMonthIndex = getMonthIndex(startDate);
  const endMonthIndex = getMonthIndex(endDate);
  const startDay = getDayOfMonth(startDate);
  const builder = new LedgerBuilder();
  let wholeYears = 0;
  let anniversaryDate = startDate;

  function accrueInterest(date: IsoDate): void {
    if (date > startDate && date < endDate) {
      const elapsedYears = wholeYears + countDaysBetween(anniversaryDate, date) / DAYS_PER_YEAR;
      // `tenureYears` counts a month as 1/12 year, which a run of 31-day months can exceed.
      const value = principal * calculateGrowth(Math.min(elapsedYears, tenureYears));
      builder.addInterest(date, value - builder.balance);
    }
  }

  builder.addContribution(startDate, principal);
  for (let monthIndex = startMonthIndex; monthIndex <= endMonthIndex; monthIndex += 1) {
    const date = buildDate(monthIndex, startDay);
    const elapsedMonths = monthIndex - startMonthIndex;
    if (elapsedMonths % MONTHS_PER_YEAR === 0) {
      wholeYears = elapsedMonths / MONTHS_PER_YEAR;
      anniversaryDate = date;
    }
    accrueInterest(date);
    if (isMarch(monthIndex) && date < buildMonthEnd(monthIndex)) {
      accrueInterest(buildMonthEnd(monthIndex));
    }
  }
  builder.addInterest(endDate, principal * calculateGrowth(tenureYears) - builder.balance);
  return { openingDate: startDate, openingBalance: 0, entries: builder.entries };
}
