import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/shared/theme/metrics";

import { IconButton } from "./icon-button";
import { Column, Row } from "./stack";
import { Text } from "./text";

export interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: ReactNode;
  /** Icon buttons at the right. */
  readonly actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row paddingTop={insets.top + SPACE[2]} paddingBottom="$2" paddingHorizontal={6}>
      <IconButton icon="arrow-left" label="Back" color="text" onPress={() => navigation.goBack()} />
      <Column flex={1} paddingHorizontal="$half">
        <Text variant="subtitle" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="$textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}
