import type { LedgerType } from "@/domain/accounts/build-ledger";
import { addYears, type IsoDate } from "@/domain/calendar/dates";
import { countEntriesThrough, getLastEntry, type Ledger } from "@/domain/ledger/ledger";

import { ACCOUNT_TRAITS } from "./account-kinds";

export interface AccountEvent {
  /** `END` is a maturity, a loan's last payment, a retirement, the end of a cover or a depletion. */
  readonly kind: "START" | "PAYMENT" | "PAYOUT" | "END";
  readonly date: IsoDate;
  /** 0 if no money moves. */
  readonly amount: number;
}

/** The first date after the timeline's 12 months. */
export function getTimelineLimit(today: IsoDate): IsoDate {
  return addYears(today, 1);
}

/** `null` if `endDate` only ends a projection. */
export function buildEndEvent(
  type: LedgerType,
  ledger: Ledger,
  endDate: IsoDate,
): AccountEvent | null {
  const { balanceRole, isOpenEnded } = ACCOUNT_TRAITS[type];
  const { balance, contribution } = getLastEntry(ledger);
  if (isOpenEnded && balance > 0) {
    return null;
  }
  if (balanceRole === "DEBT") {
    return { kind: "END", date: endDate, amount: contribution };
  }
  return { kind: "END", date: endDate, amount: isInflow(type, "END") ? balance : 0 };
}

/**
 * The payments and payouts from `today` up to, but excluding, `limitDate`. A payment on the opening
 * date or in the last entry belongs to the `START` or `END` event instead.
 */
export function listCashFlowEvents(
  { entries, openingDate }: Ledger,
  today: IsoDate,
  limitDate: IsoDate,
): AccountEvent[] {
  const events: AccountEvent[] = [];
  let index = countEntriesThrough(entries, today);
  while (index > 0 && entries[index - 1].date === today) {
    index -= 1;
  }
  for (; index < entries.length && entries[index].date < limitDate; index += 1) {
    const { date, contribution, payout } = entries[index];
    if (contribution > 0 && date !== openingDate && index < entries.length - 1) {
      events.push({ kind: "PAYMENT", date, amount: contribution });
    }
    if (payout > 0) {
      events.push({ kind: "PAYOUT", date, amount: payout });
    }
  }
  return events;
}

export function buildStartEvent({ entries, openingDate }: Ledger): AccountEvent {
  const openingEntry = entries.find(
    ({ date, contribution }) => date === openingDate && contribution > 0,
  );
  return { kind: "START", date: openingDate, amount: openingEntry?.contribution ?? 0 };
}

/** Whether the holder receives the amount of an event of `kind`. */
export function isInflow(type: LedgerType, kind: AccountEvent["kind"]): boolean {
  const isPaidOutAtEnd = ACCOUNT_TRAITS[type].balanceRole === "SAVINGS" || type === "GRATUITY";
  return kind === "PAYOUT" || (kind === "END" && isPaidOutAtEnd);
}
