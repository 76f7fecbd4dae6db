import type { ReactElement } from "react";

import { groupByTermYear } from "@/domain/ledger/ledger-years";
import { APY_RULES, type ApyInput, type ApyResult } from "@/domain/schemes/retirement/apy";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate, formatMonth } from "@/shared/format/dates";
import { formatCount, formatRupees } from "@/shared/format/numbers";

import { TaxNote } from "../components/tax-note";
import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";
import { PaymentsCard } from "./payments-card";

type ApyResultProps = SchemeResultProps<ApyInput, ApyResult>;

const { age: ageRange, pensionAge, taxpayerExclusionDate } = APY_RULES;

const PERIOD_NAMES: Record<ApyInput["frequency"], string> = {
  MONTHLY: "month",
  QUARTERLY: "quarter",
  HALF_YEARLY: "half-year",
};

/** "₹577 a month" */
function formatContribution(input: ApyInput, result: ApyResult): string {
  return `${formatRupees(result.contribution)} a ${PERIOD_NAMES[input.frequency]}`;
}

/** The contribution and who may join, for the form and the result. */
export function ApyNotices({ input, result }: ApyResultProps): ReactElement {
  return (
    <>
      <Notice tone="success" icon="hand-coin-outline">
        Pay <Strong>{formatContribution(input, result)}</Strong> for {result.contributionYears}{" "}
        years, for a guaranteed {formatRupees(result.monthlyPension)} a month for life.
      </Notice>
      {result.excludesTaxpayers && (
        <Notice tone="warning" icon="account-alert-outline" title="Who may join">
          Citizens from age {ageRange.min} to the day they turn {ageRange.max}. Since{" "}
          {formatDate(taxpayerExclusionDate)}, you can’t join if you pay or have ever paid income
          tax.
        </Notice>
      )}
    </>
  );
}

export function ApyResultSections({ input, result }: ApyResultProps): ReactElement {
  const pension = `${formatRupees(result.monthlyPension)} a month`;
  const payments = groupByTermYear(result.ledger).map(({ contribution, closingBalance }) => ({
    contribution,
    balance: closingBalance,
  }));
  return (
    <>
      <ApyNotices input={input} result={result} />
      <Card title="Who gets what">
        <ValueRow label={`You, from ${pensionAge}`} value={pension} />
        <ValueRow label="Your spouse, after you" value={pension} />
        <ValueRow label="Your nominee, after you both" value={formatRupees(result.nomineeCorpus)} />
      </Card>
      <PaymentsCard paymentTitle="Contribution" payments={payments} />
      <TaxNote>
        In the old regime, contributions count under 80CCD(1B), and towards your 80C limit once that
        is full. The pension is taxed at your slab rate.
      </TaxNote>
    </>
  );
}

export function describeApy(input: ApyInput, result: ApyResult): SchemeDescription {
  return {
    subtitle: `${formatContribution(input, result)} · age ${input.age} to ${pensionAge}`,
    headlineLabel: "Monthly pension",
    end: { label: "Starts", value: formatMonth(result.endDate) },
    stats: [
      { label: "You pay", value: formatContribution(input, result) },
      { label: "Total paid", value: formatRupees(result.totalPaidIn) },
      { label: "Nominee gets", value: formatRupees(result.nomineeCorpus) },
    ],
    inputs: [
      { label: "Age at joining", value: formatCount(input.age, "year") },
      { label: "Start date", value: formatDate(input.startDate) },
    ],
  };
}
