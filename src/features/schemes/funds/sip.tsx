import type { ReactElement } from "react";
import { z } from "zod";

import { calculateSip, type SipResult } from "@/domain/schemes/funds/sip";
import { Card } from "@/shared/components/card";
import { rateOrZeroSchema } from "@/shared/forms/field-schemas";

import { checkResultLimit } from "../check-result-limit";
import { OptionalSections } from "../components/optional-sections";
import type { SchemeDefinition } from "../scheme-definition";
import { InflationSection, InvestmentFields, StepUpSection, TermFields } from "./fund-fields";
import {
  checkPassbookWithinTerm,
  formatFundValues,
  formatInvestmentValues,
  fundFormSchema,
  investmentFormSchema,
  stepUpSchema,
} from "./fund-form";
import { describeSip, SipResultSections } from "./sip-result";

const INSTALMENT_SLIDER = { min: 500, max: 100_000, step: 500 };

const sipFormSchema = z
  .object({
    investment: investmentFormSchema,
    ...fundFormSchema.shape,
    stepUpPercent: stepUpSchema,
    inflationRate: rateOrZeroSchema,
  })
  .transform(({ investment, ...fields }) => ({
    ...fields,
    monthlyInstalment: investment.amount,
    goalAmount: investment.goalAmount,
  }))
  .superRefine((input, context) => {
    checkPassbookWithinTerm(input, context);
    checkResultLimit(calculateSip(input), "years", context);
  });

function SipFormFields(): ReactElement {
  return (
    <>
      <Card>
        <InvestmentFields label="Monthly investment" slider={INSTALMENT_SLIDER} />
        <TermFields rateKey="EQUITY_FUND" />
      </Card>
      <OptionalSections>
        <StepUpSection amountNoun="investment" />
        <InflationSection />
      </OptionalSections>
    </>
  );
}

export const sipDefinition: SchemeDefinition<"SIP", z.input<typeof sipFormSchema>, SipResult> = {
  type: "SIP",
  formSchema: sipFormSchema,
  getDefaults: ({ today, getRate }) => ({
    monthlyInstalment: 10_000,
    goalAmount: null,
    annualRate: getRate("EQUITY_FUND"),
    years: 15,
    startDate: today,
    stepUpPercent: 0,
    inflationRate: getRate("INFLATION"),
    passbookBalance: null,
  }),
  formatValues: (input, today) => ({
    ...formatFundValues(input, today),
    investment: formatInvestmentValues(input.monthlyInstalment, input.goalAmount),
    stepUpPercent: String(input.stepUpPercent),
    inflationRate: String(input.inflationRate),
  }),
  calculate: calculateSip,
  describeResult: describeSip,
  FormFields: SipFormFields,
  ResultSections: SipResultSections,
};
