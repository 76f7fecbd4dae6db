import type { ColorName } from "@/shared/theme/colors";

export interface ChartSeries {
  readonly label: string;
  readonly color: ColorName;
}

export interface Bar {
  /** Under the axis: "2031", "7" or "A". */
  readonly axisLabel: string;
  /** In the readout of a tapped bar: "FY 2031-32". */
  readonly title: string;
  /** Rupees, one per series, stacked from the bottom. */
  readonly values: readonly number[];
}
