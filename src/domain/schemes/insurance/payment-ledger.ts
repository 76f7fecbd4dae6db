import { buildDate, type IsoDate } from "@/domain/calendar/dates";
import type { Ledger, LedgerEntry } from "@/domain/ledger/ledger";

/** A first payment on `startDate`, then equal renewals at a fixed interval before `endDate`. */
interface PaymentPlan {
  readonly startDate: IsoDate;
  readonly firstPayment: number;
  readonly firstRenewalMonthIndex: number;
  readonly renewalDay: number;
  readonly renewalPayment: number;
  readonly intervalMonths: number;
  readonly endDate: IsoDate;
}

/** For payments that buy a cover or a pension. `balance` is the total paid to date. */
export function buildPaymentLedger(plan: PaymentPlan): Ledger {
  const { startDate, renewalDay, renewalPayment, intervalMonths, endDate } = plan;
  const entries: LedgerEntry[] = [];
  let renewalMonthIndex = plan.firstRenewalMonthIndex;
  let date = startDate;
  let contribution = plan.firstPayment;
  let balance = 0;
  do {
    balance += contribution;
    entries.push({ date, contribution, interest: 0, payout: 0, balance });
    date = buildDate(renewalMonthIndex, renewalDay);
    contribution = renewalPayment;
    renewalMonthIndex += intervalMonths;
  } while (date < endDate);
  entries.push({ date: endDate, contribution: 0, interest: 0, payout: 0, balance });
  return { openingDate: startDate, openingBalance: 0, entries };
}
