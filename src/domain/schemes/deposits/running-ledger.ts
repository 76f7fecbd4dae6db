import { buildDate, buildMonthEnd, getMonthIndex, type IsoDate } from "@/domain/calendar/dates";
import { countEntriesThrough, type Ledger, type LedgerEntry } from "@/domain/ledger/ledger";
import { roundToRupee } from "@/domain/money/rounding";
import { buildMaturedLedger, type PassbookBalance } from "@/domain/schemes/passbook-balance";

import { getPeriodEndIndex, getPeriodStartIndex } from "./accrual-calendar";
import { getDepositDay, getDepositInMonth, type DepositSchedule } from "./deposit-schedule";
import type { InterestMethod } from "./interest-methods";
import { LedgerBuilder } from "./ledger-builder";

/** An account with repeated deposits and periodic interest credits: savings, PPF or SSY. */
interface RunningAccount {
  readonly startDate: IsoDate;
  readonly endDate: IsoDate;
  readonly schedule: DepositSchedule;
  readonly method: InterestMethod;
}

/** The entries from the start of `firstMonthIndex`, when the balance is `openingBalance`. */
function buildEntries(
  { endDate, schedule, method }: RunningAccount,
  firstMonthIndex: number,
  openingBalance: number,
): LedgerEntry[] {
  const { creditIntervalMonths, isCreditRounded, calculateInterest } = method;
  const endMonthIndex = getMonthIndex(endDate);
  const builder = new LedgerBuilder(openingBalance);
  let creditMonthIndex = getPeriodEndIndex(firstMonthIndex, creditIntervalMonths);
  let accruedInterest = 0;

  function creditInterest(date: IsoDate): void {
    if (builder.balance > 0 || accruedInterest > 0 || date === endDate) {
      builder.addInterest(date, isCreditRounded ? roundToRupee(accruedInterest) : accruedInterest);
    }
    accruedInterest = 0;
    creditMonthIndex += creditIntervalMonths;
  }

  for (let monthIndex = firstMonthIndex; monthIndex <= endMonthIndex; monthIndex += 1) {
    const deposit = getDepositInMonth(schedule, monthIndex);
    const depositDay = getDepositDay(schedule, monthIndex);
    const balanceBefore = builder.balance > 0 ? builder.balance : 0;
    const balanceAfter = builder.balance + deposit;
    if (balanceAfter > 0) {
      accruedInterest += calculateInterest(monthIndex, balanceBefore, balanceAfter, depositDay);
    }
    if (deposit > 0) {
      const depositDate = buildDate(monthIndex, depositDay);
      // On a shared date `groupByTermYear` needs the interest before the contribution.
      if (monthIndex === creditMonthIndex && depositDate === buildMonthEnd(monthIndex)) {
        creditInterest(depositDate);
      }
      builder.addContribution(depositDate, deposit);
    }
    if (monthIndex === creditMonthIndex && monthIndex < endMonthIndex) {
      creditInterest(buildMonthEnd(monthIndex));
    }
  }
  // A deposit on `endDate` has already triggered the last credit.
  if (builder.entries.at(-1)?.date !== endDate) {
    creditInterest(endDate);
  }
  return builder.entries;
}

/**
 * A passbook omits the interest accrued since the last credit. The scheduled deposits are therefore
 * subtracted back to that credit, and the period is replayed. If deposits were missed, the replay
 * starts from a negative balance, which earns nothing.
 */
function buildEntriesAfterPassbook(
  account: RunningAccount,
  passbook: PassbookBalance,
): LedgerEntry[] {
  const { startDate, schedule, method } = account;
  const passbookMonthIndex = getMonthIndex(passbook.date);
  // A balance at a month's close includes any credit of that day.
  const isMonthEnd = passbook.date === buildMonthEnd(passbookMonthIndex);
  const firstMonthIndex = Math.max(
    getPeriodStartIndex(passbookMonthIndex + (isMonthEnd ? 1 : 0), method.creditIntervalMonths),
    getMonthIndex(startDate),
  );
  let openingBalance = passbook.amount;
  for (let monthIndex = firstMonthIndex; monthIndex <= passbookMonthIndex; monthIndex += 1) {
    if (buildDate(monthIndex, getDepositDay(schedule, monthIndex)) <= passbook.date) {
      openingBalance -= getDepositInMonth(schedule, monthIndex);
    }
  }
  const entries = buildEntries(account, firstMonthIndex, openingBalance);
  return entries.slice(countEntriesThrough(entries, passbook.date));
}

/** The ledger opens on the date of `passbook` or, if that is `null`, with the first deposit. */
export function buildRunningLedger(
  account: RunningAccount,
  passbook: PassbookBalance | null,
): Ledger {
  if (passbook === null) {
    const { firstMonthIndex, firstDay } = account.schedule;
    return {
      openingDate: buildDate(firstMonthIndex, firstDay),
      openingBalance: 0,
      entries: buildEntries(account, firstMonthIndex, 0),
    };
  }
  if (passbook.date >= account.endDate) {
    return buildMaturedLedger(passbook);
  }
  return {
    openingDate: passbook.date,
    openingBalance: passbook.amount,
    entries: buildEntriesAfterPassbook(account, passbook),
  };
}
