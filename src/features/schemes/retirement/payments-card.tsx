import type { ReactElement } from "react";

import type { LedgerEntry } from "@/domain/ledger/ledger";
import type { ChartSeries } from "@/shared/charts/chart-series";
import { YearByYearCard } from "@/shared/charts/year-by-year-card";
import { formatRupees } from "@/shared/format/numbers";

const SERIES: readonly ChartSeries[] = [{ label: "Paid so far", color: "chartPrincipal" }];

interface PaymentsCardProps {
  readonly paymentTitle: string;
  /** One for each year. `balance` is the total paid to date. */
  readonly payments: readonly Pick<LedgerEntry, "contribution" | "balance">[];
}

/** The chart and table of payments that buy a cover or a pension. */
export function PaymentsCard({ paymentTitle, payments }: PaymentsCardProps): ReactElement {
  return (
    <YearByYearCard
      yearTitle="Year"
      series={SERIES}
      summary={`Total paid by year, reaching ${formatRupees(payments[payments.length - 1].balance)}`}
      amountTitles={[paymentTitle, "Paid so far"]}
      years={payments.map(({ contribution, balance }, index) => ({
        label: String(index + 1),
        barValues: [balance],
        amounts: [contribution, balance],
      }))}
    />
  );
}
