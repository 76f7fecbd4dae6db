import type { ReactElement } from "react";
import { z } from "zod";

import { getCalendarMonth, getDayOfMonth } from "@/domain/calendar/dates";
import { roundUpToYearlyDeposit } from "@/domain/schemes/deposits/deposit-limits";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculatePpf, type PpfInput, type PpfResult } from "@/domain/schemes/deposits/ppf";
import { Card, ListCard } from "@/shared/components/card";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";
import { ToggleField } from "@/shared/forms/toggle-field";
import { useParsedField } from "@/shared/forms/use-parsed-field";

import { PassbookSection } from "../../components/passbook-section";
import { UnusedDeductionNotice } from "../../components/unused-deduction-notice";
import type { DefaultsContext, SchemeDefinition, SchemeDescription } from "../../scheme-definition";
import { checkRunningAccount } from "../check-running-account";
import { DepositRateField, ExtendedTermField } from "../components/deposit-fields";
import { createExtendedTermSchema } from "../deposit-form";
import { describeScheduledDeposit } from "./describe-scheduled";
import { PpfResultSections } from "./ppf-result";
import { ScheduledDepositFields, ScheduledStartDateField } from "./scheduled-fields";
import {
  createScheduledFormSchema,
  formatScheduledValues,
  getScheduledDefaults,
} from "./scheduled-form";
import { TimingSection } from "./timing-section";

const RULES = DEPOSIT_RULES.ppf;

const termSchema = createExtendedTermSchema("PPF", RULES);

const ppfFormSchema = createScheduledFormSchema("PPF", RULES)
  .and(z.object({ tenureYears: termSchema, hasExtensionDeposits: z.boolean() }))
  .superRefine((input, context) => checkRunningAccount(input, calculatePpf, context));

/** With `yearlyAmount` the first deposit is dated `today`, so it counts for this year's 80C. */
function getPpfDefaults({ today, getRate, yearlyAmount }: DefaultsContext): PpfInput {
  const defaults = {
    ...getScheduledDefaults(RULES, getRate("PPF"), today),
    tenureYears: RULES.tenureYears,
    hasExtensionDeposits: true,
  };
  if (yearlyAmount === undefined) {
    return defaults;
  }
  return {
    ...defaults,
    deposit: roundUpToYearlyDeposit(yearlyAmount, RULES),
    depositCalendarMonth: getCalendarMonth(today),
    isDepositByFifth: getDayOfMonth(today) <= RULES.cutoffDay,
  };
}

function describePpf(input: PpfInput, result: PpfResult): SchemeDescription {
  const extensionInputs =
    input.tenureYears > RULES.tenureYears
      ? [{ label: "Deposits in extensions", value: input.hasExtensionDeposits ? "Yes" : "No" }]
      : [];
  const description = describeScheduledDeposit(input, result, input.tenureYears, extensionInputs);
  if (result.legalMaturityDate === result.endDate) {
    return description;
  }
  return {
    ...description,
    headlineLabel: `After ${input.tenureYears} years`,
    end: { ...description.end, label: "As of" },
    sharedFigures: [{ label: "Maturity", value: formatDate(result.legalMaturityDate) }],
  };
}

function ExtensionDepositsField(): ReactElement | null {
  const tenureYears = useParsedField("tenureYears", termSchema);
  if (tenureYears === undefined || tenureYears === RULES.tenureYears) {
    return null;
  }
  return (
    <ToggleField
      name="hasExtensionDeposits"
      label="Keep depositing"
      hint={`After the first ${RULES.tenureYears} years`}
    />
  );
}

function PpfFormFields({ yearlyAmount }: Pick<DefaultsContext, "yearlyAmount">): ReactElement {
  return (
    <>
      {yearlyAmount !== undefined && (
        <UnusedDeductionNotice sectionName="80C" unusedAmount={yearlyAmount}>
          Deposit it by 31 March to count this year. PPF takes{" "}
          {formatRupees(RULES.minYearlyDeposit)} or more, in steps of{" "}
          {formatRupees(RULES.depositMultiple)}.
        </UnusedDeductionNotice>
      )}
      <Card>
        <ScheduledDepositFields rules={RULES} />
        <DepositRateField rateKey="PPF" />
        <ExtendedTermField rules={RULES} />
        <ExtensionDepositsField />
        <ScheduledStartDateField />
      </Card>
      <ListCard>
        <TimingSection cutoffDay={RULES.cutoffDay} />
        <PassbookSection />
      </ListCard>
    </>
  );
}

export const ppfDefinition: SchemeDefinition<"PPF", z.input<typeof ppfFormSchema>, PpfResult> = {
  type: "PPF",
  formSchema: ppfFormSchema,
  getDefaults: getPpfDefaults,
  formatValues: (input, today) => ({
    ...formatScheduledValues(input, today),
    tenureYears: String(input.tenureYears),
    hasExtensionDeposits: input.hasExtensionDeposits,
  }),
  calculate: calculatePpf,
  describeResult: describePpf,
  FormFields: PpfFormFields,
  ResultSections: PpfResultSections,
};
