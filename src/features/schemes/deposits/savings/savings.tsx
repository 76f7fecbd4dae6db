import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { getNearestTaxRules } from "@/domain/income-tax/tax-rules";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import {
  calculateSavings,
  type SavingsInput,
  type SavingsResult,
} from "@/domain/schemes/deposits/savings";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDuration } from "@/shared/format/dates";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { OpeningBalanceNotice } from "../../components/opening-balance-notice";
import { TaxNote } from "../../components/tax-note";
import type {
  SchemeDefinition,
  SchemeDescription,
  SchemeResultProps,
} from "../../scheme-definition";
import { GrowthSections } from "../components/growth-sections";
import { describeDeposit, describeProvider } from "../describe-deposit";
import { formatSavingsValues, savingsFormSchema, type SavingsValues } from "./savings-form";
import { SavingsFormFields } from "./savings-form-fields";

const { cutoffDay, minBalance } = DEPOSIT_RULES.savings.postOffice;

function SavingsResultSections({
  input,
  result,
}: SchemeResultProps<SavingsInput, SavingsResult>): ReactElement {
  const { interest80TTA, interest80TTB } = getNearestTaxRules(useToday()).deductionCaps;
  return (
    <>
      {input.provider === "BANK" ? (
        <Notice icon="bank-outline">
          Banks pay interest on each day’s closing balance and add it <Strong>every quarter</Strong>
          .
        </Notice>
      ) : (
        <Notice icon="email-outline">
          The post office pays interest on each month’s lowest balance after the {cutoffDay}th, if
          it is {formatRupees(minBalance)} or more, and adds it <Strong>every 31 March</Strong>.
        </Notice>
      )}
      <OpeningBalanceNotice balance={input.passbookBalance} />
      <GrowthSections result={result} />
      <TaxNote>
        Interest is taxed at your slab rate. The old regime lets you deduct{" "}
        {formatRupees(interest80TTA)} of it a year (80TTA), or {formatRupees(interest80TTB)} from
        age 60 (80TTB).
      </TaxNote>
    </>
  );
}

/** "₹1 lakh + ₹5,000 a month", without a part that is zero. */
function formatDeposits({ initialDeposit, monthlyDeposit, passbookBalance }: SavingsInput): string {
  const openingAmount = passbookBalance?.amount ?? initialDeposit;
  return [
    openingAmount > 0 && formatRupeesBriefly(openingAmount),
    monthlyDeposit > 0 && `${formatRupeesBriefly(monthlyDeposit)} a month`,
  ]
    .filter(Boolean)
    .join(" + ");
}

function describeSavings(input: SavingsInput, result: SavingsResult): SchemeDescription {
  const initialDeposit = { label: "Opening deposit", value: formatRupees(input.initialDeposit) };
  return describeDeposit(input, result, {
    amount: formatDeposits(input),
    term: formatDuration(input.tenureMonths),
    headlineLabel: "Final balance",
    endLabel: "Ends",
    inputs: [
      ...(input.passbookBalance ? [] : [initialDeposit]),
      { label: "Monthly addition", value: formatRupees(input.monthlyDeposit) },
      describeProvider(input.provider),
    ],
  });
}

export const savingsDefinition: SchemeDefinition<"SAVINGS", SavingsValues, SavingsResult> = {
  type: "SAVINGS",
  formSchema: savingsFormSchema,
  getDefaults: ({ today, getRate }) => ({
    provider: "BANK",
    initialDeposit: 100_000,
    monthlyDeposit: 5000,
    annualRate: getRate("BANK_SAVINGS"),
    tenureMonths: 36,
    startDate: today,
    passbookBalance: null,
  }),
  formatValues: formatSavingsValues,
  calculate: calculateSavings,
  describeResult: describeSavings,
  FormFields: SavingsFormFields,
  ResultSections: SavingsResultSections,
};
