// Results are displayed to the rupee, so a value this far below the goal still reaches it.
const GOAL_TOLERANCE = 0.49;

/**
 * The smallest whole-rupee amount that covers `shortfall`, where each rupee of the amount adds
 * `valuePerRupee` to the final value. 0 when `valuePerRupee` is 0: no instalment remains.
 */
export function solveGoalInvestment(shortfall: number, valuePerRupee: number): number {
  if (valuePerRupee === 0) {
    return 0;
  }
  return Math.max(0, Math.ceil((shortfall - GOAL_TOLERANCE) / valuePerRupee));
}
