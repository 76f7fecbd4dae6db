import { hasSimpleInterest, type FdInput, type FdResult } from "@/domain/schemes/deposits/fd";
import { formatPeriod } from "@/shared/format/dates";
import type { Figure } from "@/shared/format/figure";

import type { SchemeDescription } from "../../scheme-definition";
import { describeProvider, describeSingleDeposit } from "../describe-deposit";

export const PAYOUT_LABELS: Record<FdInput["payout"], string> = {
  cumulative: "At maturity",
  monthly: "Monthly",
  quarterly: "Quarterly",
};

export const COMPOUNDING_LABELS: Record<FdInput["compounding"], string> = {
  monthly: "Month",
  quarterly: "Quarter",
  yearly: "Year",
};

function describeCompounding(input: FdInput): Figure {
  return hasSimpleInterest(input)
    ? { label: "Interest", value: "Simple" }
    : { label: "Compounded every", value: COMPOUNDING_LABELS[input.compounding] };
}

export function describeFd(input: FdInput, result: FdResult): SchemeDescription {
  const term = formatPeriod({
    years: input.tenureYears,
    months: input.tenureMonths,
    days: input.tenureDays,
  });
  const provider = describeProvider(input.provider);
  if (result.periodicPayout === null) {
    return describeSingleDeposit(input, result, {
      term,
      inputs: [provider, describeCompounding(input)],
    });
  }
  const frequency = input.provider === "POST_OFFICE" ? "Yearly" : PAYOUT_LABELS[input.payout];
  return describeSingleDeposit(input, result, {
    term,
    inputs: [provider],
    headlineLabel: `${frequency} payout`,
  });
}
