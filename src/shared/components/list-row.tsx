import type { ReactElement, ReactNode } from "react";

import { CARD_PADDING } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

import { Icon } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Shown in the danger colour below the subtitle. */
  readonly error?: string;
  /** A decorative tile. It is omitted with large text, which needs the width. */
  readonly leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  readonly trailing?: ReactNode;
  readonly isExpanded?: boolean;
  readonly onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  error,
  leading,
  trailing,
  isExpanded,
  onPress,
}: ListRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const content = (
    <Row gap="$3" paddingHorizontal={CARD_PADDING} paddingVertical="$3">
      {!isLargeText && leading}
      <Column flex={1}>
        <Text weight="semibold">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" color="$textMuted">
            {subtitle}
          </Text>
        )}
        {error !== undefined && (
          <Text variant="small" color="$danger" role="alert">
            {error}
          </Text>
        )}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-right" size={22} /> : trailing}
    </Row>
  );
  return onPress ? (
    <Touchable aria-expanded={isExpanded} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
