import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Toggle } from "@/shared/components/toggle";

import { FieldRow, type FieldProps } from "./field-row";

export function ToggleField({ name, label, hint }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <FieldRow label={label} hint={hint} error={fieldState.error?.message}>
      <Toggle label={label} isOn={field.value} onChange={field.onChange} />
    </FieldRow>
  );
}
