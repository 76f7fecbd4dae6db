import type { ReactElement } from "react";

import type { AccrualMonth, MonthlyAccrual } from "@/domain/income-tax/monthly-accrual";
import { BarChart } from "@/shared/charts/bar-chart";
import type { Bar, ChartSeries } from "@/shared/charts/chart-series";
import { Legend } from "@/shared/charts/legend";
import { Card } from "@/shared/components/card";
import { Table } from "@/shared/components/table/table";
import type { TableRow } from "@/shared/components/table/table-layout";
import { formatMonth, formatMonthName } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

import { Footnote } from "../footnote";

const SERIES: readonly ChartSeries[] = [
  { label: "Tax to date", color: "chartPrincipal" },
  { label: "Projected", color: "border" },
];
const COLUMNS = ["Month", "Salary to date", "Tax to date"];
/** The collapsed table ends at the last entered month. */
const PREVIEW_MONTH_COUNT = 3;

function buildBar({ month, taxToDate, isProjected }: AccrualMonth): Bar {
  return {
    axisLabel: formatMonthName(month)[0],
    title: formatMonth(month),
    values: isProjected ? [0, taxToDate] : [taxToDate, 0],
  };
}

function buildRow({ month, salaryToDate, taxToDate, isProjected }: AccrualMonth): TableRow {
  const name = isProjected ? `${formatMonth(month)} (projected)` : formatMonth(month);
  return {
    cells: [name, formatRupees(salaryToDate), formatRupees(taxToDate)],
    emphasis: isProjected ? "muted" : undefined,
  };
}

/** Renders nothing without a salary. */
export function MonthByMonthCard({
  months,
  enteredMonthCount,
  lastEnteredMonth,
}: MonthlyAccrual): ReactElement | null {
  if (lastEnteredMonth === null) {
    return null;
  }
  const yearlyTax = months[months.length - 1].taxToDate;
  const hasTax = yearlyTax > 0;
  return (
    <Card title="Month by month" trailing={hasTax && <Legend series={SERIES} />}>
      {hasTax && (
        <BarChart
          series={SERIES}
          bars={months.map(buildBar)}
          summary={`Tax builds up evenly from April to ${formatRupees(yearlyTax)} in March`}
        />
      )}
      {hasTax && (
        <Footnote>
          {formatRupees(lastEnteredMonth.taxToDate)} of the year’s tax builds up by{" "}
          {formatMonthName(lastEnteredMonth.month)}, whether or not you have paid it.
        </Footnote>
      )}
      <Table
        columns={COLUMNS}
        rows={months.map(buildRow)}
        preview={{
          rowNoun: "months",
          startIndex: Math.max(0, enteredMonthCount - PREVIEW_MONTH_COUNT),
        }}
      />
    </Card>
  );
}
