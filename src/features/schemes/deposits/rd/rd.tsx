import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { addMonths } from "@/domain/calendar/dates";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateRd, type RdInput, type RdResult } from "@/domain/schemes/deposits/rd";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate, formatDuration } from "@/shared/format/dates";
import { formatCount, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";
import { DateField } from "@/shared/forms/date-field";
import { NumberField } from "@/shared/forms/number-field";

import type { SchemeDefinition, SchemeResultProps } from "../../scheme-definition";
import { ProviderField } from "../components/deposit-fields";
import { GrowthSections } from "../components/growth-sections";
import { SlabTaxNote } from "../components/slab-tax-note";
import { SyncedRateField } from "../components/synced-rate-field";
import { describeDeposit, describeProvider } from "../describe-deposit";
import { formatRdValues, rdFormSchema, type RdValues } from "./rd-form";

const { bank, postOffice } = DEPOSIT_RULES.rd;

const INSTALMENT_SLIDER = { min: 500, max: 50_000, step: 500 };
const BANK_TERM_SLIDER = { min: bank.minMonths, max: bank.maxMonths, step: 3 };
const POST_OFFICE_TERM_SLIDER = { min: postOffice.minMonths, max: postOffice.maxMonths, step: 12 };

function RdFormFields(): ReactElement {
  const isBank = useWatch({ name: "provider" }) === "BANK";
  return (
    <Card>
      <ProviderField />
      <NumberField
        name="instalment"
        label="Monthly deposit"
        unit="rupees"
        slider={INSTALMENT_SLIDER}
      />
      <SyncedRateField type="RD" rateKey={isBank ? "BANK_RD" : "POST_OFFICE_RD"} />
      <NumberField
        name="tenureMonths"
        label="Term"
        unit="months"
        slider={isBank ? BANK_TERM_SLIDER : POST_OFFICE_TERM_SLIDER}
      />
      <DateField name="startDate" label="Start date" />
    </Card>
  );
}

function RdResultSections({ input, result }: SchemeResultProps<RdInput, RdResult>): ReactElement {
  return (
    <>
      <Notice icon="calendar-sync-outline">
        You make <Strong>{formatCount(input.tenureMonths, "deposit")}</Strong>, the last on{" "}
        {formatDate(addMonths(input.startDate, input.tenureMonths - 1))}. Each compounds quarterly
        until maturity.
      </Notice>
      <GrowthSections result={result} />
      <SlabTaxNote isDeductible={false} />
    </>
  );
}

export const rdDefinition: SchemeDefinition<"RD", RdValues, RdResult> = {
  type: "RD",
  formSchema: rdFormSchema,
  getDefaults: ({ today, getRate }) => ({
    provider: "BANK",
    instalment: 5000,
    annualRate: getRate("BANK_RD"),
    tenureMonths: 60,
    startDate: today,
  }),
  formatValues: formatRdValues,
  calculate: calculateRd,
  describeResult: (input, result) =>
    describeDeposit(input, result, {
      amount: `${formatRupeesBriefly(input.instalment)} a month`,
      term: formatDuration(input.tenureMonths),
      inputs: [
        { label: "Monthly deposit", value: formatRupees(input.instalment) },
        describeProvider(input.provider),
      ],
    }),
  FormFields: RdFormFields,
  ResultSections: RdResultSections,
};
