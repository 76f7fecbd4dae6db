import type { FundInput } from "@/domain/schemes/funds/fund-input";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { formatDate } from "@/shared/format/dates";
import type { Figure } from "@/shared/format/figure";
import {
  formatCount,
  formatDecimal,
  formatPercent,
  formatRupees,
  formatRupeesBriefly,
} from "@/shared/format/numbers";

import type { SchemeDescription } from "../scheme-definition";

/** The start date, and the passbook balance of a running account. */
export function listOpeningInputs({
  startDate,
  passbookBalance,
}: Pick<FundInput, "startDate" | "passbookBalance">): Figure[] {
  const inputs = [{ label: "Start date", value: formatDate(startDate) }];
  if (passbookBalance) {
    inputs.push({
      label: `Balance on ${formatDate(passbookBalance.date)}`,
      value: formatRupees(passbookBalance.amount),
    });
  }
  return inputs;
}

/** Empty when `stepUpPercent` is 0. */
export function listStepUpInputs(stepUpPercent: number): Figure[] {
  return stepUpPercent > 0
    ? [{ label: "Yearly step-up", value: formatPercent(stepUpPercent) }]
    : [];
}

/** "2.8×" */
function formatGrowthMultiple({ finalBalance, totalPaidIn }: SchemeResult): string {
  return totalPaidIn > 0 ? `${formatDecimal(finalBalance / totalPaidIn, 1)}×` : "—";
}

/** `amountText` opens the subtitle, and `ownInputs` precede the inputs that all funds have. */
export function describeFund(
  input: FundInput,
  result: SchemeResult,
  amountText: string,
  ownInputs: readonly Figure[],
): SchemeDescription {
  const rate = formatPercent(input.annualRate);
  const period = formatCount(input.years, "year");
  return {
    subtitle: `${amountText} · ${rate} · ${period}`,
    headlineLabel: input.passbookBalance ? "Final value" : `Value in ${period}`,
    end: { label: "Ends", value: formatDate(result.endDate) },
    stats: [
      { label: "Invested", value: formatRupees(result.totalPaidIn) },
      { label: "Gains", value: formatRupees(result.totalInterest) },
      { label: "Growth", value: formatGrowthMultiple(result) },
    ],
    inputs: [
      ...ownInputs,
      { label: "Expected return", value: rate },
      { label: "Period", value: period },
      ...listOpeningInputs(input),
    ],
  };
}

/** For "I have a goal". The headline is the solved amount, so the final value becomes a stat. */
export function describeGoal(
  input: FundInput,
  result: SchemeResult,
  goalAmount: number,
  ownInputs: readonly Figure[] = [],
): SchemeDescription {
  const description = describeFund(input, result, `${formatRupeesBriefly(goalAmount)} goal`, [
    { label: "Goal amount", value: formatRupees(goalAmount) },
    ...ownInputs,
  ]);
  const [invested, gains] = description.stats;
  const finalValue = { label: "Final value", value: formatRupees(result.finalBalance) };
  return { ...description, stats: [invested, gains, finalValue] };
}
