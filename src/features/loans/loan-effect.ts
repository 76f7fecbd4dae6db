import type { LoanResult } from "@/domain/loans/calculate-loan";
import { isRecurring } from "@/domain/loans/loan-events";
import type { LoanInput } from "@/domain/loans/loan-input";
import { roundToRupee } from "@/domain/money/rounding";
import { formatRupees } from "@/shared/format/numbers";

/** In rupees. A smaller difference in interest is not reported. */
const MIN_INTEREST_CHANGE = 1;

/** A negative change is a saving. */
export interface LoanEffect {
  /** Singular: "prepayment". */
  readonly causeNoun: string;
  readonly isPlural: boolean;
  readonly interestChange: number;
  readonly monthChange: number;
}

/** `prepaymentSavings`, or `null` if its interest is negative or negligible. */
export function getSignificantSavings({
  prepaymentSavings,
}: LoanResult): LoanResult["prepaymentSavings"] {
  return prepaymentSavings && prepaymentSavings.interest >= MIN_INTEREST_CHANGE
    ? prepaymentSavings
    : null;
}

/** What the prepayments save, or else what all events change. `null` if nothing changes. */
export function findLoanEffect(
  { prepayments, rateChanges, tenureMonths }: LoanInput,
  result: LoanResult,
): LoanEffect | null {
  const savings = getSignificantSavings(result);
  if (savings) {
    return {
      causeNoun: "prepayment",
      isPlural: prepayments.length > 1 || prepayments.some(isRecurring),
      interestChange: -savings.interest,
      monthChange: -savings.months,
    };
  }
  const interestChange = result.totalInterest - result.originalInterest;
  if (Math.abs(interestChange) < MIN_INTEREST_CHANGE) {
    return null;
  }
  return {
    causeNoun: prepayments.length === 0 ? "rate change" : "change",
    isPlural: prepayments.length + rateChanges.length > 1,
    interestChange,
    monthChange: result.totalMonths - tenureMonths,
  };
}

/** Splits the change in interest between its two causes. `null` unless both have an effect. */
export function describeInterestSplit(result: LoanResult): string | null {
  const savings = getSignificantSavings(result);
  if (!savings) {
    return null;
  }
  // Rounded terms make the displayed amounts add up.
  const rateCost =
    roundToRupee(result.totalInterest) +
    roundToRupee(savings.interest) -
    roundToRupee(result.originalInterest);
  if (Math.abs(rateCost) < MIN_INTEREST_CHANGE) {
    return null;
  }
  const rateEffect = `${rateCost > 0 ? "add" : "save"} ${formatRupees(Math.abs(rateCost))}`;
  return `Rate changes ${rateEffect} in interest, and prepayments save ${formatRupees(savings.interest)}.`;
}
