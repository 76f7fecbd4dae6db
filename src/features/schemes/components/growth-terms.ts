/** A scheme's own words for the columns and series of its charts. */
export interface GrowthTerms {
  readonly paidIn: string;
  readonly earned: string;
  readonly balance: string;
}

export const DEPOSIT_TERMS: GrowthTerms = {
  paidIn: "Deposited",
  earned: "Interest",
  balance: "Balance",
};

export const FUND_TERMS: GrowthTerms = { paidIn: "Invested", earned: "Gains", balance: "Value" };
