import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { INTERVAL_MONTHS } from "@/domain/calendar/frequency";

import type { ScheduledDepositInput } from "./deposit-schedule";

/** The limits of one deposit, in rupees. */
export interface DepositLimits {
  readonly minDeposit: number;
  readonly maxDeposit?: number;
  readonly depositMultiple: number;
}

/** The rules that PPF and SSY share. */
export interface ScheduledDepositRules {
  readonly minYearlyDeposit: number;
  readonly maxYearlyDeposit: number;
  readonly depositMultiple: number;
  readonly cutoffDay: number;
}

function roundUpToMultiple(amount: number, multiple: number): number {
  return Math.ceil(amount / multiple) * multiple;
}

/** The limits that keep a year of equal deposits within the yearly limits. */
export function getScheduledDepositLimits(
  { minYearlyDeposit, maxYearlyDeposit, depositMultiple }: ScheduledDepositRules,
  frequency: ScheduledDepositInput["frequency"],
): Required<DepositLimits> {
  const depositsPerYear = MONTHS_PER_YEAR / INTERVAL_MONTHS[frequency];
  return {
    minDeposit: roundUpToMultiple(minYearlyDeposit / depositsPerYear, depositMultiple),
    maxDeposit: maxYearlyDeposit / depositsPerYear,
    depositMultiple,
  };
}

/** The smallest valid yearly deposit that covers `amount`, capped at the yearly maximum. */
export function roundUpToYearlyDeposit(amount: number, rules: ScheduledDepositRules): number {
  const deposit = roundUpToMultiple(
    Math.max(amount, rules.minYearlyDeposit),
    rules.depositMultiple,
  );
  return Math.min(deposit, rules.maxYearlyDeposit);
}
