import type { ReactElement, ReactNode } from "react";

import type { Holding } from "@/domain/household/holdings";
import { sumHoldings, type Totals } from "@/domain/household/totals";
import { Hero } from "@/shared/components/hero";
import { formatRupees } from "@/shared/format/numbers";

interface TotalsHeroProps {
  /** `null` shows a placeholder for each figure. */
  readonly holdings: readonly Holding[] | null;
  readonly trailing?: ReactNode;
}

function formatTotal(totals: Totals | null, name: keyof Totals): string {
  return totals ? formatRupees(totals[name]) : "…";
}

export function TotalsHero({ holdings, trailing }: TotalsHeroProps): ReactElement {
  const totals = holdings && sumHoldings(holdings);
  return (
    <Hero
      label="Savings today, estimated"
      value={formatTotal(totals, "savings")}
      trailing={trailing}
      stats={[
        { label: "Loans to repay", value: formatTotal(totals, "debt") },
        { label: "Going out each month", value: formatTotal(totals, "monthlyOutflow") },
      ]}
    />
  );
}
