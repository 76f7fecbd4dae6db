import type { ReactElement, ReactNode } from "react";

import { TONES, type Tone } from "@/shared/theme/tones";

import { Icon, type IconName } from "./icon";
import { LinkButton } from "./link-button";
import { Column, Row } from "./stack";
import { Text } from "./text";

export interface Action {
  readonly label: string;
  readonly accessibleLabel?: string;
  readonly onPress: () => void;
}

interface NoticeProps {
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly title?: string;
  readonly action?: Action;
  /** Inline text; `Strong` marks its figures. */
  readonly children: ReactNode;
}

export function Notice({
  tone = "primary",
  icon = "information-outline",
  title,
  action,
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <Row
      alignItems="flex-start"
      gap={10}
      padding="$3"
      borderRadius="$input"
      backgroundColor={`$${background}`}
    >
      <Icon name={icon} color={foreground} size={18} />
      <Column flex={1} gap="$half">
        {title !== undefined && (
          <Text variant="small" weight="semibold">
            {title}
          </Text>
        )}
        <Text variant="small">{children}</Text>
        {action && (
          <Row paddingTop="$1">
            <LinkButton {...action} color={foreground} trailingIcon="chevron-right" isSmall />
          </Row>
        )}
      </Column>
    </Row>
  );
}
