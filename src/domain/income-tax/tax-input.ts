import { z } from "zod";

import { ageBandSchema, type AgeBand } from "@/domain/age-band";
import { isoDateSchema, MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";

import { hraPeriodSchema } from "./hra";
import { REGIMES } from "./tax-rule-types";
import { taxYearSchema } from "./tax-rules";

/** An index into `monthlySalary`: 0 is April and 11 is March. It stays valid when `fy` changes. */
const monthOffsetSchema = z.int().nonnegative().lt(MONTHS_PER_YEAR);

/** Gains on listed shares and equity funds. */
const equityGainsSchema = z.object({
  shortTerm: z.number(),
  longTerm: z.number(),
  /** Sales before the year's rate change. A year without one taxes them at its only rates. */
  shortTermBeforeRateChange: z.number(),
  longTermBeforeRateChange: z.number(),
});

/** As entered, before caps. */
const oldDeductionsSchema = z.object({
  c80C: z.number(),
  /** Self, spouse and children. */
  d80D: z.number(),
  d80DParents: z.number(),
  nps80CCD1B: z.number(),
  homeLoanInterest: z.number(),
  /** The typed exemption. It applies only while `hraPeriods` is empty. */
  hra: z.number(),
  professionalTax: z.number(),
  educationLoanInterest: z.number(),
  /** The deductible part. */
  donations: z.number(),
  other: z.number(),
});

/** Null is unknown, which differs from 0. */
const taxPaidSchema = z.object({
  /** The total from April up to and including the pay of `throughMonthOffset`. */
  salaryTds: z.object({ amount: z.number(), throughMonthOffset: monthOffsetSchema }).nullable(),
  otherTds: z.number().nullable(),
  /** A payment dated after 31 March counts as self-assessment tax. */
  advanceTax: z.array(z.object({ date: isoDateSchema, amount: z.number() })),
});

const accountAmountsSchema = z.object({
  c80C: z.number(),
  nps80CCD1B: z.number(),
  homeLoanInterest: z.number(),
  savingsInterest: z.number(),
  depositInterest: z.number(),
});

/**
 * Shape only, so that a stored input still parses after a limit changes. Amounts are rupees for the
 * whole year unless the name says otherwise.
 */
export const taxInputSchema = z.object({
  fy: taxYearSchema,
  ageBand: ageBandSchema,
  /** How the form shows `monthlySalary`. The calculation ignores it. */
  salaryEntryMode: z.enum(["BY_MONTH", "WHOLE_YEAR"]),
  /** Gross salary or pension, April to March. Null is not entered; 0 is a month without pay. */
  monthlySalary: z.array(z.number().nullable()).length(MONTHS_PER_YEAR),
  oneTimePay: z.array(z.object({ monthOffset: monthOffsetSchema, amount: z.number() })),
  savingsInterest: z.number(),
  depositInterest: z.number(),
  dividends: z.number(),
  equityGains: equityGainsSchema,
  /** Income at slab rates that no other field holds. */
  otherIncome: z.number(),
  oldDeductions: oldDeductionsSchema,
  hraPeriods: z.array(hraPeriodSchema),
  /** An insured spouse aged 60 or more raises the cap on `d80D`. */
  isSpouseSenior: z.boolean(),
  /** Sets the cap on `d80DParents`, which is 0 for `NONE`. */
  insuredParents: z.enum(["NONE", "BELOW_60", "SENIOR"]),
  /** Counted in both regimes. The salary must include it. */
  employerNps: z.number(),
  /** The base of the cap on `employerNps`. Null is half of the gross salary. */
  basicPlusDa: z.number().nullable(),
  isGovernmentEmployer: z.boolean(),
  /** The regime that the taxpayer is on. Null follows the cheaper one. */
  currentRegime: z.enum(REGIMES).nullable(),
  taxPaid: taxPaidSchema,
  /** The part of each field last applied from saved accounts. The calculation ignores it. */
  appliedAccountAmounts: accountAmountsSchema.nullable(),
});

export type TaxInput = z.infer<typeof taxInputSchema>;
export type AccountAmounts = z.infer<typeof accountAmountsSchema>;
export type TaxPayment = TaxInput["taxPaid"]["advanceTax"][number];

export function createEmptyTaxInput(fy: FinancialYear, ageBand: AgeBand): TaxInput {
  return {
    fy,
    ageBand,
    salaryEntryMode: "BY_MONTH",
    monthlySalary: Array.from({ length: MONTHS_PER_YEAR }, () => null),
    oneTimePay: [],
    savingsInterest: 0,
    depositInterest: 0,
    dividends: 0,
    equityGains: {
      shortTerm: 0,
      longTerm: 0,
      shortTermBeforeRateChange: 0,
      longTermBeforeRateChange: 0,
    },
    otherIncome: 0,
    oldDeductions: {
      c80C: 0,
      d80D: 0,
      d80DParents: 0,
      nps80CCD1B: 0,
      homeLoanInterest: 0,
      hra: 0,
      professionalTax: 0,
      educationLoanInterest: 0,
      donations: 0,
      other: 0,
    },
    hraPeriods: [],
    isSpouseSenior: false,
    insuredParents: "NONE",
    employerNps: 0,
    basicPlusDa: null,
    isGovernmentEmployer: false,
    currentRegime: null,
    taxPaid: { salaryTds: null, otherTds: null, advanceTax: [] },
    appliedAccountAmounts: null,
  };
}

export function isSeniorCitizen(input: Pick<TaxInput, "ageBand">): boolean {
  return input.ageBand !== "<60";
}
