import type { ReactElement } from "react";

import { getNearestTaxRules } from "@/domain/income-tax/tax-rules";
import { NPS_RULES, type NpsInput, type NpsResult } from "@/domain/schemes/retirement/nps";
import { DonutChart } from "@/shared/charts/donut-chart";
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
import { FUND_GROWTH_LABELS } from "../components/growth-labels";
import { OpeningBalanceNotice } from "../components/opening-balance-notice";
import { ReturnNotice } from "../components/return-notice";
import { TaxNote } from "../components/tax-note";
import { listOpeningInputs, listStepUpInputs } from "../funds/describe-fund";
import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";

type NpsResultProps = SchemeResultProps<NpsInput, NpsResult>;

export const SECTOR_LABELS: Record<NpsInput["sector"], string> = {
  NON_GOVERNMENT: "Non-government",
  GOVERNMENT: "Government",
};

const TAX_FREE_SHARE = formatPercent(NPS_RULES.taxFreeLumpSumPercent);

function RaisedAnnuityNotice({ input, result }: NpsResultProps): ReactElement {
  return (
    <Notice tone="warning" icon="alert-outline">
      We raised your annuity share from {formatPercent(input.annuityPercent)} to{" "}
      <Strong>{formatPercent(result.annuityPercent, 2)}</Strong>, the least that NPS allows for this
      corpus{result.isEarlyExit && " on an early exit"}.
    </Notice>
  );
}

function ExitCard({ input, result }: NpsResultProps): ReactElement {
  return (
    <Card title={`What you get at ${input.exitAge}`}>
      <DonutChart
        center={{ value: formatShare(result.annuityCorpus, result.finalBalance), label: "annuity" }}
        slices={[
          { label: "Lump sum", amount: result.lumpSum, color: "chartPrincipal" },
          { label: "Buys an annuity", amount: result.annuityCorpus, color: "accent" },
        ]}
      />
      <Divider />
      {result.taxableLumpSum > 0 && (
        <ValueRow
          label="Taxable lump sum"
          note={`The part above ${TAX_FREE_SHARE} of the corpus`}
          value={formatRupees(result.taxableLumpSum)}
        />
      )}
      <ValueRow
        label="Monthly pension"
        note={`If the annuity pays ${formatPercent(input.annuityRate)} a year`}
        value={formatRupees(result.monthlyPension)}
        isTotal
      />
    </Card>
  );
}

export function NpsResultSections({ input, result }: NpsResultProps): ReactElement {
  const { nps80CCD1B } = getNearestTaxRules(result.endDate).deductionCaps;
  return (
    <>
      <Notice tone="success" icon="beach">
        At {input.exitAge} you take <Strong>{formatRupees(result.lumpSum)}</Strong> at once, and a
        pension of <Strong>{formatRupees(result.monthlyPension)} a month</Strong>.
      </Notice>
      {result.annuityPercent > input.annuityPercent && (
        <RaisedAnnuityNotice input={input} result={result} />
      )}
      <OpeningBalanceNotice balance={input.passbookBalance} />
      <ExitCard input={input} result={result} />
      <GrowthCard ledger={result.ledger} labels={FUND_GROWTH_LABELS} />
      <ReturnNotice annualRate={input.annualRate} compounding="MONTHLY" productName="NPS" />
      <TaxNote>
        In the old regime, contributions get {formatRupees(nps80CCD1B)} a year under 80CCD(1B) on
        top of 80C. A lump sum of up to {TAX_FREE_SHARE} is tax-free, and the pension is taxed at
        your slab rate.
      </TaxNote>
    </>
  );
}

export function describeNps(input: NpsInput, result: NpsResult): SchemeDescription {
  const ages = `${input.age} to ${input.exitAge}`;
  return {
    subtitle: `${formatRupeesBriefly(input.monthlyContribution)} a month · ${formatPercent(input.annualRate)} · age ${ages}`,
    headlineLabel: `Corpus at ${input.exitAge}`,
    end: { label: "Exit", value: formatMonth(result.endDate) },
    stats: [
      { label: "Invested", value: formatRupees(result.totalPaidIn) },
      { label: "Gains", value: formatRupees(result.totalInterest) },
      { label: "Monthly pension", value: formatRupees(result.monthlyPension) },
    ],
    inputs: [
      { label: "Monthly contribution", value: formatRupees(input.monthlyContribution) },
      ...listStepUpInputs(input.stepUpPercent),
      { label: "Age", value: ages },
      { label: "Sector", value: SECTOR_LABELS[input.sector] },
      { label: "Expected return", value: formatPercent(input.annualRate) },
      { label: "Annuity rate", value: formatPercent(input.annuityRate) },
      ...listOpeningInputs(input),
    ],
    sharedFigures: [
      { label: "Lump sum", value: formatRupees(result.lumpSum) },
      {
        label: `Annuity (${formatPercent(result.annuityPercent, 2)})`,
        value: formatRupees(result.annuityCorpus),
      },
    ],
  };
}
