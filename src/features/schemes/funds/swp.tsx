import type { ReactElement } from "react";
import { z } from "zod";

import { calculateSwp, type SwpResult } from "@/domain/schemes/funds/swp";
import { Card } from "@/shared/components/card";
import { formatAmountText } from "@/shared/format/numbers";
import { NumberField } from "@/shared/forms/number-field";

import { checkResultLimit } from "../check-result-limit";
import { OptionalSections } from "../components/optional-sections";
import type { SchemeDefinition } from "../scheme-definition";
import { StepUpSection, TermFields } from "./fund-fields";
import {
  checkPassbookWithinTerm,
  formatFundValues,
  fundAmountSchema,
  fundFormSchema,
  stepUpSchema,
} from "./fund-form";
import { describeSwp, SwpResultSections } from "./swp-result";

const PRINCIPAL_SLIDER = { min: 100_000, max: 20_000_000, step: 100_000 };
const WITHDRAWAL_SLIDER = { min: 1000, max: 100_000, step: 1000 };

const swpFormSchema = z
  .object({
    principal: fundAmountSchema,
    monthlyWithdrawal: fundAmountSchema,
    ...fundFormSchema.shape,
    stepUpPercent: stepUpSchema,
  })
  .refine(({ principal, monthlyWithdrawal }) => monthlyWithdrawal <= principal, {
    path: ["monthlyWithdrawal"],
    message: "You can’t withdraw more than you invest",
  })
  .superRefine((input, context) => {
    checkPassbookWithinTerm(input, context);
    checkResultLimit(calculateSwp(input), "years", context);
  });

function SwpFormFields(): ReactElement {
  return (
    <>
      <Card>
        <NumberField name="principal" label="Investment" unit="rupees" slider={PRINCIPAL_SLIDER} />
        <NumberField
          name="monthlyWithdrawal"
          label="Monthly withdrawal"
          unit="rupees"
          slider={WITHDRAWAL_SLIDER}
        />
        <TermFields rateKey="SWP" />
      </Card>
      <OptionalSections>
        <StepUpSection amountNoun="withdrawal" />
      </OptionalSections>
    </>
  );
}

export const swpDefinition: SchemeDefinition<"SWP", z.input<typeof swpFormSchema>, SwpResult> = {
  type: "SWP",
  formSchema: swpFormSchema,
  getDefaults: ({ today, getRate }) => ({
    principal: 5_000_000,
    monthlyWithdrawal: 40_000,
    annualRate: getRate("SWP"),
    years: 15,
    startDate: today,
    stepUpPercent: 0,
    passbookBalance: null,
  }),
  formatValues: (input, today) => ({
    ...formatFundValues(input, today),
    principal: formatAmountText(input.principal),
    monthlyWithdrawal: formatAmountText(input.monthlyWithdrawal),
    stepUpPercent: String(input.stepUpPercent),
  }),
  calculate: calculateSwp,
  describeResult: describeSwp,
  FormFields: SwpFormFields,
  ResultSections: SwpResultSections,
};
