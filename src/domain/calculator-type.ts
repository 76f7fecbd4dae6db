/** The calculators that share the generic scheme form and result. */
const SCHEME_TYPES = [
  "SAVINGS",
  "FD",
  "RD",
  "PPF",
  "SSY",
  "SCSS",
  "MIS",
  "NSC",
  "KVP",
  "SIP",
  "LUMPSUM",
  "SWP",
  "ELSS",
  "NPS",
  "EPF",
  "APY",
  "GRATUITY",
  "PMJJB",
  "PMSB",
] as const;

export const CALCULATOR_TYPES = [
  "INCOME_TAX",
  "HRA",
  "GST",
  "HOME_LOAN",
  "CAR_LOAN",
  ...SCHEME_TYPES,
] as const;

export type SchemeType = (typeof SCHEME_TYPES)[number];
export type CalculatorType = (typeof CALCULATOR_TYPES)[number];
export type LoanType = Extract<CalculatorType, "HOME_LOAN" | "CAR_LOAN">;
