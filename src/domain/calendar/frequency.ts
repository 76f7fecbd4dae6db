/** The months between two payments of each frequency. */
export const INTERVAL_MONTHS = { MONTHLY: 1, QUARTERLY: 3, HALF_YEARLY: 6, YEARLY: 12 };
