import type { ReactElement } from "react";

import { ChipGroup, type ChoiceOption } from "@/shared/components/chip-group";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { Column } from "@/shared/components/stack";

import { FieldLabel, type FieldProps } from "./field-row";
import { useField } from "./use-field";

interface ChoiceFieldProps<Value> extends FieldProps {
  readonly options: readonly ChoiceOption<Value>[];
  readonly appearance?: "segments" | "chips";
  /** For options that explain themselves. Screen readers still get the label. */
  readonly isLabelHidden?: boolean;
  /** Called after the form value changes. */
  readonly onChange?: (value: Value) => void;
}

export function ChoiceField<Value>({
  name,
  label,
  hint,
  options,
  appearance = "segments",
  isLabelHidden,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const { value, error, setValue } = useField<Value>(name, label);
  const Control = appearance === "chips" ? ChipGroup : SegmentedControl;

  function handleChange(nextValue: Value): void {
    if (nextValue !== value) {
      setValue(nextValue);
      onChange?.(nextValue);
    }
  }

  return (
    <Column gap={6}>
      {(!isLabelHidden || error !== undefined) && (
        <FieldLabel label={label} hint={hint} error={error} />
      )}
      <Control label={label} options={options} value={value} onChange={handleChange} />
    </Column>
  );
}
