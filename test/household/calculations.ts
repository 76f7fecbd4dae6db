const DEPOSIT = { startDate: "2026-04-01", annualRate: 7.1 };
const SCHEDULED_DEPOSIT = {
  ...DEPOSIT,
  deposit: 150_000,
  frequency: "YEARLY",
  depositCalendarMonth: 4,
  isDepositByFifth: true,
  isExistingAccount: true,
  passbookBalance: null,
};
const FUND = { startDate: "2026-04-01", annualRate: 12, years: 10, passbookBalance: null };
const LOAN = {
  principal: 5_000_000,
  annualRate: 8.5,
  tenureMonths: 240,
  startMonth: "2026-04",
  prepayments: [],
  rateChanges: [],
};

const INPUTS = {
  HOME_LOAN: LOAN,
  CAR_LOAN: LOAN,
  SAVINGS: {
    ...DEPOSIT,
    annualRate: 3,
    provider: "BANK",
    initialDeposit: 100_000,
    monthlyDeposit: 0,
    tenureMonths: 60,
    passbookBalance: null,
  },
  FD: {
    startDate: "2026-03-14",
    annualRate: 7,
    principal: 500_000,
    provider: "BANK",
    tenureYears: 1,
    tenureMonths: 0,
    tenureDays: 0,
    compounding: "quarterly",
    payout: "cumulative",
    isTaxSaver: false,
  },
  RD: { ...DEPOSIT, provider: "BANK", instalment: 5_000, tenureMonths: 60 },
  PPF: { ...SCHEDULED_DEPOSIT, tenureYears: 15, hasExtensionDeposits: true },
  SSY: { ...SCHEDULED_DEPOSIT, girlAge: 3 },
  SCSS: { ...DEPOSIT, annualRate: 8.2, principal: 1_000_000, tenureYears: 5 },
  MIS: { ...DEPOSIT, annualRate: 7.4, principal: 900_000, holding: "SINGLE" },
  NSC: { ...DEPOSIT, annualRate: 7.7, principal: 100_000 },
  KVP: { ...DEPOSIT, annualRate: 7.5, principal: 100_000 },
  SIP: { ...FUND, monthlyInstalment: 10_000, stepUpPercent: 0, goalAmount: null, inflationRate: 6 },
  LUMPSUM: { ...FUND, principal: 100_000, goalAmount: null, inflationRate: 6 },
  SWP: { ...FUND, principal: 1_000_000, monthlyWithdrawal: 5_000, stepUpPercent: 0 },
  ELSS: { ...FUND, frequency: "MONTHLY", amount: 5_000, slabRate: 30, other80C: 0 },
  NPS: {
    startDate: "2026-04-01",
    annualRate: 10,
    passbookBalance: null,
    age: 30,
    exitAge: 60,
    sector: "NON_GOVERNMENT",
    monthlyContribution: 4_000,
    stepUpPercent: 0,
    annuityPercent: 40,
    annuityRate: 6,
  },
  EPF: {
    startDate: "2026-04-01",
    annualRate: 8.25,
    passbookBalance: null,
    age: 30,
    retirementAge: 58,
    monthlyWage: 50_000,
    yearlyRaisePercent: 0,
    voluntaryPercent: 0,
    contributesOnFullWage: true,
    isEpsMember: true,
  },
  APY: { startDate: "2026-04-01", age: 30, monthlyPension: 5_000, frequency: "MONTHLY" },
  GRATUITY: {
    startDate: "2016-04-01",
    leavingDate: "2036-03-31",
    monthlyWage: 52_000,
    totalMonthlyPay: null,
    isFixedTerm: false,
  },
  PMJJB: { startDate: "2025-06-01", age: 30 },
  PMSB: { startDate: "2025-06-01", age: 30 },
};

/** A calculation of `type` that is running on 2027-01-09, unless `inputOverrides` change that. */
export function buildCalculation(type, inputOverrides) {
  return { type, input: { ...INPUTS[type], ...inputOverrides } };
}
