import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { getNearestTaxRules } from "@/domain/income-tax/tax-rules";
import { calculatePresentValue } from "@/domain/schemes/funds/inflation";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatMonth } from "@/shared/format/dates";
import { formatPercent, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { TaxNote } from "../components/tax-note";

interface PresentValueNoticeProps {
  readonly result: SchemeResult;
  readonly inflationRate: number;
}

/** Renders nothing when discounting leaves the final value unchanged. */
export function PresentValueNotice({
  result,
  inflationRate,
}: PresentValueNoticeProps): ReactElement | null {
  const presentValue = calculatePresentValue(result, inflationRate, useToday());
  if (presentValue === result.finalBalance) {
    return null;
  }
  return (
    <Notice tone="warning" icon="tag-outline" title="In today’s money">
      At {formatPercent(inflationRate)} inflation, {formatRupees(result.finalBalance)} in{" "}
      {formatMonth(result.endDate)} buys what <Strong>{formatRupees(presentValue)}</Strong> buys
      today.
    </Notice>
  );
}

/** `intro` is a sentence about the scheme itself, shown before the rates. */
export function EquityTaxNote({ intro }: { readonly intro: string }): ReactElement {
  const { longTermRate, longTermExemption, shortTermRate } =
    getNearestTaxRules(useToday()).equityGains;
  return (
    <TaxNote>
      {intro} Equity fund units held over a year pay {formatPercent(longTermRate)} on gains above{" "}
      {formatRupeesBriefly(longTermExemption)} a year, and newer units pay{" "}
      {formatPercent(shortTermRate)}, plus cess.
    </TaxNote>
  );
}
