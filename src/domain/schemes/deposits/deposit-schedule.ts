import { z } from "zod";

import { buildDate, getCalendarMonth, getDayOfMonth, getMonthIndex } from "@/domain/calendar/dates";
import { INTERVAL_MONTHS } from "@/domain/calendar/frequency";
import { passbookBalanceSchema } from "@/domain/schemes/passbook-balance";

import { getPeriodEndIndex } from "./accrual-calendar";
import { depositInputSchema } from "./deposit-input";

/** The fields that PPF and SSY share. */
export const scheduledDepositInputSchema = depositInputSchema.extend({
  /** The amount of each deposit: a year's if `frequency` is `YEARLY`, a month's if `MONTHLY`. */
  deposit: z.number(),
  frequency: z.enum(["YEARLY", "MONTHLY"]),
  /** 1 for January to 12 for December. Ignored if `frequency` is `MONTHLY`. */
  depositCalendarMonth: z.number(),
  isDepositByFifth: z.boolean(),
  /** `true` makes the first deposit on `startDate`, and runs to the legal maturity. */
  isExistingAccount: z.boolean(),
  passbookBalance: passbookBalanceSchema.nullable(),
});

export type ScheduledDepositInput = z.infer<typeof scheduledDepositInputSchema>;

export type DepositTimingInput = Pick<
  ScheduledDepositInput,
  "startDate" | "frequency" | "depositCalendarMonth" | "isDepositByFifth" | "isExistingAccount"
>;

/** Later deposits fall on `day` of every `intervalMonths`-th month, from `secondMonthIndex`. */
interface DepositTiming {
  readonly firstMonthIndex: number;
  readonly firstDay: number;
  readonly secondMonthIndex: number;
  readonly intervalMonths: number;
  readonly day: number;
}

export interface DepositSchedule extends DepositTiming {
  /** No deposit falls after this month. */
  readonly lastMonthIndex: number;
  readonly amount: number;
  /** Paid in with the first deposit. */
  readonly initialAmount?: number;
}

/**
 * Deposits fall on `startDate`'s day of the month, moved to the chosen side of `cutoffDay`. The
 * first one is the earliest such date on or after `startDate`. An existing account instead makes
 * the deposit of its opening month or financial year on `startDate`.
 */
export function getDepositTiming(input: DepositTimingInput, cutoffDay: number): DepositTiming {
  const { startDate, frequency, depositCalendarMonth, isDepositByFifth } = input;
  const startDay = getDayOfMonth(startDate);
  const day = isDepositByFifth ? Math.min(startDay, cutoffDay) : Math.max(startDay, cutoffDay + 1);
  const intervalMonths = INTERVAL_MONTHS[frequency];
  const monthOffset =
    frequency === "YEARLY" ? depositCalendarMonth - getCalendarMonth(startDate) : 0;
  const monthIndex = getMonthIndex(startDate) + monthOffset;
  const isBeforeStart = buildDate(monthIndex, day) < startDate;
  const nextMonthIndex = monthIndex + (isBeforeStart ? intervalMonths : 0);
  const timing = {
    firstMonthIndex: nextMonthIndex,
    firstDay: day,
    secondMonthIndex: nextMonthIndex + intervalMonths,
    intervalMonths,
    day,
  };
  if (!input.isExistingAccount) {
    return timing;
  }
  const startMonthIndex = getMonthIndex(startDate);
  const isInOpeningPeriod = nextMonthIndex <= getPeriodEndIndex(startMonthIndex, intervalMonths);
  return {
    ...timing,
    firstMonthIndex: startMonthIndex,
    firstDay: startDay,
    secondMonthIndex: isInOpeningPeriod ? timing.secondMonthIndex : nextMonthIndex,
  };
}

export function getDepositDay(timing: DepositTiming, monthIndex: number): number {
  return monthIndex === timing.firstMonthIndex ? timing.firstDay : timing.day;
}

/** 0 in a month without a deposit. */
export function getDepositInMonth(schedule: DepositSchedule, monthIndex: number): number {
  if (monthIndex === schedule.firstMonthIndex) {
    return schedule.amount + (schedule.initialAmount ?? 0);
  }
  const elapsedMonths = monthIndex - schedule.secondMonthIndex;
  const hasDeposit =
    elapsedMonths >= 0 &&
    elapsedMonths % schedule.intervalMonths === 0 &&
    monthIndex <= schedule.lastMonthIndex;
  return hasDeposit ? schedule.amount : 0;
}
