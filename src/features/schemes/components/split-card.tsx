import type { ReactElement } from "react";

import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { DonutChart } from "@/shared/charts/donut-chart";
import { Card } from "@/shared/components/card";
import { formatShare } from "@/shared/format/numbers";

import type { GrowthTerms } from "./growth-terms";

interface SplitCardProps {
  readonly result: SchemeResult;
  readonly terms: GrowthTerms;
}

/** What was paid in against what it earned. */
export function SplitCard({
  result: { totalPaidIn, totalInterest },
  terms,
}: SplitCardProps): ReactElement {
  return (
    <Card>
      <DonutChart
        center={{
          value: formatShare(totalInterest, totalPaidIn + totalInterest),
          label: terms.earned.toLowerCase(),
        }}
        slices={[
          { label: terms.paidIn, amount: totalPaidIn, color: "chartPrincipal" },
          { label: terms.earned, amount: totalInterest, color: "chartGain" },
        ]}
      />
    </Card>
  );
}
