import type { ReactElement } from "react";

import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface ChoiceOption<Value> {
  readonly value: Value;
  readonly label: string;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

interface ChipProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

export function Chip({ label, isSelected, isDisabled, onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={{ maxWidth: "100%" }}
    >
      <Row
        minHeight={38}
        justifyContent="center"
        paddingHorizontal="$3"
        paddingVertical="$1"
        borderRadius="$pill"
        borderWidth={1}
        borderColor={isSelected ? "$primary" : "$border"}
        backgroundColor={isSelected ? "$primarySubtle" : "$surface"}
        opacity={isDisabled ? 0.4 : 1}
      >
        <Text
          variant="small"
          weight={isSelected ? "semibold" : "medium"}
          color={isSelected ? "$primary" : "$textMuted"}
          textAlign="center"
          flexShrink={1}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} flexWrap="wrap" columnGap="$2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
