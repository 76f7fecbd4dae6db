import type { ReactElement } from "react";

import { roundToRupee } from "@/domain/money/rounding";
import type { SipInput, SipResult } from "@/domain/schemes/funds/sip";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatMonth } from "@/shared/format/dates";
import { formatPercent, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { ReturnNotice } from "../components/return-notice";
import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";
import { describeFund, describeGoal, listStepUpInputs } from "./describe-fund";
import { FundGrowthSections } from "./fund-growth-sections";

type SipResultProps = SchemeResultProps<SipInput, SipResult>;

/** The goal and the step-up. Renders nothing for a plain SIP. */
function PlanNotice({
  input: { goalAmount, stepUpPercent },
  result,
}: SipResultProps): ReactElement | null {
  const { firstInstalment, lastInstalment, finalBalance, endDate } = result;
  const stepUpText =
    lastInstalment > firstInstalment
      ? `Your instalment rises ${formatPercent(stepUpPercent)} a year, to ${formatRupees(lastInstalment)} in the last year.`
      : null;
  if (goalAmount === null) {
    return stepUpText === null ? null : (
      <Notice tone="success" icon="stairs-up">
        {stepUpText}
      </Notice>
    );
  }

  const shortfall = roundToRupee(goalAmount - finalBalance);
  if (shortfall > 0) {
    return (
      <Notice tone="warning" icon="flag-outline">
        No instalments are left, and you end <Strong>{formatRupees(shortfall)}</Strong> short of
        your goal. Try a longer period.
      </Notice>
    );
  }
  return (
    <Notice tone="success" icon="flag-outline">
      <Strong>
        {firstInstalment > 0 ? `${formatRupees(firstInstalment)} a month` : "Your balance alone"}
      </Strong>{" "}
      reaches your goal of {formatRupeesBriefly(goalAmount)} by {formatMonth(endDate)}. {stepUpText}
    </Notice>
  );
}

export function SipResultSections({ input, result }: SipResultProps): ReactElement {
  return (
    <>
      <PlanNotice input={input} result={result} />
      <ReturnNotice annualRate={input.annualRate} compounding="MONTHLY" />
      <FundGrowthSections input={input} result={result} />
    </>
  );
}

export function describeSip(input: SipInput, result: SipResult): SchemeDescription {
  const stepUpInputs = listStepUpInputs(input.stepUpPercent);
  if (input.goalAmount !== null) {
    return {
      ...describeGoal(input, result, input.goalAmount, stepUpInputs),
      headlineLabel: "Monthly SIP needed",
    };
  }
  return describeFund(input, result, `${formatRupeesBriefly(input.monthlyInstalment)} a month`, [
    { label: "Monthly investment", value: formatRupees(input.monthlyInstalment) },
    ...stepUpInputs,
  ]);
}
