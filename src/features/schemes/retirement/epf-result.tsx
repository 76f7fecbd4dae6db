import type { ReactElement } from "react";

import { EPF_RULES, type EpfInput, type EpfResult } from "@/domain/schemes/retirement/epf";
import type { EpfSplit } from "@/domain/schemes/retirement/epf-split";
import { DonutChart, type DonutSlice } from "@/shared/charts/donut-chart";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Divider } from "@/shared/components/stack";
import { Strong } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatMonth } from "@/shared/format/dates";
import {
  formatPercent,
  formatRupees,
  formatRupeesBriefly,
  formatShare,
} from "@/shared/format/numbers";

import { GrowthCard } from "../components/growth-card";
import type { GrowthLabels } from "../components/growth-labels";
import { OpeningBalanceNotice } from "../components/opening-balance-notice";
import { TaxNote } from "../components/tax-note";
import { listOpeningInputs } from "../funds/describe-fund";
import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";

const EPF_GROWTH_LABELS: GrowthLabels = {
  paidIn: "Paid in",
  earned: "Interest",
  balance: "Balance",
};

/** "12% of basic + DA, and 5% voluntary" */
export function describeEmployeeShare({
  voluntaryPercent,
  contributesOnFullWage,
}: Pick<EpfInput, "voluntaryPercent" | "contributesOnFullWage">): string {
  const base = contributesOnFullWage ? "of basic + DA" : "up to the wage ceiling";
  const share = `${formatPercent(EPF_RULES.employeePercent)} ${base}`;
  return voluntaryPercent > 0
    ? `${share}, and ${formatPercent(voluntaryPercent)} voluntary`
    : share;
}

function SourcesCard({ result }: { readonly result: EpfResult }): ReactElement {
  const slices: DonutSlice[] = [
    { label: "Opening balance", amount: result.ledger.openingBalance, color: "textMuted" },
    { label: "From you", amount: result.totalEmployeeContribution, color: "chartPrincipal" },
    { label: "From employer", amount: result.totalEmployerContribution, color: "accent" },
    { label: "Interest", amount: result.totalInterest, color: "chartGain" },
  ];
  return (
    <Card>
      <DonutChart
        center={{
          value: formatShare(result.totalInterest, result.finalBalance),
          label: "interest",
        }}
        slices={slices.filter(({ amount }) => amount > 0)}
      />
    </Card>
  );
}

function MonthlySplitCard({ split }: { readonly split: EpfSplit }): ReactElement {
  const { epsPercent } = EPF_RULES;
  return (
    <Card title="Each month, to begin with">
      <ValueRow label="Your share" value={formatRupees(split.employee)} />
      {split.voluntary > 0 && (
        <ValueRow label="Your voluntary share" value={formatRupees(split.voluntary)} />
      )}
      <ValueRow label="Employer’s share" value={formatRupees(split.employerEpf)} />
      <Divider />
      <ValueRow label="Into your EPF" value={formatRupees(split.credit)} isTotal />
      {split.eps > 0 && (
        <ValueRow
          label="Employer’s pension share (EPS)"
          note={`${formatPercent(epsPercent)} of pay up to ${formatRupees(split.wageCeiling)}. It is not part of your EPF balance.`}
          value={formatRupees(split.eps)}
        />
      )}
    </Card>
  );
}

export function EpfResultSections({
  input,
  result,
}: SchemeResultProps<EpfInput, EpfResult>): ReactElement {
  const { minServiceYears, maxYearlyContribution } = EPF_RULES.taxExemption;
  return (
    <>
      <Notice icon="briefcase-outline">
        You and your employer start by adding{" "}
        <Strong>{formatRupees(result.monthlySplit.credit)} a month</Strong>. Interest builds on each
        month’s balance and is credited on 31 March.
      </Notice>
      <OpeningBalanceNotice balance={input.passbookBalance} />
      <SourcesCard result={result} />
      <MonthlySplitCard split={result.monthlySplit} />
      <GrowthCard ledger={result.ledger} labels={EPF_GROWTH_LABELS} isByFinancialYear />
      <TaxNote>
        Your share counts under 80C in the old regime. The balance is tax-free after{" "}
        {minServiceYears} years of service, except interest on what you pay above{" "}
        {formatRupeesBriefly(maxYearlyContribution)} a year.
      </TaxNote>
    </>
  );
}

export function describeEpf(input: EpfInput, result: EpfResult): SchemeDescription {
  const ages = `${input.age} to ${input.retirementAge}`;
  return {
    subtitle: `${formatRupeesBriefly(input.monthlyWage)} basic · ${formatPercent(input.annualRate)} · age ${ages}`,
    headlineLabel: `Balance at ${input.retirementAge}`,
    end: { label: "Payable", value: formatMonth(result.endDate) },
    stats: [
      { label: "Paid in", value: formatRupees(result.totalPaidIn) },
      { label: "Interest", value: formatRupees(result.totalInterest) },
      { label: "Also to EPS", value: formatRupees(result.totalEpsContribution) },
    ],
    inputs: [
      { label: "Monthly basic + DA", value: formatRupees(input.monthlyWage) },
      { label: "Yearly raise", value: formatPercent(input.yearlyRaisePercent) },
      { label: "Your share", value: describeEmployeeShare(input) },
      { label: "Age", value: ages },
      { label: "Interest rate", value: formatPercent(input.annualRate) },
      ...listOpeningInputs(input),
    ],
    sharedFigures: [
      { label: "From you", value: formatRupees(result.totalEmployeeContribution) },
      { label: "From employer", value: formatRupees(result.totalEmployerContribution) },
    ],
  };
}
