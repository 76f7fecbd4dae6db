import type { ReactElement } from "react";

import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import type { ChartSeries } from "./chart-series";

export function LegendItem({ label, color }: ChartSeries): ReactElement {
  return (
    <Row gap={6} maxWidth="100%">
      <Column width={8} height={8} borderRadius="$pill" backgroundColor={`$${color}`} />
      <Text variant="caption" color="$textMuted" flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}

export function Legend({ series }: { readonly series: readonly ChartSeries[] }): ReactElement {
  return (
    <Row flexWrap="wrap" flexShrink={1} columnGap="$3">
      {series.map((item) => (
        <LegendItem key={item.label} {...item} />
      ))}
    </Row>
  );
}
