import { addMonths } from "@/domain/calendar/dates";
import { calculateEpf, EPF_RULES } from "@/domain/schemes/retirement/epf";
import { calculateGratuity, GRATUITY_RULES } from "@/domain/schemes/retirement/gratuity";
import { calculateNps, NPS_RULES, type NpsInput } from "@/domain/schemes/retirement/nps";
import { formatSectionName } from "@/features/income-tax";
import { formatDate, formatDuration } from "@/shared/format/dates";
import { formatCount, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { Guide, GuideContext } from "./guide";
import { describe80C } from "./guide-wording";

export function buildNpsGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const { normalExit, earlyExit } = NPS_RULES;
  const { regimes, deductionCaps } = taxRules;
  const preset = getPresetRate("NPS");
  const input: NpsInput = {
    startDate: today,
    annualRate: preset.rate,
    age: 30,
    exitAge: normalExit.minAge,
    sector: "NON_GOVERNMENT",
    monthlyContribution: 5000,
    stepUpPercent: 0,
    annuityPercent: 40,
    annuityRate: getPresetRate("ANNUITY").rate,
    passbookBalance: null,
  };
  const account = calculateNps(input);
  return {
    title: "National Pension System",
    introduction:
      "NPS invests your savings in shares and bonds until you retire. You then take part as a lump sum, and the rest buys an annuity: a pension for life.",
    steps: [
      "Your contributions grow like a SIP, at the return you expect. The total is your corpus.",
      "At exit, a share of the corpus buys the annuity.",
    ],
    formula: "Pension = annuity × its rate ÷ 12",
    example: {
      scenario: `You pay ${formatRupees(input.monthlyContribution)} a month from age ${input.age} to ${input.exitAge} and earn ${preset.rate}%. Then ${input.annuityPercent}% buys an annuity that pays ${input.annuityRate}%.`,
      rows: {
        Corpus: formatRupees(account.finalBalance),
        "Lump sum": formatRupees(account.lumpSum),
        Annuity: formatRupees(account.annuityCorpus),
      },
      result: { label: "Monthly pension", value: formatRupees(account.monthlyPension) },
      preset,
    },
    limits: {
      "Minimum a year": formatRupees(NPS_RULES.minYearlyContribution),
      "Latest exit": `Age ${NPS_RULES.maxExitAge}`,
      "Minimum annuity": `${normalExit.minAnnuityPercent.NON_GOVERNMENT}%, or ${normalExit.minAnnuityPercent.GOVERNMENT}% for government staff`,
      "No annuity needed": `Corpus up to ${formatRupeesBriefly(normalExit.fullWithdrawalLimit)}`,
      "Early exit": `${earlyExit.minAnnuityPercent}% annuity if the corpus is over ${formatRupeesBriefly(earlyExit.fullWithdrawalLimit)}`,
    },
    taxNotes: [
      `In the old regime, your contributions count towards 80C, with a further ${formatRupees(deductionCaps.nps80CCD1B)} under ${formatSectionName("nps80CCD1B", taxRules)}.`,
      `Your employer’s contribution is deductible up to ${regimes.new.employerNpsPercent.private}% of basic + DA. In the old regime, a private employer’s is limited to ${regimes.old.employerNpsPercent.private}%.`,
      `A lump sum of up to ${NPS_RULES.taxFreeLumpSumPercent}% of the corpus is tax-free. The pension is taxed at your slab rate.`,
    ],
  };
}

