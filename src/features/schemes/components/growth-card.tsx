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

import type { GrowthTerms } from "./growth-terms";

interface GrowthCardProps {
  readonly ledger: Ledger;
  readonly terms: GrowthTerms;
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
export function GrowthCard({ ledger, terms, isByFinancialYear }: GrowthCardProps): ReactElement {
  const years = isByFinancialYear ? groupByFinancialYear(ledger) : groupByTermYear(ledger);
  const barValues = splitBalances(years, ledger.openingBalance);
  const series: ChartSeries[] = [
    { label: terms.paidIn, color: "chartPrincipal" },
    { label: terms.earned, color: "chartGain" },
  ];
  return (
    <YearByYearCard
      yearTitle={isByFinancialYear ? "FY" : "Year"}
      series={series}
      summary={`${terms.balance} by year, reaching ${formatRupees(years[years.length - 1].closingBalance)}`}
      amountTitles={[terms.paidIn, terms.earned, terms.balance]}
      years={years.map((year, index) => ({
        label: year.label,
        barValues: barValues[index],
        amounts: [...barValues[index], year.closingBalance],
      }))}
    />
  );
}
