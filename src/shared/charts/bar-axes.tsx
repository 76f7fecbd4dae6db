import type { ReactElement } from "react";
import { Text, View, type TextStyle } from "react-native";

import { formatAxisAmount } from "@/shared/format/numbers";
import { FONT_FAMILY, FONT_SIZE, LINE_HEIGHT, SPACE } from "@/shared/theme/metrics";
import { estimateTextWidth } from "@/shared/theme/text-width";
import { useColors } from "@/shared/theme/use-colors";

import type { Plot } from "./bar-geometry";
import type { Bar } from "./chart-series";

function measureWidestLabel(labels: readonly string[]): number {
  return Math.max(...labels.map((label) => estimateTextWidth(label, FONT_SIZE.tab))) + SPACE[2];
}

export function measureValueAxis(ticks: readonly number[]): number {
  return measureWidestLabel(ticks.map(formatAxisAmount));
}

/** Axis labels keep their size at large text; the readout and the table carry the same values. */
function AxisLabel({
  style,
  children,
}: {
  readonly style: TextStyle;
  readonly children: string;
}): ReactElement {
  const color = useColors().textMuted;
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          position: "absolute",
          color,
          fontFamily: FONT_FAMILY.regular,
          fontSize: FONT_SIZE.tab,
          lineHeight: LINE_HEIGHT.tab,
        },
        style,
      ]}
    >
      {children}
    </Text>
  );
}

export function ValueAxis({
  ticks,
  plot,
}: {
  readonly ticks: readonly number[];
  readonly plot: Plot;
}): ReactElement {
  return (
    <View aria-hidden style={{ width: measureValueAxis(ticks), height: plot.height }}>
      {ticks.map((tick) => (
        <AxisLabel
          key={tick}
          style={{ bottom: (tick / plot.maxValue) * plot.height - LINE_HEIGHT.tab / 2 }}
        >
          {formatAxisAmount(tick)}
        </AxisLabel>
      ))}
    </View>
  );
}

export function CategoryAxis({
  bars,
  plot,
}: {
  readonly bars: readonly Bar[];
  readonly plot: Plot;
}): ReactElement {
  const slotWidth = plot.width / bars.length;
  const labelWidth = measureWidestLabel(bars.map((bar) => bar.axisLabel));
  const labelInterval = slotWidth >= labelWidth ? 1 : Math.ceil((labelWidth * 1.5) / slotWidth);
  return (
    <View aria-hidden style={{ height: LINE_HEIGHT.tab, marginTop: SPACE[1] }}>
      {bars.map(
        (bar, index) =>
          index % labelInterval === 0 && (
            <AxisLabel
              key={bar.title}
              style={{
                left: (index + 0.5) * slotWidth - labelWidth / 2,
                width: labelWidth,
                textAlign: "center",
              }}
            >
              {bar.axisLabel}
            </AxisLabel>
          ),
      )}
    </View>
  );
}
