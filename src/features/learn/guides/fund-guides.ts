import { calculateElss } from "@/domain/schemes/funds/elss";
import { FUND_RULES } from "@/domain/schemes/funds/fund-input";
import { calculateLumpsum } from "@/domain/schemes/funds/lumpsum";
import { calculateSip } from "@/domain/schemes/funds/sip";
import { calculateSwp } from "@/domain/schemes/funds/swp";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { Guide, GuideContext, WorkedExample } from "./guide";
import { describe80C, describeEquityTax } from "./guide-wording";

const FUND_LIMITS = {
  Returns: "Not guaranteed",
  "Exit load": "Not included",
  "Amount in this app": `${formatRupees(FUND_RULES.minAmount)} or more`,
  "Period in this app": `${FUND_RULES.years.min} to ${FUND_RULES.years.max} years`,
};

const NEW_INVESTMENT = { passbookBalance: null, goalAmount: null, inflationRate: 0 };

function formatFundGrowth(fund: SchemeResult): Pick<WorkedExample, "rows" | "result"> {
  return {
    rows: {
      "You invest": formatRupees(fund.totalPaidIn),
      "Estimated gains": formatRupees(fund.totalInterest),
    },
    result: { label: "Estimated value", value: formatRupees(fund.finalBalance) },
  };
}

export function buildSipGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const preset = getPresetRate("EQUITY_FUND");
  const input = {
    ...NEW_INVESTMENT,
    startDate: today,
    annualRate: preset.rate,
    years: 15,
    monthlyInstalment: 10_000,
    stepUpPercent: 0,
  };
  const stepUpPercent = 10;
  const steppedFund = calculateSip({ ...input, stepUpPercent });
  return {
    title: "Systematic investment plan",
    introduction:
      "A SIP puts a fixed amount into a mutual fund every month. It buys more units when prices are low, and fewer when they are high.",
    steps: [
      "Each instalment goes in at the start of its month.",
      "The whole balance then grows by one twelfth of the yearly return you expect.",
      "Real returns rise and fall, so try a lower rate too.",
    ],
    example: {
      scenario: `You invest ${formatRupees(input.monthlyInstalment)} a month for ${input.years} years and earn ${preset.rate}% a year.`,
      ...formatFundGrowth(calculateSip(input)),
      conclusion: `Raise the instalment by ${stepUpPercent}% every year, and it reaches ${formatRupees(steppedFund.finalBalance)}.`,
      preset,
    },
    limits: FUND_LIMITS,
    taxNotes: [
      describeEquityTax(taxRules),
      "Each instalment counts its 12 months from its own date.",
    ],
  };
}

export function buildLumpsumGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const preset = getPresetRate("EQUITY_FUND");
  const input = {
    ...NEW_INVESTMENT,
    startDate: today,
    annualRate: preset.rate,
    years: 10,
    principal: 10_00_000,
  };
  const longerFund = calculateLumpsum({ ...input, years: 2 * input.years });
  return {
    title: "Investing all at once",
    introduction:
      "A lump sum is a single investment in a mutual fund, such as a bonus. All of it rises and falls with the market from the first day.",
    steps: [
      "Each year, the value grows by the return you expect.",
      "The gains stay invested and earn too, so the later years add the most.",
    ],
    formula: "After n years: amount × (1 + return)ⁿ",
    example: {
      scenario: `You invest ${formatRupeesBriefly(input.principal)} for ${input.years} years and earn ${preset.rate}% a year.`,
      ...formatFundGrowth(calculateLumpsum(input)),
      conclusion: `Stay twice as long, and it reaches ${formatRupees(longerFund.finalBalance)}.`,
      preset,
    },
    limits: FUND_LIMITS,
    taxNotes: ["Gains are taxed only when you sell.", describeEquityTax(taxRules)],
  };
}

export function buildSwpGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const preset = getPresetRate("SWP");
  const input = {
    startDate: today,
    annualRate: preset.rate,
    years: 10,
    principal: 25_00_000,
    monthlyWithdrawal: 20_000,
    stepUpPercent: 0,
    passbookBalance: null,
  };
  const fund = calculateSwp(input);
  return {
    title: "Systematic withdrawal plan",
    introduction:
      "An SWP sells a little of your mutual fund every month to pay you an income. The rest stays invested.",
    steps: [
      "Each withdrawal comes out at the start of its month.",
      "What is left grows by one twelfth of the yearly return you expect.",
      "If you take out more than the fund earns, it shrinks and in time runs out.",
    ],
    example: {
      scenario: `You invest ${formatRupeesBriefly(input.principal)}, take out ${formatRupees(input.monthlyWithdrawal)} a month and earn ${preset.rate}% a year.`,
      rows: {
        ...formatFundGrowth(fund).rows,
        "You take out": formatRupees(-fund.totalPayout),
      },
      result: { label: `Left after ${input.years} years`, value: formatRupees(fund.finalBalance) },
      preset,
    },
    limits: FUND_LIMITS,
    taxNotes: [
      "Only the gain in each withdrawal is taxed. The oldest units are sold first.",
      describeEquityTax(taxRules),
    ],
  };
}

export function buildElssGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const { lockInYears, minAmount } = FUND_RULES.elss;
  const preset = getPresetRate("EQUITY_FUND");
  const slabRate = 30;
  const fund = calculateElss({
    startDate: today,
    annualRate: preset.rate,
    years: lockInYears,
    frequency: "ONE_TIME",
    amount: taxRules.deductionCaps.c80C,
    slabRate,
    other80C: 0,
    passbookBalance: null,
  });
  return {
    title: "Equity linked savings scheme",
    introduction: `ELSS is an equity mutual fund that can lower your tax. In return, each investment is locked for ${lockInYears} years.`,
    steps: [
      "It grows like any SIP or lump sum, at the return you expect.",
      "The deduction is what you invest, up to the part of your 80C limit still unused.",
      "The tax you save is that deduction times your slab rate, plus cess.",
    ],
    example: {
      scenario: `You invest ${formatRupeesBriefly(fund.totalPaidIn)} once, for ${lockInYears} years, and earn ${preset.rate}% a year.`,
      ...formatFundGrowth(fund),
      conclusion: `In the old regime’s ${slabRate}% slab, with 80C otherwise unused, you also save ${formatRupees(fund.yearlyTaxSaved)} in tax.`,
      preset,
    },
    limits: {
      Returns: FUND_LIMITS.Returns,
      Amount: `${formatRupees(minAmount)} or more`,
      "Lock-in": `${lockInYears} years for each instalment`,
    },
    taxNotes: [describe80C(taxRules, "What you invest"), describeEquityTax(taxRules)],
  };
}
