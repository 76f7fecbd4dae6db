import { useState, type ReactElement } from "react";

import type { YearMonth } from "@/domain/calendar/dates";
import { listFinancialYearMonths } from "@/domain/calendar/financial-year";
import { formatMonth } from "@/shared/format/dates";
import type { FieldProps } from "@/shared/forms/field-row";
import { MonthSheet } from "@/shared/forms/month-sheet";
import { PickerRow } from "@/shared/forms/picker-row";
import { useField } from "@/shared/forms/use-field";

import { useSelectedRules } from "../../hooks/use-selected-rules";

interface MonthOffsetFieldProps extends FieldProps {
  /** Shown while the form value is null. */
  readonly defaultOffset?: number;
  /** Shows a prompt in the closed field instead of `defaultOffset`. */
  readonly requiresSelection?: boolean;
}

/** A month of the selected year. The form value is its offset from April. */
export function MonthOffsetField({
  name,
  label,
  hint,
  defaultOffset = 0,
  requiresSelection = false,
}: MonthOffsetFieldProps): ReactElement {
  const { value, error, setValue } = useField<number | null>(name, label);
  const [isOpen, setIsOpen] = useState(false);
  const months = listFinancialYearMonths(useSelectedRules().fy);
  const selectedMonth = months[value ?? defaultOffset];

  function selectMonth(month: YearMonth): void {
    setIsOpen(false);
    setValue(months.indexOf(month));
  }

  return (
    <>
      <PickerRow
        label={label}
        hint={hint}
        valueText={requiresSelection && value === null ? "Choose" : formatMonth(selectedMonth)}
        error={error}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <MonthSheet
          title={label}
          value={selectedMonth}
          minimumMonth={months[0]}
          maximumMonth={months[months.length - 1]}
          onSelect={selectMonth}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
