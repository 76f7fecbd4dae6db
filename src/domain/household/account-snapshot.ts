import { buildLedger, type LedgerCalculation } from "@/domain/accounts/build-ledger";
import { countDaysBetween, type IsoDate } from "@/domain/calendar/dates";
import {
  countEntriesThrough,
  getBalanceOn,
  getLastEntry,
  type Ledger,
} from "@/domain/ledger/ledger";
import { calculateValidLoan } from "@/domain/loans/calculate-loan";
import { buildLoanLedger } from "@/domain/loans/loan-ledger";
import { getLegalMaturityDate } from "@/domain/schemes/deposits/ppf";

import {
  buildEndEvent,
  buildStartEvent,
  getTimelineLimit,
  listCashFlowEvents,
  type AccountEvent,
} from "./account-events";
import {
  calculateLoanOutflow,
  calculateSchemeOutflow,
  getPaymentIntervalMonths,
} from "./monthly-outflow";

/** An account is `RUNNING` up to and including its end date. */
type AccountStatus = "FUTURE" | "RUNNING" | "ENDED" | "PROJECTION_ENDED";

/** One account on one day. It holds no ledger, so it is small enough to cache. */
export interface AccountSnapshot {
  readonly status: AccountStatus;
  readonly startDate: IsoDate;
  readonly endDate: IsoDate;
  /** The ledger's balance at the close of the day. After `endDate` it is the last balance. */
  readonly balance: number;
  readonly monthlyOutflow: number;
  readonly nextEvent: AccountEvent | null;
  /** The events of the next 12 months in date order, without monthly payments. */
  readonly timelineEvents: readonly AccountEvent[];
}

interface Projection {
  readonly ledger: Ledger;
  readonly monthlyOutflow: number;
}

/** A loan's ledger merges EMIs with prepayments, so its outflow comes from the schedule. */
function buildProjection(calculation: LedgerCalculation, today: IsoDate): Projection {
  if (calculation.type === "HOME_LOAN" || calculation.type === "CAR_LOAN") {
    const { input } = calculation;
    const result = calculateValidLoan(input);
    const ledger = buildLoanLedger(input, result);
    const nextRow = result.schedule.at(countEntriesThrough(ledger.entries, today));
    return { ledger, monthlyOutflow: nextRow ? calculateLoanOutflow(input, nextRow) : 0 };
  }
  const ledger = buildLedger(calculation);
  return { ledger, monthlyOutflow: calculateSchemeOutflow(calculation, ledger, today) };
}

/** A ledger that opens with a passbook balance begins partway through the term. */
function getStartDate({ input }: LedgerCalculation, ledger: Ledger): IsoDate {
  return "passbookBalance" in input && input.passbookBalance ? input.startDate : ledger.openingDate;
}

function getEndDate({ type, input }: LedgerCalculation, ledger: Ledger): IsoDate {
  return type === "PPF" ? getLegalMaturityDate(input) : getLastEntry(ledger).date;
}

function getStatus(
  startDate: IsoDate,
  endDate: IsoDate,
  hasEndEvent: boolean,
  today: IsoDate,
): AccountStatus {
  if (today < startDate) {
    return "FUTURE";
  }
  if (today <= endDate) {
    return "RUNNING";
  }
  return hasEndEvent ? "ENDED" : "PROJECTION_ENDED";
}

export function buildAccountSnapshot(
  calculation: LedgerCalculation,
  today: IsoDate,
): AccountSnapshot {
  const { ledger, monthlyOutflow } = buildProjection(calculation, today);
  const startDate = getStartDate(calculation, ledger);
  const endDate = getEndDate(calculation, ledger);
  const endEvent = buildEndEvent(calculation.type, ledger, endDate);
  const status = getStatus(startDate, endDate, endEvent !== null, today);
  const limitDate = getTimelineLimit(today);

  const events = listCashFlowEvents(ledger, today, limitDate);
  if (status === "FUTURE") {
    events.unshift(buildStartEvent(ledger));
  }
  if (endEvent && status !== "ENDED") {
    events.push(endEvent);
  }
  const isPaidMonthly = getPaymentIntervalMonths(calculation) === 1;
  return {
    status,
    startDate,
    endDate,
    balance: getBalanceOn(ledger, today),
    monthlyOutflow: status === "RUNNING" ? monthlyOutflow : 0,
    nextEvent: events.at(0) ?? null,
    timelineEvents: events.filter(
      ({ kind, date }) => date < limitDate && !(kind === "PAYMENT" && isPaidMonthly),
    ),
  };
}

/** The elapsed share of a running account's term, from 0 to 1. */
export function calculateTermProgress(
  { startDate, endDate }: AccountSnapshot,
  today: IsoDate,
): number {
  return today >= endDate
    ? 1
    : countDaysBetween(startDate, today) / countDaysBetween(startDate, endDate);
}
