import type { ReactElement } from "react";

import { getNearestTaxRules } from "@/domain/income-tax/tax-rules";
import type { ElssInput, ElssResult } from "@/domain/schemes/funds/elss";
import { FUND_RULES } from "@/domain/schemes/funds/fund-input";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Divider } from "@/shared/components/stack";
import { Strong } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate } from "@/shared/format/dates";
import { formatPercent, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { GrowthCard } from "../components/growth-card";
import { FUND_GROWTH_LABELS } from "../components/growth-labels";
import { OpeningBalanceNotice } from "../components/opening-balance-notice";
import { ReturnNotice } from "../components/return-notice";
import { SplitCard } from "../components/split-card";
import { TaxNote } from "../components/tax-note";
import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";
import { describeFund } from "./describe-fund";

type ElssResultProps = SchemeResultProps<ElssInput, ElssResult>;

const { lockInYears } = FUND_RULES.elss;

export function describeSlab(slabRate: number): string {
  return slabRate === 0 ? "New regime, or no tax" : `Old regime, ${formatPercent(slabRate)} slab`;
}

function TaxSavedNotice({ input, result }: ElssResultProps): ReactElement {
  if (result.totalTaxSaved === 0) {
    return (
      <Notice tone="warning">
        This saves you no tax, because{" "}
        {input.slabRate === 0 ? "you pay none under the old regime" : "your 80C is already full"}.
      </Notice>
    );
  }
  return (
    <Notice tone="success" icon="trending-down">
      Under the old regime you save <Strong>{formatRupees(result.yearlyTaxSaved)}</Strong> in tax
      {input.frequency === "MONTHLY" &&
        ` in a full year, and ${formatRupees(result.totalTaxSaved)} in all`}
      , at the {formatPercent(input.slabRate)} slab.
    </Notice>
  );
}

function LockInNotice({ input, result }: ElssResultProps): ReactElement {
  const firstUnlockDate = <Strong>{formatDate(result.firstUnlockDate)}</Strong>;
  return input.frequency === "MONTHLY" ? (
    <Notice icon="lock-outline">
      Each instalment is locked for {lockInYears} years. The first unlocks on {firstUnlockDate} and
      the last on <Strong>{formatDate(result.lastUnlockDate)}</Strong>.
    </Notice>
  ) : (
    <Notice icon="lock-outline">
      Your money is locked for {lockInYears} years, until {firstUnlockDate}.
    </Notice>
  );
}

function GainsTaxCard({ result }: { readonly result: ElssResult }): ReactElement {
  const { gain, taxableGain, totalTax } = result.gainsTax;
  const { longTermExemption, longTermRate } = getNearestTaxRules(result.endDate).equityGains;
  return (
    <Card title="If you sell it all in one year">
      <ValueRow label="Gains since the start" value={formatRupees(gain)} />
      <ValueRow
        label="Taxable gains"
        note={`The first ${formatRupeesBriefly(longTermExemption)} is tax-free`}
        value={formatRupees(taxableGain)}
      />
      <ValueRow
        label="Tax on gains"
        note={`${formatPercent(longTermRate)} plus cess, before any surcharge`}
        value={formatRupees(totalTax)}
      />
      <Divider />
      <ValueRow label="Value after tax" value={formatRupees(result.valueAfterTax)} isTotal />
    </Card>
  );
}

export function ElssResultSections({ input, result }: ElssResultProps): ReactElement {
  const { c80C } = getNearestTaxRules(input.startDate).deductionCaps;
  return (
    <>
      <TaxSavedNotice input={input} result={result} />
      <LockInNotice input={input} result={result} />
      <OpeningBalanceNotice balance={input.passbookBalance} />
      <SplitCard result={result} labels={FUND_GROWTH_LABELS} />
      <GrowthCard ledger={result.ledger} labels={FUND_GROWTH_LABELS} />
      <GainsTaxCard result={result} />
      <ReturnNotice
        annualRate={input.annualRate}
        compounding={input.frequency === "MONTHLY" ? "MONTHLY" : "YEARLY"}
      />
      <TaxNote>
        ELSS counts towards the {formatRupeesBriefly(c80C)} a year under 80C, in the old regime
        only. Gains are taxed when you sell, in both regimes.
      </TaxNote>
    </>
  );
}

export function describeElss(input: ElssInput, result: ElssResult): SchemeDescription {
  const amountText = `${formatRupeesBriefly(input.amount)} ${input.frequency === "MONTHLY" ? "a month" : "once"}`;
  return {
    ...describeFund(input, result, amountText, [
      { label: "Investment", value: amountText },
      { label: "Tax slab", value: describeSlab(input.slabRate) },
      { label: "80C already used", value: formatRupees(input.other80C) },
    ]),
    sharedFigures: [
      { label: "Tax saved in all", value: formatRupees(result.totalTaxSaved) },
      { label: "Tax on gains", value: formatRupees(result.gainsTax.totalTax) },
      { label: "Value after tax", value: formatRupees(result.valueAfterTax) },
      { label: "Fully unlocked", value: formatDate(result.lastUnlockDate) },
    ],
  };
}
