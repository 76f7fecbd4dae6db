import type { ReactElement } from "react";

import { groupByTermYear } from "@/domain/ledger/ledger-years";
import type { SwpInput, SwpResult } from "@/domain/schemes/funds/swp";
import type { ChartSeries } from "@/shared/charts/chart-series";
import { YearByYearCard } from "@/shared/charts/year-by-year-card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatMonth } from "@/shared/format/dates";
import { formatCount, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { OpeningBalanceNotice } from "../components/opening-balance-notice";
import { ReturnNotice } from "../components/return-notice";
import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";
import { describeFund, listStepUpInputs } from "./describe-fund";
import { EquityTaxNote } from "./fund-notices";

const SERIES: readonly ChartSeries[] = [
  { label: "Balance", color: "chartPrincipal" },
  { label: "Withdrawn", color: "chartGain" },
];

function DurationNotice({ result }: { readonly result: SwpResult }): ReactElement {
  const withdrawals = formatCount(result.withdrawalCount, "withdrawal");
  return result.depletionDate === null ? (
    <Notice tone="success" icon="check-circle-outline">
      Your money lasts through {withdrawals}, with{" "}
      <Strong>{formatRupees(result.finalBalance)}</Strong> to spare.
    </Notice>
  ) : (
    <Notice tone="warning" icon="alert-outline">
      Your money runs out in <Strong>{formatMonth(result.depletionDate)}</Strong>, after{" "}
      {withdrawals}. The last is {formatRupees(result.lastWithdrawal)}. Withdraw less to make it
      last longer.
    </Notice>
  );
}

function WithdrawalsCard({ result }: { readonly result: SwpResult }): ReactElement {
  return (
    <YearByYearCard
      yearTitle="Year"
      series={SERIES}
      summary={`Balance and withdrawals by year, ending at ${formatRupees(result.finalBalance)}`}
      amountTitles={["Withdrawn", "Gains", "Balance"]}
      years={groupByTermYear(result.ledger).map(({ label, payout, interest, closingBalance }) => ({
        label,
        barValues: [closingBalance, payout],
        amounts: [payout, interest, closingBalance],
      }))}
    />
  );
}

export function SwpResultSections({
  input,
  result,
}: SchemeResultProps<SwpInput, SwpResult>): ReactElement {
  return (
    <>
      <DurationNotice result={result} />
      <OpeningBalanceNotice balance={input.passbookBalance} />
      <WithdrawalsCard result={result} />
      <ReturnNotice annualRate={input.annualRate} compounding="MONTHLY" />
      <EquityTaxNote intro="Only the gain in each withdrawal is taxed." />
    </>
  );
}

export function describeSwp(input: SwpInput, result: SwpResult): SchemeDescription {
  const amountText = `${formatRupeesBriefly(input.monthlyWithdrawal)} a month`;
  const description = describeFund(input, result, amountText, [
    { label: "Investment", value: formatRupees(input.principal) },
    { label: "Monthly withdrawal", value: formatRupees(input.monthlyWithdrawal) },
    ...listStepUpInputs(input.stepUpPercent),
  ]);
  const [invested, gains] = description.stats;
  return {
    ...description,
    headlineLabel: "Left at the end",
    end:
      result.depletionDate === null
        ? description.end
        : { label: "Runs out", value: formatMonth(result.depletionDate) },
    stats: [invested, gains, { label: "Withdrawn", value: formatRupees(result.totalPayout) }],
  };
}
