import type { ReactElement } from "react";

import type { LumpsumInput, LumpsumResult } from "@/domain/schemes/funds/lumpsum";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatMonth } from "@/shared/format/dates";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { ReturnNotice } from "../components/return-notice";
import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";
import { describeFund, describeGoal } from "./describe-fund";
import { FundGrowthSections } from "./fund-growth-sections";

export function LumpsumResultSections({
  input,
  result,
}: SchemeResultProps<LumpsumInput, LumpsumResult>): ReactElement {
  return (
    <>
      {input.goalAmount !== null && (
        <Notice tone="success" icon="flag-outline">
          <Strong>{formatRupees(result.principal)}</Strong>, invested once, reaches your goal of{" "}
          {formatRupeesBriefly(input.goalAmount)} by {formatMonth(result.endDate)}.
        </Notice>
      )}
      <ReturnNotice annualRate={input.annualRate} compounding="YEARLY" />
      <FundGrowthSections input={input} result={result} />
    </>
  );
}

export function describeLumpsum(input: LumpsumInput, result: LumpsumResult): SchemeDescription {
  if (input.goalAmount !== null) {
    return { ...describeGoal(input, result, input.goalAmount), headlineLabel: "Amount to invest" };
  }
  return describeFund(input, result, formatRupeesBriefly(input.principal), [
    { label: "Investment", value: formatRupees(input.principal) },
  ]);
}
