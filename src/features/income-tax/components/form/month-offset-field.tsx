import { useState, type ReactElement } from "react";

import type { YearMonth } from "@/domain/calendar/dates";
import { listFinancialYearMonths } from "@/domain/calendar/financial-year";
import { Sheet } from "@/shared/components/sheet";
import { formatMonth } from "@/shared/format/dates";
import type { FieldProps } from "@/shared/forms/field-row";
import { MonthGrid } from "@/shared/forms/month-grid";
import { PickerRow } from "@/shared/forms/picker-row";
import { useField } from "@/shared/forms/use-field";

import { useSelectedRules } from "../../hooks/use-selected-rules";

interface MonthOffsetFieldProps extends FieldProps {
  /** Shown while the form value is null. */
  readonly defaultOffset?: number;
  /** Shows a prompt and no selected month instead of `defaultOffset`. */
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
  const { fy } = useSelectedRules();
  const months = listFinancialYearMonths(fy);
  const selectedMonth = requiresSelection && value === null ? null : months[value ?? defaultOffset];

  function selectMonth(month: YearMonth): void {
    setIsOpen(false);
    setValue(months.indexOf(month));
  }

  return (
    <>
      <PickerRow
        label={label}
        hint={hint}
        valueText={selectedMonth === null ? "Choose" : formatMonth(selectedMonth)}
        error={error}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MonthGrid
            label={`Months of FY ${fy}`}
            months={months}
            value={selectedMonth}
            formatLabel={formatMonth}
            onSelect={selectMonth}
          />
        </Sheet>
      )}
    </>
  );
}
