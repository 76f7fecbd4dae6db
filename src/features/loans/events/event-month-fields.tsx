import { useState, type ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import type { YearMonth } from "@/domain/calendar/dates";
import { MAX_LOAN_MONTHS } from "@/domain/limits";
import { getEmiMonth, getEmiNumber } from "@/domain/loans/loan-schedule";
import { formatMonth } from "@/shared/format/dates";
import { createIntegerSchema } from "@/shared/forms/field-schemas";
import { MonthSheet } from "@/shared/forms/month-sheet";
import { NumberField } from "@/shared/forms/number-field";
import { PickerRow } from "@/shared/forms/picker-row";
import { useParsedField } from "@/shared/forms/use-parsed-field";

import type { EventFieldsProps } from "./event-definition";

export const eventMonthSchema = createIntegerSchema({
  min: 1,
  max: MAX_LOAN_MONTHS,
  unit: "months",
  message: `Enter a month from 1 to ${MAX_LOAN_MONTHS}`,
});

interface EventMonthFieldsProps extends EventFieldsProps {
  readonly dateLabel: string;
}

/** Two controls for the form value `month`: its number in the loan, and its date. */
export function EventMonthFields({ startMonth, dateLabel }: EventMonthFieldsProps): ReactElement {
  const { setValue } = useFormContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = useParsedField("month", eventMonthSchema);
  const calendarMonth = getEmiMonth(startMonth, month ?? 1);

  function handleSelect(selectedMonth: YearMonth): void {
    setIsPickerOpen(false);
    setValue("month", String(getEmiNumber(startMonth, selectedMonth)), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <NumberField
        name="month"
        label="Loan month"
        hint="The first EMI is month 1"
        unit="month number"
      />
      <PickerRow
        label={dateLabel}
        valueText={month === undefined ? "Choose" : formatMonth(calendarMonth)}
        onOpen={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthSheet
          title={dateLabel}
          value={calendarMonth}
          minimumMonth={startMonth}
          maximumMonth={getEmiMonth(startMonth, MAX_LOAN_MONTHS)}
          onSelect={handleSelect}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
