import type { ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { Deferred } from "@/shared/components/deferred";
import { Table } from "@/shared/components/table/table";
import type { TableRow } from "@/shared/components/table/table-layout";
import { formatRupees } from "@/shared/format/numbers";

import { BarChart } from "./bar-chart";
import type { ChartSeries } from "./chart-series";
import { Legend } from "./legend";

interface YearFigures extends Pick<TableRow, "getDetailRows"> {
  /** "2026-27" or "1". */
  readonly label: string;
  /** One per series. */
  readonly barValues: readonly number[];
  /** One per amount title. */
  readonly amounts: readonly number[];
}

interface YearByYearCardProps {
  readonly yearTitle: "FY" | "Year";
  readonly series: readonly ChartSeries[];
  /** What a screen reader says in place of the chart. */
  readonly summary: string;
  readonly amountTitles: readonly string[];
  readonly years: readonly YearFigures[];
}

/** A bar chart above a collapsed table, with a bar and a row per year. A single year has no chart. */
export function YearByYearCard({
  yearTitle,
  series,
  summary,
  amountTitles,
  years,
}: YearByYearCardProps): ReactElement {
  const bars = years.map(({ label, barValues }) => ({
    axisLabel: label.split("-")[0],
    title: `${yearTitle} ${label}`,
    values: barValues,
  }));
  const rows = years.map(({ label, amounts, getDetailRows }) => ({
    cells: [label, ...amounts.map(formatRupees)],
    getDetailRows,
  }));
  const hasChart = years.length > 1;
  return (
    <Card title="Year by year" trailing={hasChart && <Legend series={series} />}>
      <Deferred>
        {hasChart && <BarChart series={series} bars={bars} summary={summary} />}
        <Table columns={[yearTitle, ...amountTitles]} rows={rows} preview={{ rowNoun: "years" }} />
      </Deferred>
    </Card>
  );
}
