import { useCallback, type ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { useToday } from "@/core/services/use-today";
import { getFinancialYearStart } from "@/domain/calendar/financial-year";
import { getDefaultTdsMonthOffset, isTdsMonthAmbiguous } from "@/domain/income-tax/salary-tds";
import { useSavedInput } from "@/features/accounts";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { DateField } from "@/shared/forms/date-field";
import { NumberField } from "@/shared/forms/number-field";

import { EntryList } from "./entry-list";
import { FieldGroup } from "./field-group";
import { MonthOffsetField } from "./month-offset-field";
import { readAmount, sumAmountTexts } from "../../form/amount-text";
import type { TaxFormValues } from "../../form/tax-form-schema";
import { useSelectedRules } from "../../hooks/use-selected-rules";
import { useTaxValue } from "../../hooks/use-tax-form";
import { formatSectionName } from "../../wording/labels";

type TaxPaidValues = TaxFormValues["taxPaid"];

const FIELD_NAMES = ["taxPaid"];

const REGIME_OPTIONS = [
  { value: null, label: "Not sure" },
  { value: "new", label: "New" },
  { value: "old", label: "Old" },
];

function summarizeTaxPaid({ salaryTds, otherTds, advanceTax }: TaxPaidValues): string {
  const advanceTaxTotal = sumAmountTexts(advanceTax.map(({ amount }) => amount));
  const parts = [
    (salaryTds !== "" || otherTds !== "") &&
      `${formatRupees(sumAmountTexts([salaryTds, otherTds]))} TDS`,
    advanceTaxTotal > 0 && `${formatRupees(advanceTaxTotal)} advance tax`,
  ];
  return parts.filter(Boolean).join(" · ") || "TDS, advance tax, your regime";
}

function SalaryTdsFields(): ReactElement {
  const { getValues, setValue } = useFormContext<TaxFormValues>();
  const fy = useTaxValue("fy");
  const today = useToday();
  const savedOffset = useSavedInput("INCOME_TAX")?.taxPaid.salaryTds?.throughMonthOffset;

  // A new amount comes from the latest payslip, unless the user has just selected another month.
  const resetSavedMonth = useCallback(() => {
    if (getValues("taxPaid.tdsMonthOffset") === savedOffset) {
      setValue("taxPaid.tdsMonthOffset", null);
    }
  }, [getValues, setValue, savedOffset]);

  return (
    <>
      <NumberField
        name="taxPaid.salaryTds"
        label="TDS on salary"
        hint="Since April; 0 if none"
        unit="rupees"
        onEdit={resetSavedMonth}
      />
      <MonthOffsetField
        name="taxPaid.tdsMonthOffset"
        label="Latest payslip"
        hint="Included in this TDS"
        defaultOffset={getDefaultTdsMonthOffset(fy, today)}
        requiresSelection={isTdsMonthAmbiguous(fy, today)}
      />
    </>
  );
}

function PaymentList(): ReactElement {
  const today = useToday();
  const yearStart = getFinancialYearStart(useTaxValue("fy"));
  return (
    <EntryList<TaxPaidValues["advanceTax"][number]>
      name="taxPaid.advanceTax"
      entryTitle="Payment"
      addLabel="Add a tax payment"
      appendEntry={(payments) => [...payments, { date: today, amount: "" }]}
      describeEntry={({ date, amount }) =>
        `${formatRupees(readAmount(amount) ?? 0)} on ${formatDate(date)}`
      }
      renderFields={(path) => (
        <>
          <NumberField name={`${path}.amount`} label="Amount paid" unit="rupees" />
          <DateField name={`${path}.date`} label="Paid on" minimumDate={yearStart} />
        </>
      )}
    />
  );
}

export function TaxPaidSection(): ReactElement {
  const statementName = formatSectionName("taxCreditStatement", useSelectedRules());
  return (
    <CollapsibleSection
      title="Tax already paid"
      summary={summarizeTaxPaid(useTaxValue("taxPaid"))}
      icon="receipt-text-check-outline"
      tone="warning"
      fieldNames={FIELD_NAMES}
    >
      <ChoiceField name="currentRegime" label="Which regime are you on?" options={REGIME_OPTIONS} />
      <FieldGroup title="Deducted at source" note={`See your payslip or ${statementName}.`}>
        <SalaryTdsFields />
        <NumberField
          name="taxPaid.otherTds"
          label="Other TDS"
          hint="On interest or dividends"
          unit="rupees"
        />
      </FieldGroup>
      <FieldGroup title="Advance tax" note="Tax that you paid yourself for this year.">
        <PaymentList />
      </FieldGroup>
    </CollapsibleSection>
  );
}
