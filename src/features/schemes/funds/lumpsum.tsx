import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { calculateLumpsum, type LumpsumResult } from "@/domain/schemes/funds/lumpsum";
import { Card, ListCard } from "@/shared/components/card";
import { rateOrZeroSchema } from "@/shared/forms/field-schemas";

import { checkResultLimit } from "../check-result-limit";
import { OptionalSections } from "../components/optional-sections";
import type { SchemeDefinition } from "../scheme-definition";
import { InflationSection, InvestmentFields, TermFields } from "./fund-fields";
import {
  checkPassbookWithinTerm,
  formatFundValues,
  formatInvestmentValues,
  fundFormSchema,
  investmentFormSchema,
} from "./fund-form";
import { describeLumpsum, LumpsumResultSections } from "./lumpsum-result";

const PRINCIPAL_SLIDER = { min: 10_000, max: 2_500_000, step: 10_000 };

const lumpsumFieldsSchema = z.object({
  investment: investmentFormSchema,
  ...fundFormSchema.shape,
  inflationRate: rateOrZeroSchema,
});

type LumpsumValues = z.input<typeof lumpsumFieldsSchema>;

/** A goal solves for a new investment, so its form hides the passbook balance. */
function clearHiddenBalance(values: LumpsumValues): LumpsumValues {
  return values.investment.hasGoal
    ? { ...values, passbookBalance: { ...values.passbookBalance, amount: "" } }
    : values;
}

const lumpsumFormSchema = z
  .transform(clearHiddenBalance)
  .pipe(lumpsumFieldsSchema)
  .transform(({ investment, ...fields }) => ({
    ...fields,
    principal: investment.amount,
    goalAmount: investment.goalAmount,
  }))
  .superRefine((input, context) => {
    checkPassbookWithinTerm(input, context);
    checkResultLimit(calculateLumpsum(input), "years", context);
  });

function LumpsumFormFields(): ReactElement {
  const Sections = useWatch({ name: "investment.hasGoal" }) ? ListCard : OptionalSections;
  return (
    <>
      <Card>
        <InvestmentFields label="Investment" slider={PRINCIPAL_SLIDER} />
        <TermFields rateKey="EQUITY_FUND" />
      </Card>
      <Sections>
        <InflationSection />
      </Sections>
    </>
  );
}

export const lumpsumDefinition: SchemeDefinition<"LUMPSUM", LumpsumValues, LumpsumResult> = {
  type: "LUMPSUM",
  formSchema: lumpsumFormSchema,
  getDefaults: ({ today, getRate }) => ({
    principal: 500_000,
    goalAmount: null,
    annualRate: getRate("EQUITY_FUND"),
    years: 10,
    startDate: today,
    inflationRate: getRate("INFLATION"),
    passbookBalance: null,
  }),
  formatValues: (input, today) => ({
    ...formatFundValues(input, today),
    investment: formatInvestmentValues(input.principal, input.goalAmount),
    inflationRate: String(input.inflationRate),
  }),
  calculate: calculateLumpsum,
  describeResult: describeLumpsum,
  FormFields: LumpsumFormFields,
  ResultSections: LumpsumResultSections,
};
