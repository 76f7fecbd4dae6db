import { Children, type ReactElement, type ReactNode } from "react";

import { preventFigureBreaks } from "@/shared/format/line-breaks";
import { TONES, type Tone } from "@/shared/theme/tones";
import { useLayout } from "@/shared/theme/use-layout";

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
  readonly actionIcon?: IconName;
  /** Inline text; `Strong` marks its figures. */
  readonly children: ReactNode;
}

export function Notice({
  tone = "primary",
  icon = "information-outline",
  title,
  action,
  actionIcon = "chevron-right",
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const { iconScale } = useLayout();
  return (
    <Row
      alignItems="flex-start"
      gap={10}
      padding="$3"
      borderRadius="$input"
      backgroundColor={`$${background}`}
    >
      <Icon name={icon} color={foreground} size={18 * iconScale} />
      <Column flex={1} gap="$half">
        {title !== undefined && (
          <Text variant="small" weight="semibold">
            {preventFigureBreaks(title)}
          </Text>
        )}
        <Text variant="small">
          {Children.map(children, (child) =>
            typeof child === "string" ? preventFigureBreaks(child) : child,
          )}
        </Text>
        {action && (
          <Row paddingTop="$1">
            <LinkButton {...action} color={foreground} trailingIcon={actionIcon} isSmall />
          </Row>
        )}
      </Column>
    </Row>
  );
}
