import { MAX_LOAN_MONTHS } from "@/domain/limits";

import type { Prepayment, RateChange } from "./loan-input";
import type { LoanIssueCause } from "./loan-issue";
import { countRemainingMonths, getMonthlyRate, updateEmi, type LoanState } from "./loan-state";

/** A prepayment within this many rupees of the balance closes the loan. */
const CLOSING_TOLERANCE = 1;

/** Pays at most the balance. */
export function applyPrepayment(
  state: LoanState,
  { amount, mode }: Pick<Prepayment, "amount" | "mode">,
): void {
  if (amount === 0) {
    return;
  }
  if (amount >= state.balance - CLOSING_TOLERANCE) {
    state.prepayment += state.balance;
    state.balance = 0;
    state.lastMonth = state.month;
    return;
  }
  state.prepayment += amount;
  state.balance -= amount;
  if (mode === "REDUCE_EMI") {
    updateEmi(state);
  } else {
    state.nextPrincipal += amount * state.monthlyRate;
    state.lastMonth =
      state.month + countRemainingMonths(state.balance, state.nextPrincipal, state.monthlyRate);
  }
}

/** Updates `state`, or leaves it unchanged and returns why `prepayment` is impossible. */
export function applyOneTimePrepayment(
  state: LoanState,
  prepayment: Prepayment,
): LoanIssueCause | null {
  if (prepayment.amount > state.balance + CLOSING_TOLERANCE) {
    return { code: "EXCEEDS_BALANCE", balance: state.balance };
  }
  applyPrepayment(state, prepayment);
  return null;
}

/** The principal part of an unchanged EMI at `monthlyRate`. */
function calculatePrincipalAtRate(state: LoanState, monthlyRate: number): number {
  return state.nextPrincipal - state.balance * (monthlyRate - state.monthlyRate);
}

function changeRateAndTenure(state: LoanState, monthlyRate: number): LoanIssueCause | null {
  const { month, balance, emi } = state;
  const nextPrincipal = calculatePrincipalAtRate(state, monthlyRate);
  if (nextPrincipal <= 0) {
    return { code: "EMI_BELOW_INTEREST", emi, interest: balance * monthlyRate };
  }
  const totalMonths = month + countRemainingMonths(balance, nextPrincipal, monthlyRate);
  if (totalMonths > MAX_LOAN_MONTHS) {
    return { code: "TENURE_TOO_LONG", totalMonths };
  }
  state.monthlyRate = monthlyRate;
  state.nextPrincipal = nextPrincipal;
  state.lastMonth = totalMonths;
  return null;
}

function changeRateAndEmi(state: LoanState, monthlyRate: number): void {
  const isRateRise = monthlyRate > state.monthlyRate;
  const oldEmi = state.emi;
  const oldEmiPrincipal = calculatePrincipalAtRate(state, monthlyRate);
  state.monthlyRate = monthlyRate;
  updateEmi(state);
  // A rate rise never lowers the EMI, which a small rise over a rounded-up tenure would do.
  if (isRateRise && state.emi < oldEmi) {
    state.emi = oldEmi;
    state.nextPrincipal = oldEmiPrincipal;
  }
}

/** Updates `state`, or leaves it unchanged and returns why the rate change is impossible. */
export function applyRateChange(
  state: LoanState,
  { rate, mode }: RateChange,
): LoanIssueCause | null {
  const monthlyRate = getMonthlyRate(rate);
  if (monthlyRate === state.monthlyRate) {
    return null;
  }
  if (mode === "KEEP_EMI") {
    return changeRateAndTenure(state, monthlyRate);
  }
  changeRateAndEmi(state, monthlyRate);
  return null;
}
