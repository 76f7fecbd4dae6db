import type { ReactElement } from "react";

import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { DonutChart } from "@/shared/charts/donut-chart";
import { Card } from "@/shared/components/card";
import { formatShare } from "@/shared/format/numbers";

import type { GrowthLabels } from "./growth-labels";

interface SplitCardProps {
  readonly result: SchemeResult;
  readonly labels: GrowthLabels;
}

/** What was paid in against what it earned. */
export function SplitCard({
  result: { totalPaidIn, totalInterest },
  labels,
}: SplitCardProps): ReactElement {
  return (
    <Card>
      <DonutChart
        center={{
          value: formatShare(totalInterest, totalPaidIn + totalInterest),
          label: labels.earned.toLowerCase(),
        }}
        slices={[
          { label: labels.paidIn, amount: totalPaidIn, color: "chartPrincipal" },
          { label: labels.earned, amount: totalInterest, color: "chartGain" },
        ]}
      />
    </Card>
  );
}
