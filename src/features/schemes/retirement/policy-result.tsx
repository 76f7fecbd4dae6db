import type { ReactElement, ReactNode } from "react";

import type { PolicyInput, PolicyResult } from "@/domain/schemes/insurance/policy";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate } from "@/shared/format/dates";
import { formatCount, formatRupees } from "@/shared/format/numbers";

import type { SchemeDescription } from "../scheme-definition";
import { PaymentsCard } from "./payments-card";

interface PolicySectionsProps {
  readonly result: PolicyResult;
  /** One `ValueRow` for each insured event. */
  readonly children: ReactNode;
}

export function PolicySections({ result, children }: PolicySectionsProps): ReactElement {
  const firstRenewal = result.premiums.at(1);
  return (
    <>
      <Notice tone="success" icon="shield-check-outline">
        You pay <Strong>{formatRupees(result.firstPremium)}</Strong> to join
        {firstRenewal &&
          `, then ${formatRupees(firstRenewal.contribution)} a year from ${formatDate(firstRenewal.date)}`}
        .
      </Notice>
      <Card title="What it pays">
        {children}
        <ValueRow
          label="If there is no claim"
          note="The policy has no cash value"
          value="Nothing"
        />
      </Card>
      <PaymentsCard paymentTitle="Premium" payments={result.premiums} />
    </>
  );
}

export function describePolicy(
  input: PolicyInput,
  result: PolicyResult,
  headlineLabel: string,
): SchemeDescription {
  return {
    subtitle: `${formatRupees(result.yearlyPremium)} a year · from age ${input.age}`,
    headlineLabel,
    end: { label: "Ends", value: formatDate(result.endDate) },
    stats: [
      { label: "First premium", value: formatRupees(result.firstPremium) },
      { label: "Total paid", value: formatRupees(result.totalPaidIn) },
      { label: "Premiums", value: String(result.premiums.length) },
    ],
    inputs: [
      { label: "Age at joining", value: formatCount(input.age, "year") },
      { label: "Start date", value: formatDate(input.startDate) },
    ],
    sharedFigures: [{ label: "Yearly premium", value: formatRupees(result.yearlyPremium) }],
  };
}
