import type { ReactElement } from "react";

import { Notice } from "@/shared/components/notice";
import { formatPercent } from "@/shared/format/numbers";

interface ReturnNoticeProps {
  readonly annualRate: number;
  readonly compounding: "MONTHLY" | "YEARLY";
  readonly productName?: string;
}

/** States that the return is an assumption, and how it compounds. */
export function ReturnNotice({
  annualRate,
  compounding,
  productName = "Mutual fund",
}: ReturnNoticeProps): ReactElement {
  return (
    <Notice>
      {productName} returns vary. {formatPercent(annualRate)} is your assumption, not a promise.{" "}
      {compounding === "MONTHLY"
        ? "Each month earns 1/12 of this yearly rate."
        : "It compounds once a year."}
    </Notice>
  );
}
