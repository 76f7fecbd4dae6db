import type { ReactElement } from "react";

import { Toggle } from "@/shared/components/toggle";

import { FieldRow, type FieldProps } from "./field-row";
import { useField } from "./use-field";

export function ToggleField({ name, label, hint }: FieldProps): ReactElement {
  const { value, error, setValue } = useField<boolean>(name, label);
  return (
    <FieldRow label={label} hint={hint} error={error}>
      <Toggle label={label} isOn={value} onChange={setValue} />
    </FieldRow>
  );
}
