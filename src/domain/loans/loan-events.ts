import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { INTERVAL_MONTHS } from "@/domain/calendar/frequency";
import { MAX_LOAN_MONTHS } from "@/domain/limits";

import { PREPAYMENT_MODES, type LoanInput, type Prepayment, type RateChange } from "./loan-input";

/** `index` is the row's index in its input list. A recurring event merges rows, so it has none. */
export type LoanEvent =
  | { readonly kind: "ONE_TIME"; readonly row: Prepayment; readonly index: number }
  | { readonly kind: "RECURRING"; readonly row: Omit<Prepayment, "frequency"> }
  | { readonly kind: "RATE_CHANGE"; readonly row: RateChange; readonly index: number };

const MODE_ORDER = { REDUCE_EMI: 0, REDUCE_TENURE: 1 };

function comparePrepayments(first: Prepayment, second: Prepayment): number {
  return (
    first.month - second.month ||
    MODE_ORDER[first.mode] - MODE_ORDER[second.mode] ||
    first.amount - second.amount
  );
}

/**
 * At most one event a month, for all the recurring rows of `mode`. Every interval divides a year,
 * so a row marks only its first 12 months, and each month then adds the amount of a year earlier.
 */
function mergeRecurringPrepayments(
  rows: readonly Prepayment[],
  mode: Prepayment["mode"],
  monthLimit: number,
): LoanEvent[] {
  const matchingRows = rows.filter((row) => row.mode === mode).filter(isRecurring);
  if (matchingRows.length === 0) {
    return [];
  }
  const amountByMonth = new Array<number>(monthLimit).fill(0);
  for (const { month: firstMonth, amount, frequency } of matchingRows) {
    const interval = INTERVAL_MONTHS[frequency];
    const firstYearLimit = Math.min(firstMonth + MONTHS_PER_YEAR, monthLimit);
    for (let month = firstMonth; month < firstYearLimit; month += interval) {
      amountByMonth[month] += amount;
    }
  }
  const events: LoanEvent[] = [];
  for (let month = 1; month < monthLimit; month += 1) {
    if (month > MONTHS_PER_YEAR) {
      amountByMonth[month] += amountByMonth[month - MONTHS_PER_YEAR];
    }
    if (amountByMonth[month] > 0) {
      events.push({ kind: "RECURRING", row: { month, amount: amountByMonth[month], mode } });
    }
  }
  return events;
}

export function isRecurring(
  row: Prepayment,
): row is Prepayment & { frequency: keyof typeof INTERVAL_MONTHS } {
  return row.frequency !== "ONE_TIME";
}

/** Every event in the order that it applies, which does not depend on the order of entry. */
export function listLoanEvents({ prepayments, rateChanges, tenureMonths }: LoanInput): LoanEvent[] {
  const sortedPrepayments = prepayments
    .map((row, index) => ({ row, index }))
    .sort((first, second) => comparePrepayments(first.row, second.row));
  const sortedRows = sortedPrepayments.map(({ row }) => row);
  const monthLimit = Math.max(tenureMonths, MAX_LOAN_MONTHS);

  const oneTimeEvents = sortedPrepayments
    .filter(({ row }) => !isRecurring(row))
    .map(({ row, index }): LoanEvent => ({ kind: "ONE_TIME", row, index }));
  const recurringEventLists = PREPAYMENT_MODES.map((mode) =>
    mergeRecurringPrepayments(sortedRows, mode, monthLimit),
  );
  const rateEvents = rateChanges.map((row, index): LoanEvent => ({
    kind: "RATE_CHANGE",
    row,
    index,
  }));
  // The sort is stable, so a month keeps this order: one-time, recurring, rate change.
  return oneTimeEvents
    .concat(...recurringEventLists, rateEvents)
    .sort((first, second) => first.row.month - second.row.month);
}
