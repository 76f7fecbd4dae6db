import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { FittedText } from "@/shared/components/fitted-text";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import type { Figure } from "@/shared/format/figure";
import { formatRupees } from "@/shared/format/numbers";
import { useColors } from "@/shared/theme/use-colors";
import { useLayout } from "@/shared/theme/use-layout";

import type { ChartSeries } from "./chart-series";
import { LegendItem } from "./legend";

const DIAMETER = 112;
const RING_WIDTH = 16;
const RADIUS = (DIAMETER - RING_WIDTH) / 2;
const CENTER_TEXT_WIDTH = 64;
/** In turns. A lone slice keeps a tiny gap, because an SVG arc needs distinct end points. */
const SLICE_GAP = 0.008;
const LONE_SLICE_GAP = 0.0001;

export interface DonutSlice extends ChartSeries {
  readonly amount: number;
}

interface DonutChartProps {
  readonly slices: readonly DonutSlice[];
  /** Inside the ring: "44%" over "interest". */
  readonly center: Figure;
}

function formatRingPoint(turn: number): string {
  const angle = 2 * Math.PI * turn;
  return `${DIAMETER / 2 + RADIUS * Math.sin(angle)} ${DIAMETER / 2 - RADIUS * Math.cos(angle)}`;
}

function sumSlices(slices: readonly DonutSlice[]): number {
  return slices.reduce((total, slice) => total + slice.amount, 0);
}

function buildSlicePath(slices: readonly DonutSlice[], index: number): string {
  const total = sumSlices(slices);
  const share = total > 0 ? slices[index].amount / total : 0;
  const gap = share > 1 - SLICE_GAP ? LONE_SLICE_GAP : SLICE_GAP;
  const length = share - gap;
  if (length <= 0) {
    return "";
  }
  const start = sumSlices(slices.slice(0, index)) / total + gap / 2;
  return `M${formatRingPoint(start)}A${RADIUS} ${RADIUS} 0 ${length > 0.5 ? 1 : 0} 1 ${formatRingPoint(start + length)}`;
}

export function DonutChart({ slices, center }: DonutChartProps): ReactElement {
  const colors = useColors();
  const { cardContentWidth } = useLayout();
  return (
    <Row flexWrap="wrap" columnGap="$6" rowGap="$3">
      <View
        accessible
        role="img"
        aria-label={`Chart: ${center.value} ${center.label}`}
        style={{
          width: DIAMETER,
          height: DIAMETER,
          alignItems: "center",
          justifyContent: "center",
        }}
      >
        <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
          {slices.map(({ label, color }, index) => (
            <Path
              key={label}
              d={buildSlicePath(slices, index)}
              fill="none"
              stroke={colors[color]}
              strokeWidth={RING_WIDTH}
            />
          ))}
        </Svg>
        <FittedText size="figure" maxWidth={CENTER_TEXT_WIDTH}>
          {center.value}
        </FittedText>
        <Text variant="tab" color="$textMuted" allowFontScaling={false}>
          {center.label}
        </Text>
      </View>
      <Column gap="$3" maxWidth="100%">
        {slices.map(({ label, color, amount }) => (
          <Column key={label} gap="$half">
            <LegendItem label={label} color={color} />
            <FittedText size="heading" weight="semibold" maxWidth={cardContentWidth}>
              {formatRupees(amount)}
            </FittedText>
          </Column>
        ))}
      </Column>
    </Row>
  );
}
