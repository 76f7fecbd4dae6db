import type { YearMonth } from "@/domain/calendar/dates";

import type { LoanInput } from "./loan-input";
import type { LoanIssue } from "./loan-issue";
import { buildSchedule, getEmiMonth, type ScheduleRow } from "./loan-schedule";
import { calculateTotalInterest, type LoanState } from "./loan-state";
import { simulateLoan } from "./simulate-loan";

interface EmiChange {
  /** The number of the first month that pays `emi`. */
  readonly month: number;
  readonly emi: number;
}

/** Measured against the same loan, with its rate changes and without its prepayments. */
interface PrepaymentSavings {
  readonly interest: number;
  readonly months: number;
}

export interface LoanResult {
  /** The EMI of month 1. */
  readonly emi: number;
  readonly emiChanges: readonly EmiChange[];
  readonly totalInterest: number;
  /** Principal and interest, prepayments included. */
  readonly totalPaid: number;
  readonly totalMonths: number;
  /** The total interest without any prepayment or rate change. */
  readonly originalInterest: number;
  readonly originalEndMonth: YearMonth;
  readonly revisedEndMonth: YearMonth;
  /** `null` without prepayments, or if a `KEEP_EMI` rate change is impossible without them. */
  readonly prepaymentSavings: PrepaymentSavings | null;
  readonly schedule: readonly ScheduleRow[];
}

export type LoanOutcome =
  | { readonly isValid: true; readonly result: LoanResult }
  | { readonly isValid: false; readonly issues: readonly LoanIssue[] };

function listEmiChanges(states: readonly LoanState[]): EmiChange[] {
  const changes: EmiChange[] = [];
  for (let index = 1; index < states.length; index += 1) {
    const { month, lastMonth, emi } = states[index];
    if (emi !== states[index - 1].emi && month < lastMonth) {
      changes.push({ month: month + 1, emi });
    }
  }
  return changes;
}

function calculatePrepaymentSavings(
  input: LoanInput,
  totalInterest: number,
  totalMonths: number,
): PrepaymentSavings | null {
  if (input.prepayments.length === 0) {
    return null;
  }
  const { finalState, issues } = simulateLoan({ ...input, prepayments: [] });
  if (issues.some(({ code }) => code !== "AFTER_LOAN_END")) {
    return null;
  }
  return {
    interest: calculateTotalInterest(finalState) - totalInterest,
    months: finalState.lastMonth - totalMonths,
  };
}

/** The result, or one issue for each impossible row. `input` must satisfy `loanInputSchema`. */
export function calculateLoan(input: LoanInput): LoanOutcome {
  const { states, finalState, issues } = simulateLoan(input);
  if (issues.length > 0) {
    return { isValid: false, issues };
  }
  const totalInterest = calculateTotalInterest(finalState);
  const totalMonths = finalState.lastMonth;
  return {
    isValid: true,
    result: {
      emi: states[0].emi,
      emiChanges: listEmiChanges(states),
      totalInterest,
      totalPaid: input.principal + totalInterest,
      totalMonths,
      originalInterest: calculateTotalInterest(states[0]),
      originalEndMonth: getEmiMonth(input.startMonth, input.tenureMonths),
      revisedEndMonth: getEmiMonth(input.startMonth, totalMonths),
      prepaymentSavings: calculatePrepaymentSavings(input, totalInterest, totalMonths),
      schedule: buildSchedule(states),
    },
  };
}

/** The result of a loan that passed its form. Throws if `input` has an impossible row. */
export function calculateValidLoan(input: LoanInput): LoanResult {
  const outcome = calculateLoan(input);
  if (!outcome.isValid) {
    throw new Error(`Expected a valid loan, got issues=${JSON.stringify(outcome.issues)}`);
  }
  return outcome.result;
}
