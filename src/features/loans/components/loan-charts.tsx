import type { ReactElement } from "react";

import type { LedgerEntry } from "@/domain/ledger/ledger";
import { groupByFinancialYear } from "@/domain/ledger/ledger-years";
import { buildLoanLedger } from "@/domain/loans/loan-ledger";
import type { ChartSeries } from "@/shared/charts/chart-series";
import { DonutChart } from "@/shared/charts/donut-chart";
import { YearByYearCard } from "@/shared/charts/year-by-year-card";
import { Card } from "@/shared/components/card";
import type { TableRow } from "@/shared/components/table/table-layout";
import { formatMonth } from "@/shared/format/dates";
import { formatRupees, formatShare } from "@/shared/format/numbers";

import type { LoanResultProps } from "./loan-result-props";

const PRINCIPAL_SERIES: ChartSeries = { label: "Principal", color: "chartPrincipal" };
const INTEREST_SERIES: ChartSeries = { label: "Interest", color: "chartCost" };

export function LoanSplitCard({ input, result }: LoanResultProps): ReactElement {
  return (
    <Card>
      <DonutChart
        center={{ value: formatShare(result.totalInterest, result.totalPaid), label: "interest" }}
        slices={[
          { ...PRINCIPAL_SERIES, amount: input.principal },
          { ...INTEREST_SERIES, amount: result.totalInterest },
        ]}
      />
    </Card>
  );
}

function buildMonthRow({ date, contribution, interest, balance }: LedgerEntry): TableRow {
  const amounts = [contribution - interest, interest, balance];
  return { cells: [formatMonth(date), ...amounts.map(formatRupees)] };
}

/** Each financial year opens to its months. Principal includes prepayments. */
export function LoanYearsCard({ input, result }: LoanResultProps): ReactElement {
  const years = groupByFinancialYear(buildLoanLedger(input, result));
  return (
    <YearByYearCard
      yearTitle="FY"
      series={[PRINCIPAL_SERIES, INTEREST_SERIES]}
      summary={`Principal and interest paid each year, until ${formatMonth(result.revisedEndMonth)}`}
      amountTitles={["Principal", "Interest", "Balance"]}
      years={years.map(({ label, contribution, interest, closingBalance, entries }) => ({
        label,
        barValues: [contribution - interest, interest],
        amounts: [contribution - interest, interest, closingBalance],
        getDetailRows: () => entries.map(buildMonthRow),
      }))}
    />
  );
}
