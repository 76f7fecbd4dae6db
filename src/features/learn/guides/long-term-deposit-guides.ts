import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculatePpf } from "@/domain/schemes/deposits/ppf";
import { calculateSsy } from "@/domain/schemes/deposits/ssy";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { Guide, GuideContext } from "./guide";
import { describe80C, formatDepositGrowth, formatRupeeRange } from "./guide-wording";

const TAX_FREE_NOTE = "The interest and the maturity amount are tax-free in both regimes.";

const APRIL_DEPOSITS = {
  frequency: "YEARLY",
  depositCalendarMonth: 4,
  isDepositByFifth: true,
  isExistingAccount: false,
  passbookBalance: null,
} as const;

function listInterestSteps(cutoffDay: number): string[] {
  return [
    `Each month earns interest on its lowest balance after the ${cutoffDay}th. Money paid in later starts earning the next month.`,
    "The year’s interest is added on 31 March, and then earns interest too.",
    "The government reviews the rate every quarter. A new rate applies to your whole balance.",
  ];
}

export function buildPpfGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const rules = DEPOSIT_RULES.ppf;
  const preset = getPresetRate("PPF");
  const input = {
    ...APRIL_DEPOSITS,
    startDate: today,
    annualRate: preset.rate,
    deposit: rules.maxYearlyDeposit,
    tenureYears: rules.tenureYears,
    hasExtensionDeposits: true,
  };
  const account = calculatePpf(input);
  const lateAccount = calculatePpf({ ...input, isDepositByFifth: false });
  return {
    title: "Public Provident Fund",
    introduction:
      "PPF is a long-term account backed by the government, with tax-free interest. Any resident can open one at a bank or post office.",
    steps: listInterestSteps(rules.cutoffDay),
    example: {
      scenario: `You deposit ${formatRupeesBriefly(input.deposit)} by ${rules.cutoffDay} April every year for ${rules.tenureYears} years, at ${preset.rate}%.`,
      ...formatDepositGrowth(account),
      conclusion: `Pay on ${rules.cutoffDay + 1} April each year instead, and you end with ${formatRupees(account.finalBalance - lateAccount.finalBalance)} less.`,
      preset,
    },
    limits: {
      "Deposit a year": formatRupeeRange(rules.minYearlyDeposit, rules.maxYearlyDeposit),
      Term: `${rules.tenureYears} full financial years`,
      Extension: `${rules.extensionYears} years at a time`,
      "Part withdrawal": "From the 7th year",
    },
    taxNotes: [TAX_FREE_NOTE, describe80C(taxRules, "What you deposit")],
  };
}

export function buildSsyGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const rules = DEPOSIT_RULES.ssy;
  const preset = getPresetRate("SSY");
  const account = calculateSsy({
    ...APRIL_DEPOSITS,
    startDate: today,
    annualRate: preset.rate,
    deposit: rules.maxYearlyDeposit,
    girlAge: 1,
  });
  return {
    title: "Sukanya Samriddhi Yojana",
    introduction: `This government-backed account saves for a daughter. You pay in for ${rules.depositYears} years, and it keeps earning until it matures ${rules.tenureYears} years after opening.`,
    steps: listInterestSteps(rules.cutoffDay),
    example: {
      scenario: `You deposit ${formatRupeesBriefly(rules.maxYearlyDeposit)} by ${rules.cutoffDay} April every year for ${rules.depositYears} years, at ${preset.rate}%.`,
      ...formatDepositGrowth(account, `After ${rules.tenureYears} years`),
      preset,
    },
    limits: {
      "Deposit a year": formatRupeeRange(rules.minYearlyDeposit, rules.maxYearlyDeposit),
      "Her age at opening": `Under ${rules.maxGirlAge + 1}`,
      "In one family": "Usually two girls",
      "Withdrawal for studies": "Up to half, from age 18 or class 10",
    },
    taxNotes: [TAX_FREE_NOTE, describe80C(taxRules, "What you deposit")],
  };
}
