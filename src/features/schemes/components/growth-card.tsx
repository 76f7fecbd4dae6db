import type { ReactElement } from "react";

import type { Ledger } from "@/domain/ledger/ledger";
import {
  groupByFinancialYear,
  groupByTermYear,
  type LedgerYear,
} from "@/domain/ledger/ledger-years";
import type { ChartSeries } from "@/shared/charts/chart-series";
import { YearByYearCard } from "@/shared/charts/year-by-year-card";
import { formatRupees } from "@/shared/format/numbers";

import type { GrowthLabels } from "./growth-labels";

interface GrowthCardProps {
  readonly ledger: Ledger;
  readonly labels: GrowthLabels;
  /** For schemes that credit interest each 31 March. Otherwise years count from the start. */
  readonly isByFinancialYear?: boolean;
}

/** The closing balance of each year, split into what was paid in and what was earned so far. */
function splitBalances(years: readonly LedgerYear[], openingBalance: number): number[][] {
  let paidIn = openingBalance;
  return years.map((year) => {
    paidIn += year.contribution;
    return [paidIn, year.closingBalance - paidIn];
  });
}

/** The chart and table of a scheme that keeps its earnings until the end. */
export function GrowthCard({ ledger, labels, isByFinancialYear }: GrowthCardProps): ReactElement {
  const years = isByFinancialYear ? groupByFinancialYear(ledger) : groupByTermYear(ledger);
  const barValues = splitBalances(years, ledger.openingBalance);
  const series: ChartSeries[] = [
    { label: labels.paidIn, color: "chartPrincipal" },
    { label: labels.earned, color: "chartGain" },
  ];
  return (
    <YearByYearCard
      yearTitle={isByFinancialYear ? "FY" : "Year"}
      series={series}
      summary={`${labels.balance} by year, reaching ${formatRupees(years[years.length - 1].closingBalance)}`}
      amountTitles={[labels.paidIn, labels.earned, labels.balance]}
      years={years.map((year, index) => ({
        label: year.label,
        barValues: barValues[index],
        amounts: [...barValues[index], year.closingBalance],
      }))}
    />
  );
}
