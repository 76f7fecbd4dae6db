import type { ReactElement } from "react";

import { Icon } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useLayout } from "@/shared/theme/use-layout";

import { APPEARANCES, type Appearance } from "../appearances";
import { PREVIEW_ASPECT_RATIO, ThemePreview } from "./theme-preview";

const LARGE_TEXT_PREVIEW_WIDTH = 64;

interface AppearanceOptionProps {
  readonly appearance: Appearance;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** A column of preview, label and radio mark. With large text it is a full-width row. */
export function AppearanceOption({
  appearance,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={isLargeText ? { width: "100%" } : { flex: 1 }}
    >
      <Row flexDirection={isLargeText ? "row" : "column"} gap={isLargeText ? "$4" : "$2"}>
        <Column
          aria-hidden
          width={isLargeText ? LARGE_TEXT_PREVIEW_WIDTH : "100%"}
          aspectRatio={PREVIEW_ASPECT_RATIO}
          overflow="hidden"
          borderRadius="$card"
          borderWidth={2}
          borderColor={isSelected ? "$primary" : "$border"}
        >
          <ThemePreview appearance={appearance} />
        </Column>
        <Text weight={isSelected ? "semibold" : "regular"} flexGrow={1}>
          {APPEARANCES[appearance].label}
        </Text>
        <Icon
          name={isSelected ? "check-circle" : "circle-outline"}
          color={isSelected ? "primary" : "textMuted"}
          size={24}
        />
      </Row>
    </Touchable>
  );
}
