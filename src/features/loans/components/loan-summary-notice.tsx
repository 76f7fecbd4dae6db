import type { ReactElement } from "react";

import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDuration } from "@/shared/format/dates";
import { formatCount, formatRupees } from "@/shared/format/numbers";

import { findLoanEffect, type LoanEffect } from "../loan-effect";
import type { LoanResultProps } from "./loan-result-props";

function EffectNotice({
  causeNoun,
  isPlural,
  interestChange,
  monthChange,
}: LoanEffect): ReactElement {
  const isSaving = interestChange < 0;
  const subject = isPlural ? `${causeNoun}s` : causeNoun;
  const conjugateVerb = (verb: string): string => (isPlural ? verb : `${verb}s`);
  return (
    <Notice
      tone={isSaving ? "success" : "warning"}
      icon={isSaving ? "trending-down" : "trending-up"}
    >
      Your {subject} {conjugateVerb(isSaving ? "save" : "add")}{" "}
      <Strong>{formatRupees(Math.abs(interestChange))}</Strong> in interest
      {monthChange !== 0 && (
        <>
          {` and ${conjugateVerb("end")} the loan `}
          <Strong>{formatCount(Math.abs(monthChange), "month")}</Strong>
          {monthChange < 0 ? " sooner" : " later"}
        </>
      )}
      .
    </Notice>
  );
}

/** The one sentence below the hero. */
export function LoanSummaryNotice({ input, result }: LoanResultProps): ReactElement {
  const effect = findLoanEffect(input, result);
  if (effect) {
    return <EffectNotice {...effect} />;
  }
  return (
    <Notice>
      Over {formatDuration(result.totalMonths)} you repay{" "}
      <Strong>{formatRupees((100 * result.totalPaid) / input.principal)}</Strong> for every ₹100 you
      borrow.
    </Notice>
  );
}
