/** Why a row cannot apply, with the figures that its message names. */
export type LoanIssueCause =
  /** No EMI follows the row's month. `lastMonth` is the number of the loan's last month. */
  | { readonly code: "AFTER_LOAN_END"; readonly lastMonth: number }
  /** A one-time prepayment is more than ₹1 above `balance`. */
  | { readonly code: "EXCEEDS_BALANCE"; readonly balance: number }
  /** Another rate change has the same month. */
  | { readonly code: "DUPLICATE_MONTH" }
  /** `KEEP_EMI`: the monthly `interest` at the new rate is at least `emi`. */
  | { readonly code: "EMI_BELOW_INTEREST"; readonly emi: number; readonly interest: number }
  /** `KEEP_EMI`: the loan would run for `totalMonths`, which is above `MAX_LOAN_MONTHS`. */
  | { readonly code: "TENURE_TOO_LONG"; readonly totalMonths: number };

export type LoanIssue = LoanIssueCause & {
  readonly list: "prepayments" | "rateChanges";
  /** The row's index in `list`, as entered. */
  readonly index: number;
};
