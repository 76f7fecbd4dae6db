import { useState, type ReactElement } from "react";

import { getYearMonth, type YearMonth } from "@/domain/calendar/dates";
import { formatMonth } from "@/shared/format/dates";

import { EARLIEST_DATE, LATEST_DATE } from "./date-range";
import type { FieldProps } from "./field-row";
import { MonthSheet } from "./month-sheet";
import { PickerRow } from "./picker-row";
import { useField } from "./use-field";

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
  const { value, error, setValue } = useField<YearMonth>(name, label);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(month: YearMonth): void {
    setIsOpen(false);
    setValue(month);
  }

  return (
    <>
      <PickerRow
        label={label}
        hint={hint}
        valueText={formatMonth(value)}
        error={error}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <MonthSheet
          title={label}
          value={value}
          minimumMonth={minimumMonth}
          maximumMonth={maximumMonth}
          onSelect={handleSelect}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
