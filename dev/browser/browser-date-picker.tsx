import { useThemeName } from "@tamagui/core";
import { useState, type ReactElement } from "react";

import { Button } from "@/shared/components/button";
import { Sheet } from "@/shared/components/sheet";
import type { DatePickerProps } from "@/shared/forms/date-picker-context";
import { FONT_FAMILY, RADIUS, SPACE } from "@/shared/theme/metrics";
import { useColors } from "@/shared/theme/use-colors";

export function BrowserDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useThemeName();
  const [draft, setDraft] = useState({ date: value, isValid: true });

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={!draft.isValid}
          fillsRow
          onPress={() => onSelect(draft.date)}
        />
      }
    >
      <input
        type="date"
        required
        aria-label="Date"
        value={draft.date}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => setDraft({ date: target.value, isValid: target.validity.valid })}
        style={{
          colorScheme,
          color: colors.text,
          background: colors.field,
          border: `1px solid ${colors.border}`,
          borderRadius: RADIUS.input,
          padding: SPACE[3],
          fontFamily: FONT_FAMILY.semibold,
        }}
      />
    </Sheet>
  );
}
