import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import type { IsoDate } from "@/domain/calendar/dates";
import { formatDate } from "@/shared/format/dates";

import { useDatePicker } from "./date-picker-context";
import { EARLIEST_DATE, LATEST_DATE } from "./date-range";
import type { FieldProps } from "./field-row";
import { PickerRow } from "./picker-row";

interface DateFieldProps extends FieldProps {
  readonly minimumDate?: IsoDate;
  readonly maximumDate?: IsoDate;
  /** Called after the form value changes. */
  readonly onChange?: (date: IsoDate) => void;
}

/** The form value is an `IsoDate`. */
export function DateField({
  name,
  label,
  hint,
  minimumDate = EARLIEST_DATE,
  maximumDate = LATEST_DATE,
  onChange,
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDatePicker();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date: IsoDate): void {
    setIsOpen(false);
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <>
      <PickerRow
        label={label}
        hint={hint}
        valueText={formatDate(field.value)}
        error={fieldState.error?.message}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={field.value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
