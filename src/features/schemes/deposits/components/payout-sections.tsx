import type { ReactElement } from "react";

import { sumEntries, type Ledger, type LedgerEntry } from "@/domain/ledger/ledger";
import { groupByTermYear } from "@/domain/ledger/ledger-years";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import type { ChartSeries } from "@/shared/charts/chart-series";
import { YearByYearCard } from "@/shared/charts/year-by-year-card";
import { Card } from "@/shared/components/card";
import { Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate } from "@/shared/format/dates";
import { formatCount, formatRupees } from "@/shared/format/numbers";

const SERIES: readonly ChartSeries[] = [{ label: "Payout", color: "chartGain" }];
const AMOUNT_TITLES = ["Payout", "So far"];

interface PayoutProps {
  readonly result: SchemeResult;
}

function listPayouts(entries: readonly LedgerEntry[]): LedgerEntry[] {
  return entries.filter(({ payout }) => payout > 0);
}

function sumPayoutsThrough({ entries }: Ledger, lastEntry: LedgerEntry): number {
  return sumEntries(entries.slice(0, entries.indexOf(lastEntry) + 1)).payout;
}

function PayoutSummaryCard({ result }: PayoutProps): ReactElement {
  const payouts = listPayouts(result.ledger.entries);
  const firstPayout = payouts.at(0);
  return (
    <Card title="What you receive">
      <ValueRow
        label={formatCount(payouts.length, "payout")}
        note={
          firstPayout &&
          `First: ${formatRupees(firstPayout.payout)} on ${formatDate(firstPayout.date)}`
        }
        value={formatRupees(result.totalPayout)}
        valueColor="success"
      />
      <ValueRow
        label="Deposit returned"
        note={`On ${formatDate(result.endDate)}`}
        value={formatRupees(result.finalBalance)}
      />
      <Divider />
      <ValueRow
        label="In all"
        value={formatRupees(result.totalPayout + result.finalBalance)}
        isTotal
      />
    </Card>
  );
}

function PayoutYearsCard({ result: { ledger, totalPayout } }: PayoutProps): ReactElement {
  const years = groupByTermYear(ledger).map(({ label, payout, entries }) => ({
    label,
    barValues: [payout],
    amounts: [payout, sumPayoutsThrough(ledger, entries[entries.length - 1])],
    getDetailRows: () =>
      listPayouts(entries).map((entry) => ({
        cells: [
          formatDate(entry.date),
          formatRupees(entry.payout),
          formatRupees(sumPayoutsThrough(ledger, entry)),
        ],
      })),
  }));
  return (
    <YearByYearCard
      yearTitle="Year"
      series={SERIES}
      summary={`Payouts by year, ${formatRupees(totalPayout)} in all`}
      amountTitles={AMOUNT_TITLES}
      years={years}
    />
  );
}

/** The totals, chart and table of a deposit that pays its interest out during the term. */
export function PayoutSections({ result }: PayoutProps): ReactElement {
  return (
    <>
      <PayoutSummaryCard result={result} />
      <PayoutYearsCard result={result} />
    </>
  );
}
