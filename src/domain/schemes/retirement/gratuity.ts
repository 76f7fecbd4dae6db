import { z } from "zod";

import {
  addDays,
  addMonths,
  addYears,
  buildDate,
  countDaysBetween,
  countMonthsBetween,
  getDayOfMonth,
  getMonthIndex,
  isoDateSchema,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import { getBalanceOn, type Ledger, type LedgerEntry } from "@/domain/ledger/ledger";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import gratuityRules from "./gratuity-rules.json";

export const GRATUITY_RULES = gratuityRules;

export const gratuityInputSchema = z.object({
  /** The joining date. */
  startDate: isoDateSchema,
  /** The last day of service. */
  leavingDate: isoDateSchema,
  /** The last basic + DA. */
  monthlyWage: z.number(),
  /** The last monthly pay with all allowances, or `null` if not entered. */
  totalMonthlyPay: z.number().nullable(),
  isFixedTerm: z.boolean(),
});

export type GratuityInput = z.infer<typeof gratuityInputSchema>;

interface ServiceLength {
  readonly years: number;
  readonly months: number;
  readonly days: number;
}

/** `finalBalance` is the gratuity payable: 0 when not eligible. */
export interface GratuityResult extends SchemeResult {
  readonly service: ServiceLength;
  /** The years in the formula, after rounding the last part-year. */
  readonly countedYears: number;
  /** The wage in the formula. */
  readonly countedWage: number;
  readonly requiredYears: number;
  /** The earliest leaving date that qualifies. */
  readonly eligibilityDate: IsoDate;
  readonly isEligible: boolean;
  /** The formula's amount, before the eligibility test and the cap. */
  readonly formulaAmount: number;
  readonly isCapped: boolean;
}

/** The gratuity at the end of one year of service, at the last wage. */
interface ServiceYear {
  /** The formula's amount within the cap, before the eligibility test. */
  readonly accruedAmount: number;
  readonly payableAmount: number;
}

const { socialSecurityCode } = GRATUITY_RULES;

function isUnderSocialSecurityCode({ leavingDate }: GratuityInput): boolean {
  return leavingDate >= socialSecurityCode.effectiveDate;
}

/** The joining day and the leaving day both count. */
function measureService({ startDate, leavingDate }: GratuityInput): ServiceLength {
  const exclusiveEndDate = addDays(leavingDate, 1);
  const monthCount = countMonthsBetween(startDate, exclusiveEndDate);
  return {
    years: Math.floor(monthCount / MONTHS_PER_YEAR),
    months: monthCount % MONTHS_PER_YEAR,
    days: countDaysBetween(addMonths(startDate, monthCount), exclusiveEndDate),
  };
}

/** For each counted year, the first day on which its service is longer than six months. */
function listRoundUpDates({ startDate, leavingDate }: GratuityInput): IsoDate[] {
  const { roundUpAfterMonths } = GRATUITY_RULES;
  const firstMonthIndex = getMonthIndex(startDate) + roundUpAfterMonths;
  const startDay = getDayOfMonth(startDate);
  const laterMonthCount = countMonthsBetween(startDate, leavingDate) - roundUpAfterMonths;
  return Array.from({ length: Math.floor(laterMonthCount / MONTHS_PER_YEAR) + 1 }, (_, yearIndex) =>
    buildDate(firstMonthIndex + yearIndex * MONTHS_PER_YEAR, startDay),
  );
}

/** Under the Code on Social Security, allowances above half of total pay count as wage. */
function getCountedWage(input: GratuityInput): number {
  if (input.totalMonthlyPay === null || !isUnderSocialSecurityCode(input)) {
    return input.monthlyWage;
  }
  const minWage = (input.totalMonthlyPay * socialSecurityCode.minWagePercentOfTotalPay) / 100;
  return Math.max(input.monthlyWage, minWage);
}

function getRequiredYears(input: GratuityInput): number {
  return input.isFixedTerm && isUnderSocialSecurityCode(input)
    ? socialSecurityCode.minFixedTermServiceYears
    : GRATUITY_RULES.minServiceYears;
}

function getEligibilityDate(input: GratuityInput): IsoDate {
  return addDays(addYears(input.startDate, getRequiredYears(input)), -1);
}

function calculateFormulaAmount(countedWage: number, countedYears: number): number {
  const { paidDaysPerYear, workingDaysPerMonth } = GRATUITY_RULES;
  return (countedWage * paidDaysPerYear * countedYears) / workingDaysPerMonth;
}

/**
 * `balance` is the gratuity payable on leaving that day, at the last wage. The employee pays
 * nothing in, so each increase is recorded as `interest`.
 */
export function buildGratuityLedger(input: GratuityInput): Ledger {
  const countedWage = getCountedWage(input);
  const eligibilityDate = getEligibilityDate(input);
  const roundUpDates = listRoundUpDates(input);
  const isEligible = input.leavingDate >= eligibilityDate;
  const increments = [
    { date: eligibilityDate, years: getRequiredYears(input) },
    ...roundUpDates.map((date, index) => ({ date, years: index + 1 })),
  ].filter(({ date }) => date >= eligibilityDate && date < input.leavingDate);
  const settlement = { date: input.leavingDate, years: isEligible ? roundUpDates.length : 0 };

  const entries: LedgerEntry[] = [];
  let previousBalance = 0;
  for (const { date, years } of [...increments, settlement]) {
    const balance = Math.min(calculateFormulaAmount(countedWage, years), GRATUITY_RULES.maxAmount);
    entries.push({
      date,
      contribution: 0,
      interest: balance - previousBalance,
      payout: 0,
      balance,
    });
    previousBalance = balance;
  }
  return { openingDate: input.startDate, openingBalance: 0, entries };
}

/** One item for each year of service. The last may be a part-year. */
export function listServiceYears(input: GratuityInput, result: GratuityResult): ServiceYear[] {
  const { startDate, leavingDate } = input;
  const yearCount = Math.floor(countMonthsBetween(startDate, leavingDate) / MONTHS_PER_YEAR) + 1;
  return Array.from({ length: yearCount }, (_, yearIndex) => {
    const countedYears = Math.min(yearIndex + 1, result.countedYears);
    const formulaAmount = calculateFormulaAmount(result.countedWage, countedYears);
    const yearEnd = addDays(addYears(startDate, yearIndex + 1), -1);
    return {
      accruedAmount: Math.min(formulaAmount, GRATUITY_RULES.maxAmount),
      payableAmount: getBalanceOn(result.ledger, yearEnd),
    };
  });
}

export function calculateGratuity(input: GratuityInput): GratuityResult {
  const countedYears = listRoundUpDates(input).length;
  const countedWage = getCountedWage(input);
  const eligibilityDate = getEligibilityDate(input);
  const isEligible = input.leavingDate >= eligibilityDate;
  const formulaAmount = calculateFormulaAmount(countedWage, countedYears);
  return {
    ...buildSchemeResult(buildGratuityLedger(input)),
    service: measureService(input),
    countedYears,
    countedWage,
    requiredYears: getRequiredYears(input),
    eligibilityDate,
    isEligible,
    formulaAmount,
    isCapped: isEligible && formulaAmount > GRATUITY_RULES.maxAmount,
  };
}
