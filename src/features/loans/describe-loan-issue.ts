import type { YearMonth } from "@/domain/calendar/dates";
import { MAX_LOAN_MONTHS } from "@/domain/limits";
import type { LoanIssueCause } from "@/domain/loans/loan-issue";
import { formatCount, formatRupees } from "@/shared/format/numbers";

import { formatLoanMonth } from "./loan-month";

export function describeLoanIssue(issue: LoanIssueCause, startMonth: YearMonth): string {
  switch (issue.code) {
    case "AFTER_LOAN_END":
      return `The loan ends in ${formatLoanMonth(startMonth, issue.lastMonth)}. Choose an earlier month.`;
    case "EXCEEDS_BALANCE":
      return `Only ${formatRupees(issue.balance)} is left to repay by then. Enter that or less.`;
    case "DUPLICATE_MONTH":
      return "This month has another rate change. Keep only one.";
    case "EMI_BELOW_INTEREST":
      return `Your ${formatRupees(issue.emi)} EMI wouldn’t cover the monthly interest of ${formatRupees(issue.interest)}. Choose “Change EMI”.`;
    case "TENURE_TOO_LONG":
      return `At the same EMI the loan would take ${formatCount(issue.totalMonths, "month")}, and the limit is ${MAX_LOAN_MONTHS}. Choose “Change EMI”.`;
  }
}
