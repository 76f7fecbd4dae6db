import type { ReactElement } from "react";

import { roundToRupee } from "@/domain/money/rounding";
import type { SipInput, SipResult } from "@/domain/schemes/funds/sip";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatMonth } from "@/shared/format/dates";
import { formatPercent, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";
import { describeFund, describeGoal, listStepUpInputs } from "./describe-fund";
import { FundGrowthSections } from "./fund-growth-sections";
import { ReturnNotice } from "./fund-notices";

interface GoalNoticeProps {
  readonly goalAmount: number;
  readonly result: SipResult;
}

function GoalNotice({ goalAmount, result }: GoalNoticeProps): ReactElement {
  const shortfall = roundToRupee(goalAmount - result.finalBalance);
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
        {result.firstInstalment > 0
          ? `${formatRupees(result.firstInstalment)} a month`
          : "Your balance alone"}
      </Strong>{" "}
      reaches your goal of {formatRupeesBriefly(goalAmount)} by {formatMonth(result.endDate)}.
    </Notice>
  );
}

export function SipResultSections({
  input,
  result,
}: SchemeResultProps<SipInput, SipResult>): ReactElement {
  return (
    <>
      {input.goalAmount !== null && <GoalNotice goalAmount={input.goalAmount} result={result} />}
      {result.lastInstalment > result.firstInstalment && (
        <Notice tone="success" icon="stairs-up">
          Your instalment rises {formatPercent(input.stepUpPercent)} a year, to{" "}
          <Strong>{formatRupees(result.lastInstalment)}</Strong> in the last year.
        </Notice>
      )}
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
