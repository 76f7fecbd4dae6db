import type { LedgerCalculation } from "@/domain/accounts/build-ledger";
import type { CalculationOf } from "@/domain/accounts/calculation";
import { getYear, MONTHS_PER_YEAR, type IsoDate } from "@/domain/calendar/dates";

/** A fund with a goal keeps its term, because the investment is solved from it. */
function truncateFundTerm<Type extends "SIP" | "LUMPSUM" | "SWP" | "ELSS">(
  { type, input }: CalculationOf<Type>,
  maxYears: number,
): CalculationOf<Type> {
  const hasGoal = "goalAmount" in input && input.goalAmount !== null;
  return {
    type,
    input: { ...input, years: hasGoal ? input.years : Math.min(input.years, maxYears) },
  };
}

/**
 * `calculation` with a long term cut off soon after `limitDate`, which makes its ledger cheaper to
 * build. Entries before `limitDate` are unchanged.
 */
export function truncateTerm(
  calculation: LedgerCalculation,
  limitDate: IsoDate,
): LedgerCalculation {
  if (calculation.type === "HOME_LOAN" || calculation.type === "CAR_LOAN") {
    return calculation;
  }
  const maxYears = Math.max(1, getYear(limitDate) - getYear(calculation.input.startDate) + 1);
  switch (calculation.type) {
    case "SAVINGS": {
      const { type, input } = calculation;
      const tenureMonths = Math.min(input.tenureMonths, maxYears * MONTHS_PER_YEAR);
      return { type, input: { ...input, tenureMonths } };
    }
    case "NPS": {
      const { type, input } = calculation;
      const exitAge = Math.min(input.exitAge, input.age + maxYears);
      return { type, input: { ...input, exitAge } };
    }
    case "EPF": {
      const { type, input } = calculation;
      const retirementAge = Math.min(input.retirementAge, input.age + maxYears);
      return { type, input: { ...input, retirementAge } };
    }
    case "SIP":
    case "LUMPSUM":
    case "SWP":
    case "ELSS":
      return truncateFundTerm(calculation, maxYears);
    default:
      return calculation;
  }
}
