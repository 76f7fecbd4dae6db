import type { CalculatorType } from "@/domain/calculator-type";
import type { IconName } from "@/shared/components/icon";

export interface CalculatorInfo {
  /** Under the tile on Home. */
  readonly shortName: string;
  /** In titles and lists. */
  readonly name: string;
  readonly description: string;
  readonly icon: IconName;
  /** Further search terms: full names, common words and tax sections. */
  readonly keywords: string;
}

export const CALCULATORS: Record<CalculatorType, CalculatorInfo> = {
  INCOME_TAX: {
    shortName: "Income tax",
    name: "Income tax",
    description: "Old or new regime, and why",
    icon: "scale-balance",
    keywords: "salary slab rebate refund ITR TDS advance capital gains 80C 80D 87A 24b deductions",
  },
  HRA: {
    shortName: "HRA",
    name: "HRA",
    description: "How much rent is tax-free",
    icon: "home-city-outline",
    keywords: "house rent allowance exemption",
  },
  GST: {
    shortName: "GST",
    name: "GST",
    description: "Adding and removing GST",
    icon: "receipt-text-outline",
    keywords: "goods and services tax CGST SGST IGST bill invoice inclusive exclusive",
  },
  HOME_LOAN: {
    shortName: "Home loan",
    name: "Home loan",
    description: "EMI, prepayments and rate changes",
    icon: "home-outline",
    keywords: "housing house flat mortgage interest amortization 80C 24b",
  },
  CAR_LOAN: {
    shortName: "Car loan",
    name: "Car loan",
    description: "EMI and the full cost of borrowing",
    icon: "car-outline",
    keywords: "auto vehicle bike personal interest prepayments",
  },
  SAVINGS: {
    shortName: "Savings",
    name: "Savings account",
    description: "Interest on your daily balance",
    icon: "piggy-bank-outline",
    keywords: "bank post office 80TTA 80TTB",
  },
  PPF: {
    shortName: "PPF",
    name: "PPF",
    description: "Why the 5th of the month matters",
    icon: "shield-check-outline",
    keywords: "public provident fund post office tax saving 80C",
  },
  FD: {
    shortName: "FD",
    name: "Fixed deposit",
    description: "Compounding and payouts",
    icon: "bank-outline",
    keywords: "bank post office term time deposit interest tax saver saving 80C",
  },
  RD: {
    shortName: "RD",
    name: "Recurring deposit",
    description: "How each instalment grows",
    icon: "calendar-sync-outline",
    keywords: "bank post office monthly interest",
  },
  SCSS: {
    shortName: "SCSS",
    name: "SCSS",
    description: "Quarterly income for senior citizens",
    icon: "human-cane",
    keywords: "senior citizens savings scheme post office retirement 80C",
  },
  SSY: {
    shortName: "Sukanya",
    name: "Sukanya Samriddhi",
    description: "21 years of saving for a daughter",
    icon: "human-female-girl",
    keywords: "SSY yojana girl child post office tax saving 80C",
  },
  KVP: {
    shortName: "KVP",
    name: "KVP",
    description: "When your money doubles",
    icon: "sprout-outline",
    keywords: "kisan vikas patra post office certificate",
  },
  NSC: {
    shortName: "NSC",
    name: "NSC",
    description: "Five years at a locked rate",
    icon: "certificate-outline",
    keywords: "national savings certificate post office tax saving 80C",
  },
  MIS: {
    shortName: "MIS",
    name: "Monthly Income Scheme",
    description: "A fixed payout every month",
    icon: "cash-clock",
    keywords: "POMIS post office interest",
  },
  SIP: {
    shortName: "SIP",
    name: "SIP",
    description: "Investing a little every month",
    icon: "chart-line",
    keywords: "systematic investment plan mutual funds step up goal equity",
  },
  LUMPSUM: {
    shortName: "Lump sum",
    name: "Lump sum",
    description: "How one investment compounds",
    icon: "cash-multiple",
    keywords: "lumpsum one time mutual funds goal equity",
  },
  SWP: {
    shortName: "SWP",
    name: "SWP",
    description: "How long your withdrawals last",
    icon: "cash-minus",
    keywords: "systematic withdrawal plan mutual funds monthly income retirement",
  },
  ELSS: {
    shortName: "ELSS",
    name: "ELSS",
    description: "Tax-saving funds and their lock-in",
    icon: "lock-percent-outline",
    keywords: "equity linked savings scheme mutual saver 80C",
  },
  NPS: {
    shortName: "NPS",
    name: "NPS",
    description: "Your corpus, lump sum and pension",
    icon: "beach",
    keywords: "national pension system scheme annuity retirement tax saving 80CCD 1B",
  },
  EPF: {
    shortName: "EPF",
    name: "EPF",
    description: "Your share and your employer’s",
    icon: "briefcase-outline",
    keywords: "employees provident fund PF VPF EPS EPFO pension retirement 80C",
  },
  APY: {
    shortName: "Atal Pension",
    name: "Atal Pension",
    description: "A guaranteed pension from 60",
    icon: "hand-coin-outline",
    keywords: "APY yojana retirement 80CCD",
  },
  GRATUITY: {
    shortName: "Gratuity",
    name: "Gratuity",
    description: "What your years of service earn",
    icon: "gift-outline",
    keywords: "job leaving resignation retirement",
  },
  PMJJB: {
    shortName: "PMJJBY",
    name: "PMJJBY",
    description: "Low-cost life cover",
    icon: "heart-pulse",
    keywords: "pradhan mantri jeevan jyoti bima yojana insurance premium 80C",
  },
  PMSB: {
    shortName: "PMSBY",
    name: "PMSBY",
    description: "Low-cost accident cover",
    icon: "medical-bag",
    keywords: "pradhan mantri suraksha bima yojana insurance premium disability",
  },
};
