import type { ReactElement } from "react";

import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateNsc, type NscInput, type NscResult } from "@/domain/schemes/deposits/nsc";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatCount, formatPercent } from "@/shared/format/numbers";
import { DateField } from "@/shared/forms/date-field";

import { TaxNote } from "../components/tax-note";
import type { SchemeDefinition, SchemeResultProps } from "../scheme-definition";
import { DepositRateField, PrincipalField } from "./components/deposit-fields";
import { GrowthSections } from "./components/growth-sections";
import {
  createDepositAmountSchema,
  depositFormSchema,
  formatSingleDepositValues,
  type SingleDepositValues,
} from "./deposit-form";
import { describeSingleDeposit } from "./describe-deposit";

const RULES = DEPOSIT_RULES.nsc;
const TERM = formatCount(RULES.tenureYears, "year");

function NscFormFields(): ReactElement {
  return (
    <Card>
      <PrincipalField />
      <DepositRateField rateKey="NSC" />
      <DateField name="startDate" label="Start date" hint={`Matures ${TERM} later`} />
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
        Your <Strong>{formatPercent(input.annualRate)}</Strong> is locked for all {TERM}, and the
        interest is paid at maturity.
      </Notice>
      <GrowthSections result={result} />
      <TaxNote>
        Interest is taxed at your slab rate. In the old regime, the deposit and all but the last
        year’s interest count towards your 80C limit.
      </TaxNote>
    </>
  );
}

export const nscDefinition: SchemeDefinition<"NSC", SingleDepositValues, NscResult> = {
  type: "NSC",
  formSchema: depositFormSchema.extend({ principal: createDepositAmountSchema("NSC", RULES) }),
  getDefaults: ({ today, getRate }) => ({
    principal: 100_000,
    annualRate: getRate("NSC"),
    startDate: today,
  }),
  formatValues: formatSingleDepositValues,
  calculate: calculateNsc,
  describeResult: (input, result) => describeSingleDeposit(input, result, { term: TERM }),
  FormFields: NscFormFields,
  ResultSections: NscResultSections,
};
