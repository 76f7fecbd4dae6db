import type { LedgerCalculation } from "@/domain/accounts/build-ledger";
import { MONTHS_PER_YEAR, type IsoDate } from "@/domain/calendar/dates";
import { INTERVAL_MONTHS } from "@/domain/calendar/frequency";
import { countEntriesThrough, type Ledger } from "@/domain/ledger/ledger";
import { isRecurring } from "@/domain/loans/loan-events";
import type { LoanInput } from "@/domain/loans/loan-input";
import type { ScheduleRow } from "@/domain/loans/loan-schedule";
import { calculateEmployeeEpfForMonth } from "@/domain/schemes/retirement/epf";

/** The months between payments into the account. 1 for an account with a single payment. */
export function getPaymentIntervalMonths({ type, input }: LedgerCalculation): number {
  if (type === "PMJJB" || type === "PMSB") {
    return MONTHS_PER_YEAR;
  }
  return "frequency" in input && input.frequency !== "ONE_TIME"
    ? INTERVAL_MONTHS[input.frequency]
    : 1;
}

/** The next payment, spread over its interval. For EPF it is the employee's share only. */
export function calculateSchemeOutflow(
  calculation: LedgerCalculation,
  { entries }: Ledger,
  today: IsoDate,
): number {
  if (calculation.type === "EPF") {
    return calculateEmployeeEpfForMonth(calculation.input, today);
  }
  for (let index = countEntriesThrough(entries, today); index < entries.length; index += 1) {
    if (entries[index].contribution > 0) {
      return entries[index].contribution / getPaymentIntervalMonths(calculation);
    }
  }
  return 0;
}

/**
 * The EMI of `nextRow`, plus each recurring prepayment that is due within its interval, spread over
 * that interval. It never exceeds the sum that would close the loan.
 */
export function calculateLoanOutflow({ prepayments }: LoanInput, nextRow: ScheduleRow): number {
  const monthlyPrepayment = prepayments
    .filter(isRecurring)
    .filter(({ month, frequency }) => month < nextRow.month + INTERVAL_MONTHS[frequency])
    .reduce((total, { amount, frequency }) => total + amount / INTERVAL_MONTHS[frequency], 0);
  return nextRow.payment + Math.min(monthlyPrepayment, nextRow.prepayment + nextRow.balance);
}
