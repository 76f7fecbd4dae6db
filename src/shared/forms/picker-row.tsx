import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { Icon } from "@/shared/components/icon";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useLayout } from "@/shared/theme/use-layout";

import { FieldBox, FieldRow, type FieldProps } from "./field-row";

interface PickerRowProps extends Omit<FieldProps, "name"> {
  readonly valueText: string;
  readonly error?: string;
  readonly onOpen: () => void;
}

/** The closed state of a date or month field. */
export function PickerRow({ label, hint, valueText, error, onOpen }: PickerRowProps): ReactElement {
  const { iconScale, isLargeText } = useLayout();

  function handlePress(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <FieldRow label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        onPress={handlePress}
        style={{ width: isLargeText ? "100%" : undefined }}
      >
        <FieldBox status={error === undefined ? "idle" : "invalid"} justifyContent="space-between">
          <Icon name="calendar-month-outline" size={16 * iconScale} />
          <Text weight="semibold">{valueText}</Text>
        </FieldBox>
      </Touchable>
    </FieldRow>
  );
}
