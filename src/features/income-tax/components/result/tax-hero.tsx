import type { ReactElement } from "react";

import type { IncomeTax } from "@/domain/income-tax/income-tax";
import type { TaxPlan } from "@/domain/income-tax/tax-plan";
import { Badge } from "@/shared/components/badge";
import { Hero } from "@/shared/components/hero";
import { formatPercent, formatRupees } from "@/shared/format/numbers";

import { listBalanceFigures } from "../../wording/describe-tax";
import { REGIME_LABELS } from "../../wording/labels";

function explainHeadline(tax: IncomeTax): string | undefined {
  if (tax.income.total === 0) {
    return "No income is entered yet. Go back and add your salary.";
  }
  if (tax.saving === 0) {
    return "Choose the new regime: it needs no proofs.";
  }
  const { totalTax, rebate } = tax[tax.cheaperRegime];
  return totalTax === 0 && rebate > 0 ? "The rebate covers all of your tax." : undefined;
}

export function TaxHero({ plan }: { readonly plan: TaxPlan }): ReactElement {
  const { tax } = plan;
  const { totalTax, monthlyAverage, effectiveRate } = tax[tax.cheaperRegime];
  const hasSaving = tax.saving > 0;
  const afterTaxFigure = { label: "After tax", value: formatRupees(tax.income.total - totalTax) };
  return (
    <Hero
      label={
        hasSaving ? `${REGIME_LABELS[tax.cheaperRegime]} is cheaper` : "Both regimes cost the same"
      }
      value={formatRupees(totalTax)}
      caption={explainHeadline(tax)}
      trailing={hasSaving && <Badge tone="hero" label={`Saves ${formatRupees(tax.saving)}`} />}
      stats={[
        { label: "Per month", value: formatRupees(monthlyAverage) },
        { label: "Of your income", value: formatPercent(effectiveRate, 1) },
        listBalanceFigures(plan).at(0) ?? afterTaxFigure,
      ]}
    />
  );
}
