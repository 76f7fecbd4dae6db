import type { ReactElement } from "react";

import type { PpfInput, PpfResult } from "@/domain/schemes/deposits/ppf";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import { formatPercent, formatRupees } from "@/shared/format/numbers";

import { ScheduledSections } from "./scheduled-sections";
import type { SchemeResultProps } from "../../scheme-definition";

export function PpfResultSections({
  input,
  result,
}: SchemeResultProps<PpfInput, PpfResult>): ReactElement {
  return (
    <>
      <Notice tone="success" icon="shield-check-outline">
        You earn <Strong>{formatRupees(result.totalInterest)}</Strong> tax-free if the rate stays at{" "}
        {formatPercent(input.annualRate)}. It is reviewed every quarter.
      </Notice>
      {result.legalMaturityDate !== result.endDate && (
        <Notice icon="lock-outline">
          By law the account matures on <Strong>{formatDate(result.legalMaturityDate)}</Strong>,{" "}
          {input.tenureYears} years after the financial year in which you open it.
        </Notice>
      )}
      <ScheduledSections input={input} result={result} />
    </>
  );
}
