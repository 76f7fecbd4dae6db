import { useEffect } from "react";
import { useController } from "react-hook-form";

import { useFieldRegistry } from "./field-registry";

export interface FieldState<Value> {
  readonly value: Value;
  readonly error: string | undefined;
  readonly setValue: (value: Value) => void;
}

/** Connects a control to the enclosing form, and lets the footer name it by `label` when invalid. */
export function useField<Value>(name: string, label: string): FieldState<Value> {
  const { field, fieldState } = useController({ name });
  const { registerLabel } = useFieldRegistry();
  useEffect(() => registerLabel(name, label), [registerLabel, name, label]);
  return { value: field.value, error: fieldState.error?.message, setValue: field.onChange };
}
