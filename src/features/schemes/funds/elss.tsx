import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { getNearestTaxRules, getTaxRules, TAX_YEARS } from "@/domain/income-tax/tax-rules";
import { calculateElss, type ElssInput, type ElssResult } from "@/domain/schemes/funds/elss";
import { FUND_RULES } from "@/domain/schemes/funds/fund-input";
import { Card } from "@/shared/components/card";
import { formatAmountText, formatPercent, formatRupees } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { amountOrZeroSchema, createIntegerSchema } from "@/shared/forms/field-schemas";
import { NumberField } from "@/shared/forms/number-field";
import { useParsedField } from "@/shared/forms/use-parsed-field";

import { checkResultLimit } from "../check-result-limit";
import { OptionalSections } from "../components/optional-sections";
import { UnusedDeductionNotice } from "../components/unused-deduction-notice";
import { isOpenedBeforePassbook } from "../passbook-form";
import type { DefaultsContext, SchemeDefinition } from "../scheme-definition";
import { describeElss, describeSlab, ElssResultSections } from "./elss-result";
import { TermFields } from "./fund-fields";
import { checkPassbookWithinTerm, formatFundValues, fundFormSchema } from "./fund-form";

const { minAmount, lockInYears } = FUND_RULES.elss;

const FREQUENCY_OPTIONS = [
  { value: "MONTHLY", label: "Monthly" },
  { value: "ONE_TIME", label: "One-time" },
];
const MONTHLY_FIELD = { label: "Monthly investment", slider: { min: 500, max: 25_000, step: 500 } };
const ONE_TIME_FIELD = { label: "Investment", slider: { min: 5000, max: 300_000, step: 5000 } };
const YEARS_SLIDER = { min: lockInYears, max: 40, step: 1 };

const SLAB_OPTIONS = getTaxRules(TAX_YEARS[0]).regimes.old.slabs.map(({ rate }) => ({
  value: rate,
  label: rate === 0 ? "None" : formatPercent(rate),
}));
const TAX_FIELD_NAMES = ["slabRate", "other80C"];

const elssFormSchema = z
  .object({
    frequency: z.enum(["MONTHLY", "ONE_TIME"]),
    amount: amountOrZeroSchema.refine(
      (amount) => amount >= minAmount,
      `ELSS takes ${formatRupees(minAmount)} or more`,
    ),
    ...fundFormSchema.shape,
    years: createIntegerSchema({
      min: lockInYears,
      max: FUND_RULES.years.max,
      unit: "years",
      message: `ELSS has a lock-in. Enter ${lockInYears} to ${FUND_RULES.years.max} years.`,
    }),
    slabRate: z.number(),
    other80C: amountOrZeroSchema,
  })
  .refine((input) => input.frequency === "MONTHLY" || isOpenedBeforePassbook(input), {
    path: ["startDate"],
    error: "Set this to the day you invested",
  })
  .superRefine((input, context) => {
    checkPassbookWithinTerm(input, context);
    checkResultLimit(calculateElss(input), "years", context);
  });

function TaxSavingSection(): ReactElement {
  const slab = describeSlab(useWatch({ name: "slabRate" }));
  const other80C = useParsedField("other80C", amountOrZeroSchema);
  return (
    <CollapsibleSection
      title="Tax saving"
      summary={other80C ? `${slab} · ${formatRupees(other80C)} of 80C used` : slab}
      icon="scale-balance"
      tone="success"
      fieldNames={TAX_FIELD_NAMES}
    >
      <ChoiceField
        name="slabRate"
        label="Your top slab in the old regime"
        hint="Choose None if you use the new regime"
        options={SLAB_OPTIONS}
      />
      <NumberField
        name="other80C"
        label="80C already used"
        hint="Each year, by EPF, PPF or insurance"
        unit="rupees"
      />
    </CollapsibleSection>
  );
}

function ElssFormFields({ yearlyAmount }: Pick<DefaultsContext, "yearlyAmount">): ReactElement {
  const amountField =
    useWatch({ name: "frequency" }) === "MONTHLY" ? MONTHLY_FIELD : ONE_TIME_FIELD;
  return (
    <>
      {yearlyAmount !== undefined && (
        <UnusedDeductionNotice sectionName="80C" unusedAmount={yearlyAmount}>
          Invest it by 31 March to count this year.
        </UnusedDeductionNotice>
      )}
      <Card>
        <ChoiceField
          name="frequency"
          label="How you invest"
          options={FREQUENCY_OPTIONS}
          isLabelHidden
        />
        <NumberField name="amount" unit="rupees" {...amountField} />
        <TermFields rateKey="EQUITY_FUND" yearsSlider={YEARS_SLIDER} />
      </Card>
      <OptionalSections needsActualStartDate>
        <TaxSavingSection />
      </OptionalSections>
    </>
  );
}

/** With `yearlyAmount`, one investment today uses the rest of the 80C cap. */
function getElssDefaults({ today, getRate, yearlyAmount }: DefaultsContext): ElssInput {
  const defaults: ElssInput = {
    frequency: "MONTHLY",
    amount: 12_500,
    annualRate: getRate("EQUITY_FUND"),
    years: 10,
    startDate: today,
    slabRate: 30,
    other80C: 0,
    passbookBalance: null,
  };
  if (yearlyAmount === undefined) {
    return defaults;
  }
  return {
    ...defaults,
    frequency: "ONE_TIME",
    amount: Math.max(minAmount, yearlyAmount),
    other80C: Math.max(0, getNearestTaxRules(today).deductionCaps.c80C - yearlyAmount),
  };
}

export const elssDefinition: SchemeDefinition<
  "ELSS",
  z.input<typeof elssFormSchema>,
  ElssResult
> = {
  type: "ELSS",
  formSchema: elssFormSchema,
  getDefaults: getElssDefaults,
  formatValues: (input, today) => ({
    ...input,
    ...formatFundValues(input, today),
    amount: formatAmountText(input.amount),
    other80C: formatAmountText(input.other80C),
  }),
  calculate: calculateElss,
  describeResult: describeElss,
  FormFields: ElssFormFields,
  ResultSections: ElssResultSections,
};
