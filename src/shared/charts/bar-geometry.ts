import type { Bar } from "./chart-series";

const MAX_INTERVAL_COUNT = 3;
const STEP_FACTORS = [1, 2, 2.5, 5];
const MAX_BAR_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.7;
const CORNER_RADIUS = 3;
const SEGMENT_GAP = 1;

export interface Plot {
  readonly width: number;
  readonly height: number;
  /** The amount at the top edge. */
  readonly maxValue: number;
}

export function sumBar(bar: Bar): number {
  return bar.values.reduce((total, value) => total + Math.max(0, value), 0);
}

/** Round amounts from 0 up to `maxValue`, for the grid lines. */
export function listTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / (MAX_INTERVAL_COUNT + 1));
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.floor(maxValue / step) + 1 }, (_, index) => index * step);
}

function buildSegmentPath(left: number, top: number, width: number, height: number): string {
  const radius = Math.min(CORNER_RADIUS, width / 2, height);
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${left} ${top + height}v${radius - height}${arc} ${radius} ${-radius}h${width - 2 * radius}${arc} ${radius} ${radius}v${height - radius}z`;
}

/** One SVG path for all segments of a series, so the node count does not grow with the bars. */
export function buildSeriesPath(bars: readonly Bar[], seriesIndex: number, plot: Plot): string {
  const slotWidth = plot.width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const scale = plot.height / plot.maxValue;
  return bars
    .map((bar, barIndex) => {
      const stackBelow = sumBar({ ...bar, values: bar.values.slice(0, seriesIndex) }) * scale;
      const fullHeight = bar.values[seriesIndex] * scale;
      const height = fullHeight - (stackBelow > 0 ? SEGMENT_GAP : 0);
      const left = barIndex * slotWidth + (slotWidth - barWidth) / 2;
      return height > 0
        ? buildSegmentPath(left, plot.height - stackBelow - fullHeight, barWidth, height)
        : "";
    })
    .join("");
}