export function buildEpfGuide({ today, taxRules, getPresetRate }: GuideContext): Guide {
  const { wageCeilingRevisions, taxExemption } = EPF_RULES;
  const wageCeiling = wageCeilingRevisions[wageCeilingRevisions.length - 1];
  const preset = getPresetRate("EPF");
  const input = {
    startDate: today,
    annualRate: preset.rate,
    age: 30,
    retirementAge: EPF_RULES.epsEndAge,
    monthlyWage: 40_000,
    yearlyRaisePercent: 5,
    voluntaryPercent: 0,
    contributesOnFullWage: true,
    isEpsMember: true,
    passbookBalance: null,
  };
  const { monthlySplit, finalBalance } = calculateEpf(input);
  return {
    title: "Employees’ Provident Fund",
    introduction:
      "EPF is the PF on your payslip. You and your employer both pay in every month, and the balance earns a rate declared each year.",
    steps: [
      `You pay ${EPF_RULES.employeePercent}% of your basic pay and dearness allowance (DA), and your employer adds ${EPF_RULES.employerPercent}%.`,
      `From the employer’s share, ${EPF_RULES.epsPercent}% of pay up to the wage ceiling goes to the pension scheme, EPS. It isn’t part of your balance.`,
      "Interest is worked out on each month’s opening balance and added once a year.",
    ],
    example: {
      scenario: `You are ${input.age}, with basic + DA of ${formatRupees(input.monthlyWage)} a month that rises ${input.yearlyRaisePercent}% a year. EPF earns ${preset.rate}%.`,
      rows: {
        "Your share this month": formatRupees(monthlySplit.employee),
        "Employer, to EPF": formatRupees(monthlySplit.employerEpf),
        "Employer, to EPS": formatRupees(monthlySplit.eps),
      },
      result: { label: `Balance at ${input.retirementAge}`, value: formatRupees(finalBalance) },
      preset,
    },
    limits: {
      "Wage ceiling": `${formatRupees(wageCeiling.amount)} a month from ${formatDate(wageCeiling.date)}`,
      "Voluntary extra (VPF)": `Up to ${EPF_RULES.maxVoluntaryPercent}% of basic + DA`,
    },
    taxNotes: [
      describe80C(taxRules, "Your own share"),
      `Withdrawal is tax-free after ${taxExemption.minServiceYears} years of service. Interest on your own contributions above ${formatRupeesBriefly(taxExemption.maxYearlyContribution)} a year is taxed.`,
    ],
  };
}

export function buildGratuityGuide({ today }: GuideContext): Guide {
  const { socialSecurityCode, paidDaysPerYear, workingDaysPerMonth, maxAmount } = GRATUITY_RULES;
  const serviceMonths = 128;
  const gratuity = calculateGratuity({
    startDate: addMonths(today, -serviceMonths),
    leavingDate: today,
    monthlyWage: 52_000,
    totalMonthlyPay: null,
    isFixedTerm: false,
  });
  return {
    title: "A reward for long service",
    introduction: `Gratuity is a lump sum from your employer when you resign or retire. It is worth ${paidDaysPerYear} days’ wages for each year you worked there.`,
    steps: [
      `The wage is your last monthly basic pay and dearness allowance. From ${formatDate(socialSecurityCode.effectiveDate)}, it is at least ${socialSecurityCode.minWagePercentOfTotalPay}% of your total pay.`,
      `Count your years of service. A last part-year counts as a whole one if it is longer than ${GRATUITY_RULES.roundUpAfterMonths} months.`,
    ],
    formula: `Gratuity = wage × years × ${paidDaysPerYear} ÷ ${workingDaysPerMonth}`,
    example: {
      scenario: `You leave a job after ${formatDuration(serviceMonths)}.`,
      rows: {
        "Last monthly wage": formatRupees(gratuity.countedWage),
        "Years counted": String(gratuity.countedYears),
      },
      result: { label: "Your gratuity", value: formatRupees(gratuity.finalBalance) },
    },
    limits: {
      "Service needed": formatCount(GRATUITY_RULES.minServiceYears, "year"),
      "For fixed-term staff": formatCount(socialSecurityCode.minFixedTermServiceYears, "year"),
      Maximum: formatRupeesBriefly(maxAmount),
      "Government staff": "Separate rules",
    },
    taxNotes: [
      `Gratuity is tax-free up to ${formatRupeesBriefly(maxAmount)} over your working life, in both regimes.`,
    ],
  };
}
