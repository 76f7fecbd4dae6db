import { useState, type ReactElement } from "react";

import type { IsoDate } from "@/domain/calendar/dates";
import { formatDate } from "@/shared/format/dates";

import { useDatePicker } from "./date-picker-context";
import { EARLIEST_DATE, LATEST_DATE } from "./date-range";
import type { FieldProps } from "./field-row";
import { PickerRow } from "./picker-row";
import { useField } from "./use-field";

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
  const { value, error, setValue } = useField<IsoDate>(name, label);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date: IsoDate): void {
    setIsOpen(false);
    setValue(date);
    onChange?.(date);
  }

  return (
    <>
      <PickerRow
        label={label}
        hint={hint}
        valueText={formatDate(value)}
        error={error}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
