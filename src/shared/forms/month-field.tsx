import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { getYearMonth, type YearMonth } from "@/domain/calendar/dates";
import { formatMonth } from "@/shared/format/dates";

import { EARLIEST_DATE, LATEST_DATE } from "./date-range";
import type { FieldProps } from "./field-row";
import { MonthSheet } from "./month-sheet";
import { PickerRow } from "./picker-row";

interface MonthFieldProps extends FieldProps {
  readonly minimumMonth?: YearMonth;
  readonly maximumMonth?: YearMonth;
}

/** The form value is a `YearMonth`. */
export function MonthField({
  name,
  label,
  hint,
  minimumMonth = getYearMonth(EARLIEST_DATE),
  maximumMonth = getYearMonth(LATEST_DATE),
}: MonthFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(month: YearMonth): void {
    setIsOpen(false);
    field.onChange(month);
  }

  return (
    <>
      <PickerRow
        label={label}
        hint={hint}
        valueText={formatMonth(field.value)}
        error={fieldState.error?.message}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <MonthSheet
          title={label}
          value={field.value}
          minimumMonth={minimumMonth}
          maximumMonth={maximumMonth}
          onSelect={handleSelect}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
