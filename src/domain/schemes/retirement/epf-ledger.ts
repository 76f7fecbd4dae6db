import {
  buildDate,
  buildMonthEnd,
  getDayOfMonth,
  getMonthIndex,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import { getFinancialYear, getFinancialYearEnd } from "@/domain/calendar/financial-year";
import type { Ledger, LedgerEntry } from "@/domain/ledger/ledger";
import { roundToRupee } from "@/domain/money/rounding";
import { getNominalMonthlyRate } from "@/domain/schemes/monthly-rate";
import { buildMaturedLedger, type PassbookBalance } from "@/domain/schemes/passbook-balance";

import epfRules from "./epf-rules.json";
import type { EpfSplit } from "./epf-split";

/** Consecutive monthly credits: `splits[0]` is credited in the month at `firstMonthIndex`. */
interface CreditSchedule {
  readonly firstMonthIndex: number;
  readonly splits: readonly EpfSplit[];
}

const CREDIT_DAY = epfRules.creditDayOfMonth;

/** The month of the first credit day after `date`. */
function getNextCreditMonthIndex(date: IsoDate): number {
  return getMonthIndex(date) + (getDayOfMonth(date) < CREDIT_DAY ? 0 : 1);
}

/**
 * The sum of the monthly opening balances from `aprilIndex` to the month of `opening.date`, whose
 * interest is accrued but not yet in the passbook. Each is `opening.amount` less the later credits.
 * Months before the schedule repeat its first credit.
 */
function sumPastBalances(
  { firstMonthIndex, splits }: CreditSchedule,
  opening: PassbookBalance,
  aprilIndex: number,
): number {
  const nextCreditIndex = getNextCreditMonthIndex(opening.date);
  let balance = opening.amount;
  let balanceSum = 0;
  for (let monthIndex = getMonthIndex(opening.date); monthIndex >= aprilIndex; monthIndex -= 1) {
    if (monthIndex < nextCreditIndex) {
      balance -= splits[Math.max(0, monthIndex - firstMonthIndex)].credit;
    }
    balanceSum += Math.max(0, balance);
  }
  return balanceSum;
}

/**
 * The running-balance method: each month's opening balance earns one month's interest. The sum is
 * rounded to the rupee and credited on 31 March, and with the last contribution.
 */
export function buildRunningBalanceLedger(
  schedule: CreditSchedule,
  opening: PassbookBalance,
  annualRate: number,
): Ledger {
  const { firstMonthIndex, splits } = schedule;
  const { date: openingDate, amount: openingBalance } = opening;
  const lastMonthIndex = firstMonthIndex + splits.length - 1;
  const endDate = buildDate(lastMonthIndex, CREDIT_DAY);
  if (openingDate >= endDate) {
    return buildMaturedLedger(opening);
  }

  const monthlyRate = getNominalMonthlyRate(annualRate);
  const firstYearEnd = getFinancialYearEnd(getFinancialYear(openingDate));
  const nextCreditIndex = Math.max(firstMonthIndex, getNextCreditMonthIndex(openingDate));
  const entries: LedgerEntry[] = [];
  let marchIndex = getMonthIndex(firstYearEnd);
  let balance = openingBalance;
  let balanceSum = sumPastBalances(schedule, opening, marchIndex - MONTHS_PER_YEAR + 1);

  for (let monthIndex = getMonthIndex(openingDate); monthIndex < lastMonthIndex; monthIndex += 1) {
    if (monthIndex >= nextCreditIndex) {
      const date = buildDate(monthIndex, CREDIT_DAY);
      const contribution = splits[monthIndex - firstMonthIndex].credit;
      balance += contribution;
      entries.push({ date, contribution, interest: 0, payout: 0, balance });
    }
    if (monthIndex === marchIndex) {
      const yearEnd = buildMonthEnd(monthIndex);
      const interest = roundToRupee(balanceSum * monthlyRate);
      if (interest > 0 && yearEnd > openingDate) {
        balance += interest;
        entries.push({ date: yearEnd, contribution: 0, interest, payout: 0, balance });
      }
      balanceSum = 0;
      marchIndex += MONTHS_PER_YEAR;
    }
    // This month's closing balance is the next month's opening balance.
    balanceSum += balance;
  }

  // The month of settlement is incomplete, so its opening balance earns nothing.
  const interest = roundToRupee((balanceSum - balance) * monthlyRate);
  const contribution = splits[splits.length - 1].credit;
  balance += contribution + interest;
  entries.push({ date: endDate, contribution, interest, payout: 0, balance });
  return { openingDate, openingBalance, entries };
}
