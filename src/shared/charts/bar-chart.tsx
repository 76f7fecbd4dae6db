import { useRef, useState, type ReactElement } from "react";
import { Pressable } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { formatRupees } from "@/shared/format/numbers";
import { useColors } from "@/shared/theme/use-colors";
import { useLayout } from "@/shared/theme/use-layout";

import { CategoryAxis, measureValueAxis, ValueAxis } from "./bar-axes";
import { buildSeriesPath, listTicks, sumBar, type Plot } from "./bar-geometry";
import type { Bar, ChartSeries } from "./chart-series";
import { Legend } from "./legend";

const PLOT_HEIGHT = 132;
const HEADROOM_RATIO = 1.03;

interface BarChartProps {
  readonly series: readonly ChartSeries[];
  readonly bars: readonly Bar[];
  /** What a screen reader says in place of the chart. */
  readonly summary: string;
}

function BarReadout({
  bar,
  series,
}: {
  readonly bar: Bar;
  readonly series: readonly ChartSeries[];
}): ReactElement {
  const items = series
    .map(({ label, color }, index) => ({
      color,
      label: `${label} ${formatRupees(bar.values[index])}`,
    }))
    .filter((_, index) => bar.values[index] !== 0 || sumBar(bar) === 0);
  return (
    <Column
      gap="$half"
      paddingHorizontal="$3"
      paddingVertical="$2"
      borderRadius="$input"
      backgroundColor="$field"
    >
      <Text variant="small" weight="semibold">
        {bar.title}
      </Text>
      <Legend series={items} />
    </Column>
  );
}

/** Stacked bars that fill a `Card`. Tapping a bar shows its values. */
export function BarChart({ series, bars, summary }: BarChartProps): ReactElement {
  const colors = useColors();
  const { cardContentWidth } = useLayout();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const pressX = useRef(0);

  const maxValue = Math.max(1, ...bars.map(sumBar)) * HEADROOM_RATIO;
  const ticks = listTicks(maxValue);
  const plot: Plot = {
    width: cardContentWidth - measureValueAxis(ticks),
    height: PLOT_HEIGHT,
    maxValue,
  };
  const slotWidth = plot.width / bars.length;
  const gridPath = ticks
    .map((tick) => `M0 ${plot.height * (1 - tick / maxValue) - 0.5}h${plot.width}`)
    .join("");
  const selectedBar = selectedIndex === null ? undefined : bars.at(selectedIndex);

  function togglePressedBar(): void {
    const index = Math.min(bars.length - 1, Math.max(0, Math.floor(pressX.current / slotWidth)));
    setSelectedIndex(index === selectedIndex ? null : index);
  }

  return (
    <Column gap="$2" paddingTop="$1">
      <Row alignItems="flex-start">
        <ValueAxis ticks={ticks} plot={plot} />
        <Pressable
          role="img"
          aria-label={summary}
          onPressIn={(event) => {
            pressX.current = event.nativeEvent.locationX;
          }}
          onPress={togglePressedBar}
        >
          <Column pointerEvents="none">
            <Svg width={plot.width} height={plot.height}>
              {selectedIndex !== null && (
                <Rect
                  x={selectedIndex * slotWidth}
                  width={slotWidth}
                  height={plot.height}
                  rx={4}
                  fill={colors.primarySubtle}
                />
              )}
              <Path d={gridPath} stroke={colors.border} />
              {series.map(({ label, color }, seriesIndex) => (
                <Path
                  key={label}
                  d={buildSeriesPath(bars, seriesIndex, plot)}
                  fill={colors[color]}
                />
              ))}
            </Svg>
            <CategoryAxis bars={bars} plot={plot} />
          </Column>
        </Pressable>
      </Row>
      {selectedBar && <BarReadout bar={selectedBar} series={series} />}
    </Column>
  );
}
