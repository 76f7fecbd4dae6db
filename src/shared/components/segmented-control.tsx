import type { ReactElement } from "react";

import { useLayout } from "@/shared/theme/use-layout";

import { ChipGroup, type ChoiceProps } from "./chip-group";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Two or three short options on one line. With large text they become chips, which can wrap. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const { isLargeText } = useLayout();
  if (isLargeText) {
    return <ChipGroup {...props} />;
  }
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      paddingHorizontal={3}
      borderRadius="$pill"
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$field"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flex: 1 }}
          >
            <Row
              minHeight={38}
              justifyContent="center"
              paddingHorizontal="$1"
              borderRadius="$pill"
              backgroundColor={isSelected ? "$primary" : "$field"}
            >
              <Text
                variant="small"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "$onPrimary" : "$textMuted"}
                textAlign="center"
                flexShrink={1}
              >
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
