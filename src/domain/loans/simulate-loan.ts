import { applyOneTimePrepayment, applyPrepayment, applyRateChange } from "./event-rules";
import { isRecurring, listLoanEvents, type LoanEvent } from "./loan-events";
import type { LoanInput, RateChange } from "./loan-input";
import type { LoanIssue, LoanIssueCause } from "./loan-issue";
import { advanceToMonth, buildOpeningState, type LoanState } from "./loan-state";

interface LoanSimulation {
  /** The opening state, then the closing state of each month that has an event. */
  readonly states: readonly LoanState[];
  readonly finalState: LoanState;
  readonly issues: readonly LoanIssue[];
}

function findDuplicateMonths(rateChanges: readonly RateChange[]): Set<number> {
  const seenMonths = new Set<number>();
  const duplicateMonths = new Set<number>();
  for (const { month } of rateChanges) {
    if (seenMonths.has(month)) {
      duplicateMonths.add(month);
    }
    seenMonths.add(month);
  }
  return duplicateMonths;
}

function applyEvent(
  state: LoanState,
  event: LoanEvent,
  duplicateRateMonths: ReadonlySet<number>,
): LoanIssueCause | null {
  if (event.row.month >= state.lastMonth) {
    return { code: "AFTER_LOAN_END", lastMonth: state.lastMonth };
  }
  switch (event.kind) {
    case "ONE_TIME":
      return applyOneTimePrepayment(state, event.row);
    case "RECURRING":
      applyPrepayment(state, event.row);
      return null;
    case "RATE_CHANGE":
      return duplicateRateMonths.has(event.row.month)
        ? { code: "DUPLICATE_MONTH" }
        : applyRateChange(state, event.row);
  }
}

/** Applies the events in order. An impossible row is reported and skipped. */
export function simulateLoan(input: LoanInput): LoanSimulation {
  const duplicateRateMonths = findDuplicateMonths(input.rateChanges);
  let state = buildOpeningState(input);
  const states = [state];
  const issues: LoanIssue[] = [];

  for (const event of listLoanEvents(input)) {
    const { month } = event.row;
    if (month > state.month && month < state.lastMonth) {
      state = advanceToMonth(state, month);
      states.push(state);
    }
    const cause = applyEvent(state, event, duplicateRateMonths);
    if (cause && event.kind !== "RECURRING") {
      const list = event.kind === "ONE_TIME" ? "prepayments" : "rateChanges";
      issues.push({ list, index: event.index, ...cause });
    }
  }

  // A recurring row is impossible only if the loan ends before its first payment.
  const { lastMonth, month: lastEventMonth } = state;
  input.prepayments.forEach((row, index) => {
    if (row.month >= lastMonth && row.month > lastEventMonth && isRecurring(row)) {
      issues.push({ list: "prepayments", index, code: "AFTER_LOAN_END", lastMonth });
    }
  });
  return { states, finalState: state, issues };
}
