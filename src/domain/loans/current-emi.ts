import { getYearMonth, type IsoDate } from "@/domain/calendar/dates";

import type { LoanInput } from "./loan-input";
import { getEmiNumber } from "./loan-schedule";
import { simulateLoan } from "./simulate-loan";

/** The EMI in the month of `today`, or null if the loan is not running. It builds no schedule. */
export function calculateCurrentEmi(input: LoanInput, today: IsoDate): number | null {
  const emiNumber = getEmiNumber(input.startMonth, getYearMonth(today));
  const { states, finalState } = simulateLoan(input);
  const currentState = states.filter(({ month }) => month < emiNumber).at(-1);
  return currentState && emiNumber <= finalState.lastMonth ? currentState.emi : null;
}
