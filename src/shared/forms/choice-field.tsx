import { memo, type ReactElement } from "react";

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

interface ChoiceInputProps<Value> extends ChoiceFieldProps<Value> {
  readonly value: Value;
  readonly error?: string;
  readonly setValue: (value: Value) => void;
}

function ChoiceInput<Value>({
  label,
  hint,
  options,
  appearance = "segments",
  isLabelHidden,
  value,
  error,
  setValue,
  onChange,
}: ChoiceInputProps<Value>): ReactElement {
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

// `memo` erases the type parameter.
const MemoizedChoiceInput = memo(ChoiceInput) as typeof ChoiceInput;

export function ChoiceField<Value>(props: ChoiceFieldProps<Value>): ReactElement {
  const { value, error, setValue } = useField<Value>(props.name, props.label);
  return <MemoizedChoiceInput {...props} value={value} error={error} setValue={setValue} />;
}
