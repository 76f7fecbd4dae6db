import { calculateLoan } from "@/domain/loans/calculate-loan";
import type { LoanInput } from "@/domain/loans/loan-input";
import type { LoanIssue } from "@/domain/loans/loan-issue";
import type { IconName } from "@/shared/components/icon";
import { formatMonth } from "@/shared/format/dates";
import { formatCount, formatRupees } from "@/shared/format/numbers";
import type { Tone } from "@/shared/theme/tones";

import { describeLoanIssue } from "../describe-loan-issue";

interface EventPreview {
  readonly tone: Tone;
  readonly icon: IconName;
  readonly message: string;
}

/** What the row at `loan[list][index]` does to the loan, or why it is impossible. */
export function previewEvent(
  loan: LoanInput,
  list: LoanIssue["list"],
  index: number,
): EventPreview {
  const outcome = calculateLoan(loan);
  if (outcome.isValid) {
    const { schedule, revisedEndMonth, totalInterest } = outcome.result;
    const nextRow = schedule.at(loan[list][index].month);
    const ending = `in ${formatMonth(revisedEndMonth)}, with ${formatRupees(totalInterest)} of interest in all`;
    const message = nextRow
      ? `The next EMI is ${formatRupees(nextRow.payment)}. The loan ends ${ending}.`
      : `This closes the loan ${ending}.`;
    return { tone: "primary", icon: "calendar-check-outline", message };
  }

  const rowIssue = outcome.issues.find((issue) => issue.list === list && issue.index === index);
  if (rowIssue) {
    const message = describeLoanIssue(rowIssue, loan.startMonth);
    return { tone: "danger", icon: "alert-circle-outline", message };
  }
  return {
    tone: "warning",
    icon: "alert-outline",
    message: `This fits, but ${formatCount(outcome.issues.length, "other row")} will be marked for you to fix.`,
  };
}
