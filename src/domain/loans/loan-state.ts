import type { LoanInput } from "./loan-input";

/** A solved tenure this close above a whole month is float error, not another EMI. */
const TENURE_TOLERANCE_MONTHS = 1e-4;

/**
 * A loan just after the EMI of `month`, with the terms that hold until its next event. That month's
 * events update it in place, since a copy for each event costs more than the whole schedule.
 */
export interface LoanState {
  readonly month: number;
  /** The interest of months 1 to `month`. */
  readonly interestPaid: number;
  lastMonth: number;
  monthlyRate: number;
  emi: number;
  /**
   * The principal part of the next EMI, which grows by `monthlyRate` each month. Deriving it as
   * `emi - interest` would lose half its digits at 50% over 480 months.
   */
  nextPrincipal: number;
  balance: number;
  /** The sum prepaid in `month`. */
  prepayment: number;
}

export function getMonthlyRate(annualRate: number): number {
  return annualRate / 1200;
}

/** ((1 + r)^n - 1) / r: the principal that n EMIs repay, per rupee that the first one repays. */
function calculateAnnuityFactor(monthlyRate: number, monthCount: number): number {
  return monthlyRate === 0 || monthCount === 1
    ? monthCount
    : Math.expm1(monthCount * Math.log1p(monthlyRate)) / monthlyRate;
}

/** The number of EMIs that clear `balance`, where the first repays a positive `nextPrincipal`. */
export function countRemainingMonths(
  balance: number,
  nextPrincipal: number,
  monthlyRate: number,
): number {
  const annuityFactor = balance / nextPrincipal;
  const exactMonths =
    monthlyRate === 0
      ? annuityFactor
      : Math.log1p(annuityFactor * monthlyRate) / Math.log1p(monthlyRate);
  return Math.max(1, Math.ceil(exactMonths - TENURE_TOLERANCE_MONTHS));
}

/** Sets the EMI that clears the balance in `state.lastMonth`. */
export function updateEmi(state: LoanState): void {
  const { balance, monthlyRate, month, lastMonth } = state;
  state.nextPrincipal = balance / calculateAnnuityFactor(monthlyRate, lastMonth - month);
  state.emi = state.nextPrincipal + balance * monthlyRate;
}

export function buildOpeningState({ principal, annualRate, tenureMonths }: LoanInput): LoanState {
  const state = {
    month: 0,
    interestPaid: 0,
    lastMonth: tenureMonths,
    monthlyRate: getMonthlyRate(annualRate),
    emi: 0,
    nextPrincipal: 0,
    balance: principal,
    prepayment: 0,
  };
  updateEmi(state);
  return state;
}

/** A new state with every EMI through `month` paid. `month` must precede `state.lastMonth`. */
export function advanceToMonth(state: LoanState, month: number): LoanState {
  const { lastMonth, monthlyRate, emi, nextPrincipal } = state;
  const monthCount = month - state.month;
  const principalRepaid = nextPrincipal * calculateAnnuityFactor(monthlyRate, monthCount);
  return {
    month,
    interestPaid: state.interestPaid + (emi * monthCount - principalRepaid),
    lastMonth,
    monthlyRate,
    emi,
    nextPrincipal: nextPrincipal + principalRepaid * monthlyRate,
    balance: state.balance - principalRepaid,
    prepayment: 0,
  };
}

/** The interest of the whole loan, if no event follows `state`. */
export function calculateTotalInterest(state: LoanState): number {
  if (state.month === state.lastMonth) {
    return state.interestPaid;
  }
  const { interestPaid, balance } = advanceToMonth(state, state.lastMonth - 1);
  return interestPaid + balance * state.monthlyRate;
}
