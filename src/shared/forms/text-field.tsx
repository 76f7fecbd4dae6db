import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { SPACE } from "@/shared/theme/metrics";

import { useFieldRegistration } from "./field-registry";
import { FieldBox, FieldLabel, type FieldProps } from "./field-row";
import { Input } from "./input";
import { useField } from "./use-field";

interface TextFieldProps extends FieldProps {
  readonly placeholder?: string;
  readonly autoFocus?: boolean;
}

export function TextField({
  name,
  label,
  hint,
  placeholder,
  autoFocus,
}: TextFieldProps): ReactElement {
  const { value, error, setValue } = useField<string>(name, label);
  const { inputRef, frameRef, returnKeyProps, handleFocus } = useFieldRegistration(autoFocus);
  const [isFocused, setIsFocused] = useState(false);
  const validStatus = isFocused ? "focused" : "idle";

  return (
    <View ref={frameRef} collapsable={false} style={{ gap: SPACE[2] }}>
      <FieldLabel label={label} hint={hint} error={error} />
      <FieldBox status={error === undefined ? validStatus : "invalid"}>
        <Input
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          value={value}
          placeholder={placeholder}
          onChangeText={setValue}
          onFocus={() => {
            setIsFocused(true);
            handleFocus();
          }}
          onBlur={() => setIsFocused(false)}
          {...returnKeyProps}
        />
      </FieldBox>
    </View>
  );
}
