import { getFinancialYearStart } from "@/domain/calendar/financial-year";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateKvp } from "@/domain/schemes/deposits/kvp";
import { calculateMis } from "@/domain/schemes/deposits/mis";
import { calculateNsc } from "@/domain/schemes/deposits/nsc";
import { calculateScss } from "@/domain/schemes/deposits/scss";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { formatDuration } from "@/shared/format/dates";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { Guide, GuideContext, LabelledValues } from "./guide";
import {
  describe80C,
  describeInterestTax,
  formatDepositGrowth,
  formatRupeeRange,
} from "./guide-wording";

const FIXED_RATE_STEP = "The rate on the day you invest holds for the whole term.";
const NO_COMPOUNDING_STEP = "Nothing compounds, and your deposit comes back at the end.";
const NO_DEDUCTION_NOTE = "The deposit earns no deduction.";

function formatPayoutRows({ totalPayout, finalBalance }: SchemeResult): LabelledValues {
  return {
    "All payouts together": formatRupees(totalPayout),
    "Returned at the end": formatRupees(finalBalance),
  };
}

export function buildScssGuide({ taxRules, getPresetRate }: GuideContext): Guide {
  const rules = DEPOSIT_RULES.scss;
  const preset = getPresetRate("SCSS");
  const account = calculateScss({
    // The first day of a quarter, so that the example has no part quarter.
    startDate: getFinancialYearStart(taxRules.fy),
    annualRate: preset.rate,
    principal: 15_00_000,
    tenureYears: rules.tenureYears,
  });
  return {
    title: "Senior Citizens Savings Scheme",
    introduction:
      "SCSS turns a retirement lump sum into a steady quarterly income, backed by the government.",
    steps: [
      FIXED_RATE_STEP,
      "Interest is paid at the start of April, July, October and January.",
      NO_COMPOUNDING_STEP,
    ],
    formula: "Quarterly payout = deposit × rate ÷ 4",
    example: {
      scenario: `You deposit ${formatRupeesBriefly(account.totalPaidIn)} for ${rules.tenureYears} years at ${preset.rate}%.`,
      rows: formatPayoutRows(account),
      result: { label: "Every quarter", value: formatRupees(account.quarterlyPayout) },
      preset,
    },
    limits: {
      Deposit: formatRupeeRange(rules.minDeposit, rules.maxDeposit),
      Term: `${rules.tenureYears} years`,
      Age: "From 60; earlier for some retirees",
      Extension: `${rules.extensionYears} years at a time`,
    },
    taxNotes: [describeInterestTax(taxRules), describe80C(taxRules, "The deposit")],
  };
}

export function buildMisGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const rules = DEPOSIT_RULES.mis;
  const preset = getPresetRate("MIS");
  const account = calculateMis({
    startDate: today,
    annualRate: preset.rate,
    principal: rules.maxDeposit.SINGLE,
    holding: "SINGLE",
  });
  return {
    title: "A monthly income from the post office",
    introduction:
      "Make one deposit, and the post office pays you its interest every month. You needn’t be retired to open one.",
    steps: [
      FIXED_RATE_STEP,
      "The first payout comes a month after you deposit.",
      NO_COMPOUNDING_STEP,
    ],
    formula: "Monthly payout = deposit × rate ÷ 12",
    example: {
      scenario: `You deposit ${formatRupeesBriefly(account.totalPaidIn)} for ${rules.tenureYears} years at ${preset.rate}%.`,
      rows: formatPayoutRows(account),
      result: { label: "Every month", value: formatRupees(account.monthlyPayout) },
      preset,
    },
    limits: {
      "Single account": formatRupeeRange(rules.minDeposit, rules.maxDeposit.SINGLE),
      "Joint account": `Up to ${formatRupeesBriefly(rules.maxDeposit.JOINT)}`,
      Term: `${rules.tenureYears} years`,
      "Closing early": "After a year, with a penalty",
    },
    taxNotes: [describeInterestTax(taxRules), NO_DEDUCTION_NOTE],
  };
}

export function buildNscGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const rules = DEPOSIT_RULES.nsc;
  const preset = getPresetRate("NSC");
  const certificate = calculateNsc({
    startDate: today,
    annualRate: preset.rate,
    principal: 1_00_000,
  });
  return {
    title: "National Savings Certificate",
    introduction: `NSC is a post office certificate that you buy once and hold for ${rules.tenureYears} years. You know on the first day what it will pay.`,
    steps: [FIXED_RATE_STEP, "Interest compounds once a year, and all of it is paid at maturity."],
    formula: "After n years: deposit × (1 + rate)ⁿ",
    example: {
      scenario: `You buy a certificate for ${formatRupeesBriefly(certificate.totalPaidIn)} at ${preset.rate}%.`,
      ...formatDepositGrowth(certificate),
      preset,
    },
    limits: {
      Deposit: `${formatRupees(rules.minDeposit)} or more`,
      Term: `${rules.tenureYears} years`,
    },
    taxNotes: [
      describe80C(taxRules, "The deposit"),
      `Interest is taxed at your slab rate. For the first ${rules.tenureYears - 1} years it is reinvested, so it counts towards 80C too.`,
    ],
  };
}

export function buildKvpGuide({ today, getPresetRate }: GuideContext): Guide {
  const rules = DEPOSIT_RULES.kvp;
  const preset = getPresetRate("KVP");
  const certificate = calculateKvp({
    startDate: today,
    annualRate: preset.rate,
    principal: 1_00_000,
  });
  const termMonths = certificate.doublingMonths ?? rules.maxMonths;
  return {
    title: "Kisan Vikas Patra",
    introduction:
      "KVP is a post office certificate that doubles your money. Despite the name, you needn’t be a farmer to buy one.",
    steps: [
      FIXED_RATE_STEP,
      "The term is the time your money takes to double, compounding yearly. The government announces it with each rate.",
    ],
    example: {
      scenario: `You buy a certificate for ${formatRupeesBriefly(certificate.totalPaidIn)} at ${preset.rate}%.`,
      ...formatDepositGrowth(certificate, `After ${formatDuration(termMonths)}`),
      preset,
    },
    limits: {
      Deposit: `${formatRupees(rules.minDeposit)} or more`,
      "Closing early": "After 30 months, at a lower return",
    },
    taxNotes: ["Interest is taxed at your slab rate.", NO_DEDUCTION_NOTE],
  };
}
