import { z } from "zod";

import {
  addDays,
  addMonths,
  isoDateSchema,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import { calculatePmjjb } from "@/domain/schemes/insurance/pmjjb";
import { calculatePmsb } from "@/domain/schemes/insurance/pmsb";
import { calculateApy } from "@/domain/schemes/retirement/apy";
import { calculateEpf, EPF_RULES } from "@/domain/schemes/retirement/epf";
import { calculateGratuity } from "@/domain/schemes/retirement/gratuity";
import { calculateNps } from "@/domain/schemes/retirement/nps";

import { defineCaseMapping } from "./case-mapping";

const START_DATE = "2027-01-01";
const AGE = 30;

const APY_FREQUENCIES = {
  monthly: "MONTHLY",
  quarterly: "QUARTERLY",
  halfYearly: "HALF_YEARLY",
} as const;

/** A date in the first whole month under `wageCeiling`. */
function findCeilingDate(wageCeiling: number): IsoDate {
  const revision = EPF_RULES.wageCeilingRevisions.find(({ amount }) => amount === wageCeiling);
  if (revision === undefined) {
    throw new Error(`No EPF revision has wageCeiling=${wageCeiling}`);
  }
  return addMonths(revision.date, 1);
}

export const RETIREMENT_MAPPINGS = {
  NPS: defineCaseMapping(
    {
      age: z.number(),
      exitAge: z.number(),
      instalment: z.number(),
      annualRate: z.number(),
      annuityPercent: z.number().default(0),
      annuityRate: z.number().default(0),
    },
    ({ instalment, ...input }) => {
      const result = calculateNps({
        ...input,
        startDate: START_DATE,
        sector: "NON_GOVERNMENT",
        monthlyContribution: instalment,
        stepUpPercent: 0,
        passbookBalance: null,
      });
      return {
        invested: result.totalPaidIn,
        corpus: result.finalBalance,
        gain: result.totalInterest,
        lumpSum: result.lumpSum,
        annuityCorpus: result.annuityCorpus,
        monthlyPension: result.monthlyPension,
      };
    },
  ),

  EPF: defineCaseMapping(
    {
      monthlyWage: z.number(),
      wageCeiling: z.number(),
      contributeOnFullWage: z.boolean(),
      epsApplies: z.boolean().default(true),
    },
    (input) => {
      const { monthlySplit } = calculateEpf({
        startDate: findCeilingDate(input.wageCeiling),
        age: AGE,
        retirementAge: EPF_RULES.epsEndAge,
        monthlyWage: input.monthlyWage,
        yearlyRaisePercent: 0,
        voluntaryPercent: 0,
        contributesOnFullWage: input.contributeOnFullWage,
        isEpsMember: input.epsApplies,
        annualRate: 0,
        passbookBalance: null,
      });
      return { ...monthlySplit, monthlyCredit: monthlySplit.credit };
    },
  ),

  APY: defineCaseMapping(
    {
      entryAge: z.number(),
      pension: z.number(),
      frequency: z.enum(["monthly", "quarterly", "halfYearly"]),
    },
    (input) => {
      const { contribution, contributionYears, nomineeCorpus } = calculateApy({
        startDate: START_DATE,
        age: input.entryAge,
        monthlyPension: input.pension,
        frequency: APY_FREQUENCIES[input.frequency],
      });
      return { contribution, contributionYears, nomineeCorpus };
    },
  ),

  GRATUITY: defineCaseMapping(
    {
      monthlyWage: z.number(),
      serviceYears: z.number().default(0),
      serviceMonths: z.number().default(0),
      joiningDate: isoDateSchema.default(START_DATE),
      exitDate: isoDateSchema.optional(),
      fixedTerm: z.boolean().default(false),
    },
    (input) => {
      const monthCount = input.serviceYears * MONTHS_PER_YEAR + input.serviceMonths;
      const { finalBalance, countedYears, isEligible } = calculateGratuity({
        startDate: input.joiningDate,
        leavingDate: input.exitDate ?? addDays(addMonths(input.joiningDate, monthCount), -1),
        monthlyWage: input.monthlyWage,
        totalMonthlyPay: null,
        isFixedTerm: input.fixedTerm,
      });
      return { gratuity: finalBalance, countedYears, eligible: isEligible };
    },
  ),

  PMJJB: defineCaseMapping({ enrolmentCalendarMonth: z.number() }, (input) => {
    const startDate = addMonths(START_DATE, input.enrolmentCalendarMonth - 1);
    const { firstPremium, deathCover } = calculatePmjjb({ startDate, age: AGE });
    return { firstPremium, cover: deathCover };
  }),

  PMSB: defineCaseMapping({}, () => {
    const result = calculatePmsb({ startDate: START_DATE, age: AGE });
    const { yearlyPremium, deathCover, totalDisabilityCover, partialDisabilityCover } = result;
    return { yearlyPremium, deathCover, totalDisabilityCover, partialDisabilityCover };
  }),
};
