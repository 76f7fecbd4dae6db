import { buildYearMonth, getMonthIndex, type YearMonth } from "@/domain/calendar/dates";

import type { LoanState } from "./loan-state";

/** One month of a loan, in unrounded rupees. */
export interface ScheduleRow {
  /** 1 for the first EMI. */
  readonly month: number;
  /** `principal + interest`: the EMI, or in the last month the sum that clears the balance. */
  readonly payment: number;
  readonly principal: number;
  readonly interest: number;
  readonly prepayment: number;
  /** After `payment` and `prepayment`. */
  readonly balance: number;
}

/** The calendar month of EMI number `month`. */
export function getEmiMonth(startMonth: YearMonth, month: number): YearMonth {
  return buildYearMonth(getMonthIndex(startMonth) + month - 1);
}

/** The inverse of `getEmiMonth`. Below 1 for a `calendarMonth` before `startMonth`. */
export function getEmiNumber(startMonth: YearMonth, calendarMonth: YearMonth): number {
  return getMonthIndex(calendarMonth) - getMonthIndex(startMonth) + 1;
}

/** Fills in the months between consecutive `states`, and from the last state to the loan's end. */
export function buildSchedule(states: readonly LoanState[]): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  states.forEach((state, index) => {
    const nextState = states.at(index + 1);
    const endMonth = nextState?.month ?? state.lastMonth;
    const { emi: payment, monthlyRate } = state;
    let { balance, nextPrincipal: principal } = state;

    for (let month = state.month + 1; month < endMonth; month += 1) {
      const interest = balance * monthlyRate;
      balance -= principal;
      rows.push({ month, payment, principal, interest, prepayment: 0, balance });
      principal += principal * monthlyRate;
    }

    const month = endMonth;
    const interest = balance * monthlyRate;
    if (nextState) {
      const { prepayment } = nextState;
      rows.push({ month, payment, principal, interest, prepayment, balance: nextState.balance });
    } else if (month > state.month) {
      const lastPayment = balance + interest;
      rows.push({
        month,
        payment: lastPayment,
        principal: balance,
        interest,
        prepayment: 0,
        balance: 0,
      });
    }
  });
  return rows;
}
