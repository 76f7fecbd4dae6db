import type { ReactElement } from "react";
import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateNsc, type NscInput, type NscResult } from "@/domain/schemes/deposits/nsc";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import {
  formatAmountText,
  formatPercent,
  formatRupees,
  formatRupeesBriefly,
} from "@/shared/format/numbers";
import { DateField } from "@/shared/forms/date-field";
import { createAmountSchema, createRateSchema } from "@/shared/forms/field-schemas";
import { NumberField } from "@/shared/forms/number-field";

import { GrowthCard } from "../components/growth-card";
import { DEPOSIT_TERMS } from "../components/growth-terms";
import { PresetRateField } from "../components/preset-rate-field";
import { SplitCard } from "../components/split-card";
import { TaxNote } from "../components/tax-note";
import type { SchemeDefinition, SchemeDescription, SchemeResultProps } from "../scheme-definition";

const { minDeposit, depositMultiple, tenureYears } = DEPOSIT_RULES.nsc;

const nscFormSchema = z.object({
  principal: createAmountSchema().refine(
    (amount) => amount >= minDeposit && amount % depositMultiple === 0,
    `NSC takes ${formatRupees(minDeposit)} or more, in steps of ${formatRupees(depositMultiple)}`,
  ),
  annualRate: createRateSchema(),
  startDate: isoDateSchema,
});

function NscFormFields(): ReactElement {
  return (
    <Card>
      <NumberField
        name="principal"
        label="Deposit"
        unit="rupees"
        slider={{ min: 10_000, max: 1_000_000, step: 10_000 }}
      />
      <PresetRateField rateKey="NSC" slider={{ min: 4, max: 12, step: 0.05 }} />
      <DateField name="startDate" label="Start date" />
    </Card>
  );
}

function NscResultSections({
  input,
  result,
}: SchemeResultProps<NscInput, NscResult>): ReactElement {
  return (
    <>
      <Notice icon="lock-outline">
        Your <Strong>{formatPercent(input.annualRate)}</Strong> is locked for all {tenureYears}{" "}
        years, and the interest is paid at maturity.
      </Notice>
      <SplitCard result={result} terms={DEPOSIT_TERMS} />
      <GrowthCard ledger={result.ledger} terms={DEPOSIT_TERMS} />
      <TaxNote>
        The deposit counts under 80C in the old regime. Interest is taxed at your slab rate.
      </TaxNote>
    </>
  );
}

function describeNsc(input: NscInput, result: NscResult): SchemeDescription {
  return {
    subtitle: `${formatRupeesBriefly(input.principal)} · ${formatPercent(input.annualRate)} · ${tenureYears} years`,
    headlineLabel: "Maturity amount",
    end: { label: "Matures", value: formatDate(result.endDate) },
    stats: [
      { label: "Deposited", value: formatRupees(result.totalPaidIn) },
      { label: "Interest", value: formatRupees(result.totalInterest) },
      { label: "Term", value: `${tenureYears} years` },
    ],
    inputs: [
      { label: "Deposit", value: formatRupees(input.principal) },
      { label: "Interest rate", value: formatPercent(input.annualRate) },
      { label: "Start date", value: formatDate(input.startDate) },
    ],
  };
}

export const nscDefinition: SchemeDefinition<"NSC", z.input<typeof nscFormSchema>, NscResult> = {
  type: "NSC",
  formSchema: nscFormSchema,
  getDefaults: ({ today, getRate }) => ({
    principal: 100_000,
    annualRate: getRate("NSC"),
    startDate: today,
  }),
  formatValues: (input) => ({
    ...input,
    principal: formatAmountText(input.principal),
    annualRate: String(input.annualRate),
  }),
  calculate: calculateNsc,
  describeResult: describeNsc,
  FormFields: NscFormFields,
  ResultSections: NscResultSections,
};
