import type { ReactElement } from "react";

import { ACCOUNT_KINDS, type AccountKind } from "@/domain/household/account-kinds";
import type { Holding } from "@/domain/household/holdings";
import { sumKindHoldings, type Totals } from "@/domain/household/totals";
import { sumAmounts } from "@/domain/money/sum-amounts";
import type { ChartSeries } from "@/shared/charts/chart-series";
import { DonutChart, type DonutSlice } from "@/shared/charts/donut-chart";
import { Card } from "@/shared/components/card";
import { Column, Divider } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatAxisAmount, formatRupees } from "@/shared/format/numbers";

const KIND_SERIES: Record<AccountKind, ChartSeries> = {
  HOME_LOAN: { label: "Home loans", color: "chartCost" },
  CAR_LOAN: { label: "Car loans", color: "chartCost" },
  DEPOSIT: { label: "Deposits", color: "chartGain" },
  FUND: { label: "Mutual funds", color: "accent" },
  RETIREMENT: { label: "Retirement", color: "chartPrincipal" },
  INSURANCE: { label: "Insurance", color: "chartCost" },
};

/** The kinds whose total `name` is above 0. */
function listSlices(holdings: readonly Holding[], name: keyof Totals): DonutSlice[] {
  return ACCOUNT_KINDS.map((kind) => ({
    ...KIND_SERIES[kind],
    amount: sumKindHoldings(holdings, kind)[name],
  })).filter(({ amount }) => amount > 0);
}

/** "₹55.43L". It has no space, because the chart fits one word at a time into its ring. */
function formatCenterAmount(amount: number): string {
  return `₹${formatAxisAmount(amount).replace(" ", "")}`;
}

interface KindRowsProps {
  readonly title: string;
  readonly slices: readonly DonutSlice[];
}

function KindRows({ title, slices }: KindRowsProps): ReactElement | null {
  if (slices.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <Column gap="$2">
        <Text variant="small" weight="semibold" role="heading" aria-level={3}>
          {title}
        </Text>
        {slices.map(({ label, amount }) => (
          <ValueRow key={label} label={label} value={formatRupees(amount)} />
        ))}
      </Column>
    </>
  );
}

/** The three totals by kind of account. Null if all are 0. */
export function KindsCard({
  holdings,
}: {
  readonly holdings: readonly Holding[];
}): ReactElement | null {
  const savings = listSlices(holdings, "savings");
  const debts = listSlices(holdings, "debt");
  const outflows = listSlices(holdings, "monthlyOutflow");
  if (savings.length + debts.length + outflows.length === 0) {
    return null;
  }
  return (
    <Card title="By kind">
      {savings.length > 0 && (
        <DonutChart
          slices={savings}
          center={{ value: formatCenterAmount(sumAmounts(savings)), label: "savings" }}
        />
      )}
      <KindRows title="Loans to repay" slices={debts} />
      <KindRows title="Going out each month" slices={outflows} />
      {outflows.length > 0 && (
        <Text variant="caption" color="$textMuted">
          Yearly payments are spread over 12 months.
        </Text>
      )}
    </Card>
  );
}
