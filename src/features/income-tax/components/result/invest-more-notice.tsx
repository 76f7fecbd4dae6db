import type { ReactElement } from "react";

import type { TaxPlan } from "@/domain/income-tax/tax-plan";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

function explainNoSaving({ tax, investMore }: TaxPlan): string {
  if (tax[tax.cheaperRegime].totalTax === 0) {
    return "you already pay none";
  }
  if (investMore.totalUnused === 0) {
    return "these sections are full";
  }
  if (tax.cheaperRegime === "new") {
    return "the old regime still wouldn’t beat the new one";
  }
  return tax.old.slabTax > tax.old.rebate
    ? "too little room is left in these sections"
    : "these deductions don’t reduce equity gains";
}

/** The net effect of investing: today's cheaper regime against the cheaper one afterwards. */
export function InvestMoreNotice({ plan }: { readonly plan: TaxPlan }): ReactElement {
  const { hasYearEnded, lastDate, netSaving, amountToInvest } = plan.investMore;
  const amount = formatRupees(amountToInvest);
  const saving = formatRupees(netSaving);

  if (hasYearEnded) {
    return (
      <Notice tone="neutral" icon="calendar-remove-outline">
        The last day to invest, {formatDate(lastDate)}, has passed.{" "}
        {netSaving > 0
          ? `Another ${amount} would have saved ${saving}.`
          : "Investing more wouldn’t have lowered your tax."}
      </Notice>
    );
  }
  if (netSaving === 0) {
    return <Notice>Investing more won’t lower your tax: {explainNoSaving(plan)}.</Notice>;
  }
  return (
    <Notice tone="success" icon="lightbulb-on-outline">
      Invest <Strong>{amount}</Strong> more and
      {plan.tax.cheaperRegime === "new" && " the old regime becomes cheaper:"} you pay{" "}
      <Strong>{saving}</Strong> less than today.
    </Notice>
  );
}
