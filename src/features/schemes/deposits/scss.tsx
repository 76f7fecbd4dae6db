import type { ReactElement } from "react";
import type { z } from "zod";

import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateScss, type ScssInput, type ScssResult } from "@/domain/schemes/deposits/scss";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatCount, formatPercent, formatRupees } from "@/shared/format/numbers";
import { DateField } from "@/shared/forms/date-field";

import type { SchemeDefinition, SchemeResultProps } from "../scheme-definition";
import { DepositRateField, ExtendedTermField, PrincipalField } from "./components/deposit-fields";
import { PayoutSections } from "./components/payout-sections";
import { SlabTaxNote } from "./components/slab-tax-note";
import {
  createDepositAmountSchema,
  createExtendedTermSchema,
  depositFormSchema,
  formatSingleDepositValues,
} from "./deposit-form";
import { describeSingleDeposit } from "./describe-deposit";

const RULES = DEPOSIT_RULES.scss;
const PRINCIPAL_SLIDER = { min: 50_000, max: RULES.maxDeposit, step: 50_000 };

const scssFormSchema = depositFormSchema.extend({
  principal: createDepositAmountSchema("SCSS", RULES),
  tenureYears: createExtendedTermSchema("SCSS", RULES),
});

function ScssFormFields(): ReactElement {
  return (
    <>
      <Card>
        <PrincipalField slider={PRINCIPAL_SLIDER} />
        <DepositRateField rateKey="SCSS" />
        <ExtendedTermField rules={RULES} />
        <DateField name="startDate" label="Start date" />
      </Card>
      <Notice icon="human-cane" title="Who may join">
        Residents from age 60, from 55 if retired, or from 50 after defence service.
      </Notice>
    </>
  );
}

function ScssResultSections({
  input,
  result,
}: SchemeResultProps<ScssInput, ScssResult>): ReactElement {
  return (
    <>
      <Notice icon="cash-clock">
        You get <Strong>{formatRupees(result.quarterlyPayout)}</Strong> at the start of April, July,
        October and January. A part quarter at either end is paid by the day.
      </Notice>
      {input.tenureYears > RULES.tenureYears && (
        <Notice tone="warning">
          An extension earns the rate on offer when it starts. These figures assume it is still{" "}
          {formatPercent(input.annualRate)}.
        </Notice>
      )}
      <PayoutSections result={result} />
      <SlabTaxNote isDeductible />
    </>
  );
}

export const scssDefinition: SchemeDefinition<
  "SCSS",
  z.input<typeof scssFormSchema>,
  ScssResult
> = {
  type: "SCSS",
  formSchema: scssFormSchema,
  getDefaults: ({ today, getRate }) => ({
    principal: 1_500_000,
    annualRate: getRate("SCSS"),
    tenureYears: RULES.tenureYears,
    startDate: today,
  }),
  formatValues: (input) => ({
    ...formatSingleDepositValues(input),
    tenureYears: String(input.tenureYears),
  }),
  calculate: calculateScss,
  describeResult: (input, result) =>
    describeSingleDeposit(input, result, {
      term: formatCount(input.tenureYears, "year"),
      headlineLabel: "Quarterly payout",
    }),
  FormFields: ScssFormFields,
  ResultSections: ScssResultSections,
};
