import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { listFinancialYearMonths } from "@/domain/calendar/financial-year";
import { getDefaultTdsMonthOffset } from "@/domain/income-tax/salary-tds";
import { formatMonth } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";
import { NumberField } from "@/shared/forms/number-field";

import { EntryList } from "./entry-list";
import { MonthOffsetField } from "./month-offset-field";
import { readAmount } from "../../form/amount-text";
import type { TaxFormValues } from "../../form/tax-form-schema";
import { useTaxValue } from "../../hooks/use-tax-form";

export function OneTimePayList(): ReactElement {
  const fy = useTaxValue("fy");
  const months = listFinancialYearMonths(fy);
  const lastPaidOffset = getDefaultTdsMonthOffset(fy, useToday());
  return (
    <EntryList<TaxFormValues["oneTimePay"][number]>
      name="oneTimePay"
      entryTitle="One-time pay"
      addLabel="Add bonus or one-time pay"
      appendEntry={(entries) => [...entries, { monthOffset: lastPaidOffset, amount: "" }]}
      describeEntry={({ amount, monthOffset }) =>
        `${formatRupees(readAmount(amount) ?? 0)} in ${formatMonth(months[monthOffset])}`
      }
      renderFields={(path) => (
        <>
          <NumberField
            name={`${path}.amount`}
            label="Bonus or arrears"
            hint="Counted once"
            unit="rupees"
          />
          <MonthOffsetField name={`${path}.monthOffset`} label="Paid in" />
        </>
      )}
    />
  );
}
