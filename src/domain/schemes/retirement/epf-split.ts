import {
  countDaysInMonth,
  getDayOfMonth,
  getMonthIndex,
  MONTHS_PER_YEAR,
  type IsoDate,
} from "@/domain/calendar/dates";
import { roundToRupee } from "@/domain/money/rounding";

import epfRules from "./epf-rules.json";

/** The fields of an EPF input that decide its contributions. */
export interface EpfEmployment {
  readonly startDate: IsoDate;
  readonly age: number;
  readonly retirementAge: number;
  readonly monthlyWage: number;
  readonly yearlyRaisePercent: number;
  readonly voluntaryPercent: number;
  readonly contributesOnFullWage: boolean;
  readonly isEpsMember: boolean;
}

/** The contributions on one month's wage, in whole rupees. */
export interface EpfSplit {
  readonly wageCeiling: number;
  /** The employee's mandatory share. */
  readonly employee: number;
  readonly voluntary: number;
  readonly employerEpf: number;
  /** The employer's share that funds the pension scheme. It never reaches the EPF balance. */
  readonly eps: number;
  /** What reaches the EPF balance: `employee + voluntary + employerEpf`. */
  readonly credit: number;
}

const CEILING_REVISIONS = epfRules.wageCeilingRevisions.map(({ date, amount }) => {
  const monthIndex = getMonthIndex(date);
  const previousCeilingWeight = (getDayOfMonth(date) - 1) / countDaysInMonth(monthIndex);
  return { monthIndex, amount, previousCeilingWeight };
});

/** The months whose ceiling can differ from the previous month's. */
const CEILING_CHANGE_MONTH_INDEXES = CEILING_REVISIONS.flatMap(({ monthIndex }) => [
  monthIndex,
  monthIndex + 1,
]);

/** In the month of a revision, the old and new ceilings are weighted by their days. */
function getWageCeiling(wageMonthIndex: number): number {
  let ceiling = epfRules.initialWageCeiling;
  for (const { monthIndex, amount, previousCeilingWeight } of CEILING_REVISIONS) {
    if (wageMonthIndex > monthIndex) {
      ceiling = amount;
    } else if (wageMonthIndex === monthIndex) {
      ceiling = ceiling * previousCeilingWeight + amount * (1 - previousCeilingWeight);
    }
  }
  return ceiling;
}

function calculateShare(wage: number, percent: number): number {
  return roundToRupee((wage * percent) / 100);
}

function calculateSplit(
  employment: EpfEmployment,
  yearIndex: number,
  wageCeiling: number,
): EpfSplit {
  const wage = employment.monthlyWage * (1 + employment.yearlyRaisePercent / 100) ** yearIndex;
  const cappedWage = Math.min(wage, wageCeiling);
  const epfWage = employment.contributesOnFullWage ? wage : cappedWage;
  const hasEpsShare = employment.isEpsMember && employment.age + yearIndex < epfRules.epsEndAge;
  const employee = calculateShare(epfWage, epfRules.employeePercent);
  const voluntary = calculateShare(wage, employment.voluntaryPercent);
  const eps = hasEpsShare ? calculateShare(cappedWage, epfRules.epsPercent) : 0;
  const employerEpf = calculateShare(epfWage, epfRules.employerPercent) - eps;
  const credit = employee + voluntary + employerEpf;
  return { wageCeiling, employee, voluntary, employerEpf, eps, credit };
}

/** One split for each wage month, from the month of `startDate` until retirement. */
export function listEpfSplits(employment: EpfEmployment): EpfSplit[] {
  const startMonthIndex = getMonthIndex(employment.startDate);
  const monthCount = (employment.retirementAge - employment.age) * MONTHS_PER_YEAR;
  const splits = new Array<EpfSplit>(monthCount);
  const ceilingChangeOffsets = CEILING_CHANGE_MONTH_INDEXES.map(
    (monthIndex) => monthIndex - startMonthIndex,
  ).filter((offset) => offset > 0);
  let offset = 0;
  // A split holds until the next raise or ceiling change.
  while (offset < monthCount) {
    const yearIndex = Math.floor(offset / MONTHS_PER_YEAR);
    const nextCeilingOffset = ceilingChangeOffsets.find((change) => change > offset) ?? monthCount;
    const endOffset = Math.min((yearIndex + 1) * MONTHS_PER_YEAR, nextCeilingOffset);
    const split = calculateSplit(employment, yearIndex, getWageCeiling(startMonthIndex + offset));
    splits.fill(split, offset, endOffset);
    offset = endOffset;
  }
  return splits;
}
