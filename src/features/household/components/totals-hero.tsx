import type { ReactElement, ReactNode } from "react";

import type { Holding } from "@/domain/household/holdings";
import { sumHoldings, type Totals } from "@/domain/household/totals";
import { Hero } from "@/shared/components/hero";
import { formatRupees } from "@/shared/format/numbers";
import { useLayout } from "@/shared/theme/use-layout";

/** In a narrower hero the link would wrap between the label and its figure, so it goes last. */
const MIN_INLINE_LINK_WIDTH = 320;

interface TotalsHeroProps {
  /** `null` shows a placeholder for each figure. */
  readonly holdings: readonly Holding[] | null;
  readonly link?: ReactNode;
}

function formatTotal(totals: Totals | null, name: keyof Totals): string {
  return totals ? formatRupees(totals[name]) : "…";
}

export function TotalsHero({ holdings, link }: TotalsHeroProps): ReactElement {
  const { contentWidth, fontScale } = useLayout();
  const isLinkInline = contentWidth >= MIN_INLINE_LINK_WIDTH * fontScale;
  const totals = holdings && sumHoldings(holdings);
  return (
    <Hero
      label="Savings today, estimated"
      value={formatTotal(totals, "savings")}
      trailing={isLinkInline && link}
      stats={[
        { label: "Loans to repay", value: formatTotal(totals, "debt") },
        { label: "Going out each month", value: formatTotal(totals, "monthlyOutflow") },
      ]}
    >
      {!isLinkInline && link}
    </Hero>
  );
}
