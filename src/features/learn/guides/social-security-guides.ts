import { calculatePmjjb, PMJJB_RULES } from "@/domain/schemes/insurance/pmjjb";
import { calculatePmsb, PMSB_RULES } from "@/domain/schemes/insurance/pmsb";
import type { PolicyResult } from "@/domain/schemes/insurance/policy";
import { APY_RULES, calculateApy } from "@/domain/schemes/retirement/apy";
import { formatSectionName } from "@/features/income-tax";
import { formatDate } from "@/shared/format/dates";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { Guide, GuideContext, WorkedExample } from "./guide";
import { describe80C, formatRupeeRange } from "./guide-wording";

const EXAMPLE_AGE = 30;
const RENEWAL_STEP =
  "Cover runs from 1 June to 31 May. The premium is the same at every age, and your bank debits it each year.";

function formatPolicyExample(policy: PolicyResult, coverLabel: string): WorkedExample {
  return {
    scenario: `You join today, aged ${EXAMPLE_AGE}, and renew every year.`,
    rows: {
      "First premium": formatRupees(policy.firstPremium),
      "Each renewal": formatRupees(policy.yearlyPremium),
      [`All ${policy.premiums.length} premiums`]: formatRupees(policy.totalPaidIn),
    },
    result: { label: coverLabel, value: formatRupees(policy.deathCover) },
  };
}

export function buildApyGuide({ today, taxRules }: GuideContext): Guide {
  const { age, pensionAge, monthlyPensions } = APY_RULES;
  const maxPension = Math.max(...monthlyPensions);
  const account = calculateApy({
    startDate: today,
    age: EXAMPLE_AGE,
    monthlyPension: maxPension,
    frequency: "MONTHLY",
  });
  return {
    title: "Atal Pension Yojana",
    introduction: `Pay a small amount until you are ${pensionAge}, and the government guarantees you a fixed monthly pension for life.`,
    steps: [
      "Choose your pension. An official chart sets the contribution: the younger you join, the less you pay.",
      "After you, your spouse gets the same pension. After you both, your nominee gets a lump sum.",
    ],
    example: {
      scenario: `You join at ${EXAMPLE_AGE} for a pension of ${formatRupees(maxPension)} a month.`,
      rows: {
        [`Paid over ${account.contributionYears} years`]: formatRupees(account.totalPaidIn),
        "Your nominee gets": formatRupees(account.nomineeCorpus),
      },
      result: { label: "You pay each month", value: formatRupees(account.contribution) },
    },
    limits: {
      "Joining age": `${age.min} to ${age.max}`,
      "Monthly pension": formatRupeeRange(Math.min(...monthlyPensions), maxPension),
    },
    taxNotes: [
      `Since ${formatDate(APY_RULES.taxpayerExclusionDate)}, anyone who pays or has paid income tax can’t join.`,
      `In the old regime, contributions count under ${formatSectionName("nps80CCD1B", taxRules)}, and towards the 80C limit once that is full. The pension is taxed at your slab rate.`,
    ],
  };
}

export function buildPmjjbGuide({ today, taxRules }: GuideContext): Guide {
  const { age, coverEndAge, lienDays } = PMJJB_RULES;
  return {
    title: "Pradhan Mantri Jeevan Jyoti Bima Yojana",
    introduction: `This life insurance comes through your bank account. It pays your nominee ${formatRupeesBriefly(PMJJB_RULES.deathCover)} on death from any cause.`,
    steps: [
      RENEWAL_STEP,
      "Join after August, and the first premium is lower: you pay only for the quarters left.",
    ],
    example: formatPolicyExample(
      calculatePmjjb({ startDate: today, age: EXAMPLE_AGE }),
      "Life cover",
    ),
    limits: {
      "Joining age": `${age.min} to ${age.max}`,
      "Cover ends": `At age ${coverEndAge}`,
      [`First ${lienDays} days`]: "Accidents only",
      "Maturity value": "None",
    },
    taxNotes: [describe80C(taxRules, "The premium")],
  };
}

export function buildPmsbGuide({ today }: GuideContext): Guide {
  const { age, coverEndAge, totalDisabilityCover, partialDisabilityCover } = PMSB_RULES;
  return {
    title: "Pradhan Mantri Suraksha Bima Yojana",
    introduction:
      "This accident insurance comes through your bank account. It pays on death or permanent disability from an accident, but not from illness.",
    steps: [
      RENEWAL_STEP,
      "You pay the full premium whichever month you join, and nothing comes back at the end.",
    ],
    example: formatPolicyExample(
      calculatePmsb({ startDate: today, age: EXAMPLE_AGE }),
      "Accidental death cover",
    ),
    limits: {
      "Joining age": `${age.min} to ${age.max}`,
      "Cover ends": `At age ${coverEndAge}`,
      "Total disability": formatRupeesBriefly(totalDisabilityCover),
      "Partial disability": formatRupeesBriefly(partialDisabilityCover),
    },
    taxNotes: [
      "The premium is too small to matter for tax, and Lakhwise counts no deduction for it.",
    ],
  };
}
