import type { ReactElement } from "react";

import { getFilingDeadline } from "@/domain/income-tax/deadlines";
import type { RebateReading } from "@/domain/income-tax/rebate-reading";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

import type { TaxResultProps } from "./tax-result-props";

export function RegimeChoiceNotice({ input, plan }: TaxResultProps): ReactElement | null {
  const { tax, canChooseOldRegime, switchingSaving } = plan;
  const dueDate = formatDate(getFilingDeadline(input.fy, "RETURN").date);
  const isOldCheaper = tax.cheaperRegime === "old";

  if (isOldCheaper && !canChooseOldRegime) {
    return (
      <Notice tone="warning" icon="calendar-alert-outline">
        The old regime is open only if you chose it in a return filed by {dueDate}. Otherwise the
        new regime applies, and your tax is <Strong>{formatRupees(tax.new.totalTax)}</Strong>.
      </Notice>
    );
  }
  if (switchingSaving === 0) {
    return null;
  }
  if (!canChooseOldRegime) {
    return (
      <Notice icon="swap-horizontal">
        You are on the old regime, which costs <Strong>{formatRupees(switchingSaving)}</Strong> more
        for this year. The return was due by {dueDate}.
      </Notice>
    );
  }
  return (
    <Notice tone="success" icon="swap-horizontal">
      You are on the {input.currentRegime} regime. Switch to the {tax.cheaperRegime} one in your
      return{isOldCheaper && `, filed by ${dueDate},`} and save{" "}
      <Strong>{formatRupees(switchingSaving)}</Strong>.
    </Notice>
  );
}

export function RebateReadingNotice({
  isTestedOnTotalIncome,
  newRegimeTax,
}: RebateReading): ReactElement {
  return (
    <Notice icon="scale-balance" title="The law is unsettled here">
      If your equity gains {isTestedOnTotalIncome ? "count" : "don’t count"} towards the rebate’s
      income limit, your new regime tax is <Strong>{formatRupees(newRegimeTax)}</Strong>.
    </Notice>
  );
}
