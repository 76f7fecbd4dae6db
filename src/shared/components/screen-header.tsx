import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FONT_SIZE, SPACE, TOUCH_TARGET } from "@/shared/theme/metrics";
import { estimateLongestWordWidth } from "@/shared/theme/text-width";
import { useLayout } from "@/shared/theme/use-layout";

import { IconButton } from "./icon-button";
import { Column, Row } from "./stack";
import { Text } from "./text";

/** Back and two actions. */
const MAX_BUTTONS_WIDTH = 3 * TOUCH_TARGET;

export interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: ReactNode;
  /** Icon buttons at the right. */
  readonly actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { contentWidth, fontScale, isLargeText } = useLayout();
  const longestWordWidth = estimateLongestWordWidth(title, FONT_SIZE.subtitle * fontScale);
  const canWrapTitle = isLargeText && longestWordWidth <= contentWidth - MAX_BUTTONS_WIDTH;
  return (
    <Row paddingTop={insets.top + SPACE[2]} paddingBottom="$2" paddingHorizontal={6}>
      <IconButton icon="arrow-left" label="Back" color="text" onPress={() => navigation.goBack()} />
      <Column flex={1} paddingHorizontal="$half">
        <Text variant="subtitle" role="heading" aria-level={1} numberOfLines={canWrapTitle ? 2 : 1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="$textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}
