import type { ReactElement } from "react";

import type { ColorName } from "@/shared/theme/colors";
import { useLayout } from "@/shared/theme/use-layout";

import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface LinkButtonProps {
  readonly label: string;
  /** Replaces `label` for screen readers where `label` alone is ambiguous ("Add"). */
  readonly accessibleLabel?: string;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  readonly color?: ColorName;
  readonly isSmall?: boolean;
  readonly onPress: () => void;
}

const ICON_SIZE = 16;

// The touch target overlaps the neighbouring gaps, so the link occupies about the height of its text.
const TARGET_OVERLAP = { marginVertical: -10, paddingVertical: 10, maxWidth: "100%" } as const;

export function LinkButton({
  label,
  accessibleLabel = label,
  icon,
  trailingIcon,
  color = "primary",
  isSmall,
  onPress,
}: LinkButtonProps): ReactElement {
  const iconSize = ICON_SIZE * useLayout().iconScale;
  return (
    <Touchable aria-label={accessibleLabel} onPress={onPress} style={TARGET_OVERLAP}>
      <Row gap="$1">
        {icon && <Icon name={icon} color={color} size={iconSize} />}
        <Text
          variant={isSmall ? "small" : undefined}
          weight="semibold"
          color={`$${color}`}
          flexShrink={1}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={iconSize} />}
      </Row>
    </Touchable>
  );
}
