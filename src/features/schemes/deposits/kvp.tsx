import type { ReactElement } from "react";

import { countMonthsBetween } from "@/domain/calendar/dates";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import {
  calculateKvp,
  getDoublingMonths,
  type KvpInput,
  type KvpResult,
} from "@/domain/schemes/deposits/kvp";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate, formatDuration } from "@/shared/format/dates";
import { formatPercent } from "@/shared/format/numbers";
import { DateField } from "@/shared/forms/date-field";
import { createRateSchema } from "@/shared/forms/field-schemas";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

import type { SchemeDefinition, SchemeResultProps } from "../scheme-definition";
import { DepositRateField, PrincipalField } from "./components/deposit-fields";
import { GrowthSections } from "./components/growth-sections";
import { SlabTaxNote } from "./components/slab-tax-note";
import {
  createDepositAmountSchema,
  depositFormSchema,
  formatSingleDepositValues,
  type SingleDepositValues,
} from "./deposit-form";
import { describeSingleDeposit } from "./describe-deposit";

const RULES = DEPOSIT_RULES.kvp;

type KvpResultProps = SchemeResultProps<KvpInput, KvpResult>;

const kvpFormSchema = depositFormSchema.extend({
  principal: createDepositAmountSchema("KVP", RULES),
  annualRate: createRateSchema().refine(
    (annualRate) => getDoublingMonths(annualRate) !== null,
    `At this rate your money won’t double in ${formatDuration(RULES.maxMonths)}`,
  ),
});

function formatTerm(input: KvpInput, result: KvpResult): string {
  return formatDuration(countMonthsBetween(input.startDate, result.endDate));
}

function DoublingNotice({ input, result }: KvpResultProps): ReactElement {
  return (
    <Notice tone="success" icon="sprout-outline">
      At {formatPercent(input.annualRate)}, your money doubles in{" "}
      <Strong>{formatTerm(input, result)}</Strong>, on {formatDate(result.endDate)}.
    </Notice>
  );
}

/** The rate changes the term and not the headline, so the form shows the term too. */
function LiveDoublingNotice(): ReactElement | null {
  const input = useParsedInput(kvpFormSchema);
  return input && <DoublingNotice input={input} result={calculateKvp(input)} />;
}

function KvpFormFields(): ReactElement {
  return (
    <>
      <Card>
        <PrincipalField />
        <DepositRateField rateKey="KVP" />
        <DateField name="startDate" label="Start date" />
      </Card>
      <LiveDoublingNotice />
    </>
  );
}

function KvpResultSections({ input, result }: KvpResultProps): ReactElement {
  return (
    <>
      <DoublingNotice input={input} result={result} />
      <GrowthSections result={result} />
      <Notice icon="lock-outline">Closing early pays less than the balances above.</Notice>
      <SlabTaxNote isDeductible={false} />
    </>
  );
}

export const kvpDefinition: SchemeDefinition<"KVP", SingleDepositValues, KvpResult> = {
  type: "KVP",
  formSchema: kvpFormSchema,
  getDefaults: ({ today, getRate }) => ({
    principal: 100_000,
    annualRate: getRate("KVP"),
    startDate: today,
  }),
  formatValues: formatSingleDepositValues,
  calculate: calculateKvp,
  describeResult: (input, result) =>
    describeSingleDeposit(input, result, { term: formatTerm(input, result), endLabel: "Doubles" }),
  FormFields: KvpFormFields,
  ResultSections: KvpResultSections,
};
