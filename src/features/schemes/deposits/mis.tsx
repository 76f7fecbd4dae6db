import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateMis, type MisInput, type MisResult } from "@/domain/schemes/deposits/mis";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatCount, formatRupees } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { buildChoiceOptions } from "@/shared/forms/choice-options";
import { DateField } from "@/shared/forms/date-field";

import type { SchemeDefinition, SchemeResultProps } from "../scheme-definition";
import { DepositRateField, PrincipalField } from "./components/deposit-fields";
import { PayoutSections } from "./components/payout-sections";
import { SlabTaxNote } from "./components/slab-tax-note";
import {
  createDepositAmountSchema,
  depositFormSchema,
  formatSingleDepositValues,
} from "./deposit-form";
import { describeSingleDeposit } from "./describe-deposit";

type Holding = MisInput["holding"];

const RULES = DEPOSIT_RULES.mis;
const TERM = formatCount(RULES.tenureYears, "year");
const HOLDING_LABELS: Record<Holding, string> = { SINGLE: "Single", JOINT: "Joint" };
const HOLDING_OPTIONS = buildChoiceOptions(HOLDING_LABELS);
const PRINCIPAL_SLIDERS = {
  SINGLE: { min: 10_000, max: RULES.maxDeposit.SINGLE, step: 10_000 },
  JOINT: { min: 10_000, max: RULES.maxDeposit.JOINT, step: 10_000 },
};

function createPrincipalSchema(holding: Holding): z.ZodType<number, string> {
  const limits = { ...RULES, maxDeposit: RULES.maxDeposit[holding] };
  return createDepositAmountSchema(
    "MIS",
    limits,
    ` in a ${HOLDING_LABELS[holding].toLowerCase()} account`,
  );
}

const misFormSchema = z.discriminatedUnion("holding", [
  depositFormSchema.extend({
    holding: z.literal("SINGLE"),
    principal: createPrincipalSchema("SINGLE"),
  }),
  depositFormSchema.extend({
    holding: z.literal("JOINT"),
    principal: createPrincipalSchema("JOINT"),
  }),
]);

type MisValues = z.input<typeof misFormSchema>;

function MisFormFields(): ReactElement {
  const holding = useWatch<MisValues, "holding">({ name: "holding" });
  return (
    <Card>
      <ChoiceField name="holding" label="Account" options={HOLDING_OPTIONS} isLabelHidden />
      <PrincipalField slider={PRINCIPAL_SLIDERS[holding]} />
      <DepositRateField rateKey="MIS" />
      <DateField name="startDate" label="Start date" hint={`Matures ${TERM} later`} />
    </Card>
  );
}

function MisResultSections({ result }: SchemeResultProps<MisInput, MisResult>): ReactElement {
  return (
    <>
      <Notice icon="cash-clock">
        You get <Strong>{formatRupees(result.monthlyPayout)}</Strong> every month for {TERM}, and
        then your whole deposit back.
      </Notice>
      <PayoutSections result={result} />
      <SlabTaxNote isDeductible={false} />
    </>
  );
}

export const misDefinition: SchemeDefinition<"MIS", MisValues, MisResult> = {
  type: "MIS",
  formSchema: misFormSchema,
  getDefaults: ({ today, getRate }) => ({
    holding: "SINGLE",
    principal: 500_000,
    annualRate: getRate("MIS"),
    startDate: today,
  }),
  formatValues: (input) => ({ ...formatSingleDepositValues(input), holding: input.holding }),
  calculate: calculateMis,
  describeResult: (input, result) =>
    describeSingleDeposit(input, result, {
      term: TERM,
      headlineLabel: "Monthly payout",
      inputs: [{ label: "Account", value: HOLDING_LABELS[input.holding] }],
    }),
  FormFields: MisFormFields,
  ResultSections: MisResultSections,
};
