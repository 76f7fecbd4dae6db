import { useCallback, type ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import type { YearMonth } from "@/domain/calendar/dates";
import { countEnteredMonths, projectYearlySalary } from "@/domain/income-tax/salary";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Divider } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { formatRupees } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { NumberField } from "@/shared/forms/number-field";

import { OneTimePayList } from "./one-time-pay-list";
import { SalaryMonthFields } from "./salary-month-fields";
import { readAmount } from "../../form/amount-text";
import { hasMonthlyDetail, restoreMonthTexts } from "../../form/salary-values";
import type { TaxFormValues } from "../../form/tax-form-schema";
import { formatYearlySalary } from "../../form/tax-form-values";
import { useTaxValue } from "../../hooks/use-tax-form";

const ENTRY_MODE_OPTIONS = [
  { value: "BY_MONTH", label: "By month" },
  { value: "WHOLE_YEAR", label: "Whole year" },
] as const;

function describeSalaryTotal(salaries: readonly (number | null)[]): string {
  if (countEnteredMonths(salaries) === 0) {
    return "One month is enough";
  }
  const total = formatRupees(projectYearlySalary(salaries));
  return salaries.includes(null) ? `${total} projected` : `${total} a year`;
}

function SalaryTotal(): ReactElement {
  return (
    <Text variant="small" color="$textMuted" flexShrink={1}>
      {describeSalaryTotal(useTaxValue("monthlySalary").map(readAmount))}
    </Text>
  );
}

function YearlySalaryField(): ReactElement {
  const monthTexts = useTaxValue("monthlySalary");
  return (
    <>
      <NumberField
        name="yearlySalary"
        label="Yearly salary"
        hint="Pay or pension, before tax"
        unit="rupees"
      />
      {hasMonthlyDetail(monthTexts) && (
        <Notice tone="warning">
          The months you typed are still under “By month”. Saving from here replaces them with 12
          equal months.
        </Notice>
      )}
    </>
  );
}

export function SalaryCard({ focusedMonth }: { readonly focusedMonth?: YearMonth }): ReactElement {
  const { getValues, setValue } = useFormContext<TaxFormValues>();
  const isByMonth = useTaxValue("salaryEntryMode") === "BY_MONTH";

  const convertSalary = useCallback(
    (entryMode: TaxFormValues["salaryEntryMode"]) => {
      const { monthlySalary, yearlySalary } = getValues();
      if (entryMode === "BY_MONTH") {
        setValue("monthlySalary", restoreMonthTexts(monthlySalary, yearlySalary));
      } else {
        setValue("yearlySalary", formatYearlySalary(monthlySalary.map(readAmount)));
      }
    },
    [getValues, setValue],
  );

  return (
    <Card title="Gross salary" trailing={isByMonth && <SalaryTotal />}>
      <ChoiceField
        name="salaryEntryMode"
        label="Enter salary"
        options={ENTRY_MODE_OPTIONS}
        isLabelHidden
        onChange={convertSalary}
      />
      {isByMonth ? <SalaryMonthFields focusedMonth={focusedMonth} /> : <YearlySalaryField />}
      <Divider />
      <OneTimePayList />
    </Card>
  );
}
