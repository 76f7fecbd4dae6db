import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateFd } from "@/domain/schemes/deposits/fd";
import { calculateRd } from "@/domain/schemes/deposits/rd";
import { calculateSavings } from "@/domain/schemes/deposits/savings";
import { formatSectionName } from "@/features/income-tax";
import { formatDuration } from "@/shared/format/dates";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { Guide, GuideContext } from "./guide";
import { describe80C, describeInterestTax, formatDepositGrowth } from "./guide-wording";

export function buildSavingsGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const { postOffice } = DEPOSIT_RULES.savings;
  const preset = getPresetRate("BANK_SAVINGS");
  const account = calculateSavings({
    startDate: today,
    annualRate: preset.rate,
    provider: "BANK",
    initialDeposit: 1_00_000,
    monthlyDeposit: 0,
    tenureMonths: 12,
    passbookBalance: null,
  });
  return {
    title: "How savings earn interest",
    introduction:
      "A savings account keeps money within reach and pays a little interest on it. The rate can change at any time.",
    steps: [
      "A bank works out interest on each day’s closing balance.",
      "It adds the interest to your account every quarter.",
      `The post office uses each month’s lowest balance after the ${postOffice.cutoffDay}th instead, and adds the interest on 31 March.`,
    ],
    formula: "A day’s interest = balance × rate ÷ 365",
    example: {
      scenario: `You keep ${formatRupeesBriefly(account.totalPaidIn)} in a bank for a year at ${preset.rate}%.`,
      ...formatDepositGrowth(account, "After a year"),
      preset,
    },
    limits: {
      "Lock-in": "None",
      "Post office minimum": formatRupees(postOffice.minBalance),
    },
    taxNotes: [
      describeInterestTax(taxRules),
      `Under 60, that deduction is ${formatRupees(taxRules.deductionCaps.interest80TTA)} of savings interest, under ${formatSectionName("interest80TTA", taxRules)}.`,
    ],
  };
}

export function buildFdGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const { bank, postOffice, taxSaverYears } = DEPOSIT_RULES.fd;
  const preset = getPresetRate("BANK_FD");
  const tenureYears = 5;
  const deposit = calculateFd({
    startDate: today,
    annualRate: preset.rate,
    provider: "BANK",
    principal: 1_00_000,
    tenureYears,
    tenureMonths: 0,
    tenureDays: 0,
    compounding: "quarterly",
    payout: "cumulative",
    isTaxSaver: false,
  });
  return {
    title: "How an FD grows",
    introduction:
      "You lock away a sum for a set time, at a rate fixed on the first day. Let the interest build up, or take it as regular income.",
    steps: [
      "Most banks add interest every quarter, and it then earns interest too.",
      `A deposit shorter than ${bank.minCompoundingMonths} months earns simple interest.`,
      "Interest that is paid out doesn’t compound. A post office time deposit pays it out every year.",
    ],
    formula: "After n quarters: deposit × (1 + rate ÷ 4)ⁿ",
    example: {
      scenario: `You put ${formatRupeesBriefly(deposit.totalPaidIn)} in a bank FD for ${tenureYears} years at ${preset.rate}%.`,
      ...formatDepositGrowth(deposit),
      preset,
    },
    limits: {
      "Bank term": `${bank.minDays} days to ${bank.maxYears} years`,
      "Tax-saver lock-in": `${taxSaverYears} years`,
      "Post office terms": `${postOffice.tenureYears.join(", ")} years`,
      "Post office minimum": formatRupees(postOffice.minDeposit),
    },
    taxNotes: [
      describeInterestTax(taxRules),
      describe80C(taxRules, `A tax-saver FD or a ${taxSaverYears}-year post office deposit`),
    ],
  };
}

export function buildRdGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const { bank, postOffice } = DEPOSIT_RULES.rd;
  const preset = getPresetRate("BANK_RD");
  const terms = { instalment: 5000, tenureMonths: 60 };
  const deposit = calculateRd({
    ...terms,
    startDate: today,
    annualRate: preset.rate,
    provider: "BANK",
  });
  return {
    title: "How an RD grows",
    introduction:
      "You pay in the same amount every month, at a rate fixed when you open the account, and collect it all at the end.",
    steps: [
      "Each instalment works like a small fixed deposit, compounding every quarter.",
      "The first one earns for the whole term, and the last for only a month.",
      "The maturity amount is all of them added together.",
    ],
    example: {
      scenario: `You save ${formatRupees(terms.instalment)} a month for ${formatDuration(terms.tenureMonths)} at ${preset.rate}%.`,
      ...formatDepositGrowth(deposit),
      preset,
    },
    limits: {
      "Bank term": `${bank.minMonths} to ${bank.maxMonths} months`,
      "Post office term": `${postOffice.minMonths} months, extendable to ${postOffice.maxMonths}`,
      "Post office minimum": `${formatRupees(postOffice.minDeposit)} a month`,
    },
    taxNotes: [describeInterestTax(taxRules), "The instalments earn no deduction."],
  };
}
