import { buildYearMonth, getYear, MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import type {
  DepositTimingInput,
  ScheduledDepositInput,
} from "@/domain/schemes/deposits/deposit-schedule";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { formatMonthName } from "@/shared/format/dates";
import type { Figure } from "@/shared/format/figure";
import { formatCount, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { SchemeDescription } from "../../scheme-definition";
import { describeDeposit } from "../describe-deposit";

export const DEPOSIT_LABELS = { YEARLY: "Yearly deposit", MONTHLY: "Monthly deposit" };

/** "Every April, by the 5th" */
export function formatTiming({
  startDate,
  frequency,
  depositCalendarMonth,
  isDepositByFifth,
}: DepositTimingInput): string {
  const depositMonth = buildYearMonth(
    getYear(startDate) * MONTHS_PER_YEAR + depositCalendarMonth - 1,
  );
  const period = frequency === "YEARLY" ? formatMonthName(depositMonth) : "month";
  return `Every ${period}, ${isDepositByFifth ? "by" : "after"} the 5th`;
}

export function describeScheduledDeposit(
  input: ScheduledDepositInput,
  result: SchemeResult,
  tenureYears: number,
  otherInputs: readonly Figure[],
): SchemeDescription {
  return describeDeposit(input, result, {
    amount: `${formatRupeesBriefly(input.deposit)} a ${input.frequency === "YEARLY" ? "year" : "month"}`,
    term: formatCount(tenureYears, "year"),
    inputs: [
      { label: DEPOSIT_LABELS[input.frequency], value: formatRupees(input.deposit) },
      { label: "Deposit day", value: formatTiming(input) },
      ...otherInputs,
    ],
  });
}
