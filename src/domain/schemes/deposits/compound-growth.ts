export const PERIODS_PER_YEAR = { monthly: 12, quarterly: 4, yearly: 1 } as const;

/** The value of one rupee after `years`, which may be fractional. `annualRate` is in percent. */
export function calculateCompoundGrowth(
  annualRate: number,
  periodsPerYear: number,
  years: number,
): number {
  return (1 + annualRate / 100 / periodsPerYear) ** (periodsPerYear * years);
}
