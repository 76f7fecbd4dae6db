/** A scheme's own words for the columns and series of its charts. */
export interface GrowthLabels {
  readonly paidIn: string;
  readonly earned: string;
  readonly balance: string;
}

export const DEPOSIT_GROWTH_LABELS: GrowthLabels = {
  paidIn: "Deposited",
  earned: "Interest",
  balance: "Balance",
};

export const FUND_GROWTH_LABELS: GrowthLabels = {
  paidIn: "Invested",
  earned: "Gains",
  balance: "Value",
};
