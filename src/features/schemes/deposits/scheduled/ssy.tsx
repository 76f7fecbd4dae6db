import type { ReactElement } from "react";
import { z } from "zod";

import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateSsy, type SsyInput, type SsyResult } from "@/domain/schemes/deposits/ssy";
import { Card, ListCard } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import { formatCount, formatPercent } from "@/shared/format/numbers";
import { createIntegerSchema } from "@/shared/forms/field-schemas";
import { NumberField } from "@/shared/forms/number-field";

import { PassbookSection } from "../../components/passbook-section";
import type { SchemeDefinition, SchemeResultProps } from "../../scheme-definition";
import { checkRunningAccount } from "../check-running-account";
import { describeScheduledDeposit } from "./describe-scheduled";
import { ScheduledDepositFields, ScheduledStartDateField } from "./scheduled-fields";
import {
  createScheduledFormSchema,
  formatScheduledValues,
  getScheduledDefaults,
} from "./scheduled-form";
import { ScheduledSections } from "./scheduled-sections";
import { TimingSection } from "./timing-section";
import { DepositRateField } from "../components/deposit-fields";

const RULES = DEPOSIT_RULES.ssy;
const AGE_SLIDER = { min: 0, max: RULES.maxGirlAge, step: 1 };

const girlAgeSchema = createIntegerSchema({
  min: 0,
  max: RULES.maxGirlAge,
  unit: "years",
  message: `The account must be opened before she turns ${RULES.maxGirlAge + 1}`,
});

const ssyFormSchema = createScheduledFormSchema("Sukanya", RULES)
  .and(z.object({ girlAge: girlAgeSchema }))
  .superRefine((input, context) => checkRunningAccount(input, calculateSsy, context));

function SsyFormFields(): ReactElement {
  return (
    <>
      <Card>
        <ScheduledDepositFields rules={RULES} />
        <DepositRateField rateKey="SSY" />
        <NumberField
          name="girlAge"
          label="Daughter’s age"
          hint="On the start date"
          unit="years"
          placeholder="0"
          slider={AGE_SLIDER}
        />
        <ScheduledStartDateField />
      </Card>
      <ListCard>
        <TimingSection cutoffDay={RULES.cutoffDay} />
        <PassbookSection />
      </ListCard>
    </>
  );
}

function SsyResultSections({
  input,
  result,
}: SchemeResultProps<SsyInput, SsyResult>): ReactElement {
  return (
    <>
      <Notice tone="success" icon="human-female-girl">
        You make {result.depositCount} deposits within {RULES.depositYears} years of opening, the
        last on {formatDate(result.lastDepositDate)}. She gets the money at about{" "}
        <Strong>age {result.girlAgeAtMaturity}</Strong>, if the rate stays at{" "}
        {formatPercent(input.annualRate)}.
      </Notice>
      {!input.isExistingAccount && result.ledger.openingDate !== input.startDate && (
        <Notice icon="calendar-check-outline">
          The {RULES.tenureYears} years count from the first deposit, as if you open the account on{" "}
          <Strong>{formatDate(result.ledger.openingDate)}</Strong>.
        </Notice>
      )}
      <ScheduledSections input={input} result={result} />
    </>
  );
}

export const ssyDefinition: SchemeDefinition<"SSY", z.input<typeof ssyFormSchema>, SsyResult> = {
  type: "SSY",
  formSchema: ssyFormSchema,
  getDefaults: ({ today, getRate }) => ({
    ...getScheduledDefaults(RULES, getRate("SSY"), today),
    girlAge: 1,
  }),
  formatValues: (input, today) => ({
    ...formatScheduledValues(input, today),
    girlAge: String(input.girlAge),
  }),
  calculate: calculateSsy,
  describeResult: (input, result) =>
    describeScheduledDeposit(input, result, RULES.tenureYears, [
      { label: "Daughter’s age at the start", value: formatCount(input.girlAge, "year") },
    ]),
  FormFields: SsyFormFields,
  ResultSections: SsyResultSections,
};
