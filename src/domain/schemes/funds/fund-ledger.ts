import {
  addMonths,
  buildDate,
  countMonthsBetween,
  getDayOfMonth,
  getMonthIndex,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import type { Ledger, LedgerEntry } from "@/domain/ledger/ledger";
import { buildMaturedLedger, type PassbookBalance } from "@/domain/schemes/passbook-balance";

/** The cash flows of a market-linked account. Each falls at the start of a month of the term. */
interface FundPlan {
  readonly startDate: IsoDate;
  readonly years: number;
  /** Growth per month, as a fraction. */
  readonly monthlyRate: number;
  readonly passbookBalance: PassbookBalance | null;
  /** Invested once, on `startDate`. */
  readonly principal?: number;
  readonly monthlyInstalment?: number;
  readonly monthlyWithdrawal?: number;
  /** Raises the instalment and the withdrawal after every 12 months. */
  readonly stepUpPercent?: number;
}

// A smaller remainder after a withdrawal is floating-point error.
const HALF_PAISA = 0.005;

/** Months from `startDate` to `date`, with the last part month as a fraction of its days. */
function countFractionalMonths(startDate: IsoDate, date: IsoDate): number {
  const monthCount = countMonthsBetween(startDate, date);
  const periodStart = Date.parse(addMonths(startDate, monthCount));
  const periodEnd = Date.parse(addMonths(startDate, monthCount + 1));
  return monthCount + (Date.parse(date) - periodStart) / (periodEnd - periodStart);
}

/** The entries from `firstOffset` to `lastOffset` months after `startDate`. */
function listFundEntries(
  plan: FundPlan,
  opening: PassbookBalance,
  firstOffset: number,
  lastOffset: number,
): LedgerEntry[] {
  const { startDate, monthlyRate } = plan;
  const { principal = 0, monthlyInstalment = 0, monthlyWithdrawal = 0, stepUpPercent = 0 } = plan;
  const startMonthIndex = getMonthIndex(startDate);
  const startDay = getDayOfMonth(startDate);
  const anniversaryMonth = getMonthIndex(opening.date) % MONTHS_PER_YEAR;
  const monthsToFirstEntry = firstOffset - countFractionalMonths(startDate, opening.date);
  const entries: LedgerEntry[] = [];
  let balance = opening.amount;
  let interest = balance * ((1 + monthlyRate) ** monthsToFirstEntry - 1);
  let instalment = 0;
  let withdrawal = 0;

  for (let offset = firstOffset; offset < lastOffset; offset += 1) {
    const monthIndex = startMonthIndex + offset;
    const date = buildDate(monthIndex, startDay);
    if (offset === firstOffset || offset % MONTHS_PER_YEAR === 0) {
      const stepUpFactor = (1 + stepUpPercent / 100) ** Math.floor(offset / MONTHS_PER_YEAR);
      instalment = monthlyInstalment * stepUpFactor;
      withdrawal = monthlyWithdrawal * stepUpFactor;
    }

    balance += interest;
    // `groupByTermYear` needs an anniversary's growth and cash flow as separate entries.
    if (monthIndex % MONTHS_PER_YEAR === anniversaryMonth && offset > firstOffset) {
      entries.push({ date, contribution: 0, interest, payout: 0, balance });
      interest = 0;
    }

    const contribution = offset === 0 ? principal + instalment : instalment;
    balance += contribution;
    if (withdrawal > 0 && balance - withdrawal < HALF_PAISA) {
      entries.push({ date, contribution, interest, payout: balance, balance: 0 });
      return entries;
    }
    balance -= withdrawal;
    entries.push({ date, contribution, interest, payout: withdrawal, balance });
    interest = balance * monthlyRate;
  }

  const date = addMonths(startDate, lastOffset);
  entries.push({ date, contribution: 0, interest, payout: 0, balance: balance + interest });
  return entries;
}

/**
 * One entry a month: the growth of the month that ended, then the new month's cash flow.
 * The ledger ends early at a withdrawal that depletes the balance.
 */
export function buildFundLedger(plan: FundPlan): Ledger {
  const { startDate, passbookBalance } = plan;
  const opening = passbookBalance ?? { date: startDate, amount: 0 };
  const firstOffset = passbookBalance
    ? Math.max(0, countMonthsBetween(startDate, passbookBalance.date) + 1)
    : 0;
  const lastOffset = Math.round(plan.years * MONTHS_PER_YEAR);
  if (firstOffset > lastOffset) {
    return buildMaturedLedger(opening);
  }
  return {
    openingDate: opening.date,
    openingBalance: opening.amount,
    entries: listFundEntries(plan, opening, firstOffset, lastOffset),
  };
}
