import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Icon, type IconName } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { GUTTER, TAB_BAR_HEIGHT } from "@/shared/theme/metrics";
import { useTabBarInsets } from "@/shared/theme/use-tab-bar-insets";

const TAB_ICONS: Record<string, { readonly idle: IconName; readonly selected: IconName }> = {
  Home: { idle: "home-outline", selected: "home" },
  Saved: { idle: "wallet-outline", selected: "wallet" },
  Deadlines: { idle: "calendar-clock-outline", selected: "calendar-clock" },
  Learn: { idle: "play-circle-outline", selected: "play-circle" },
  More: { idle: "dots-horizontal-circle-outline", selected: "dots-horizontal-circle" },
};

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

interface TabButtonProps {
  readonly name: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** Like the system tab bar, it keeps its size at large text and offers the large content viewer. */
function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const color = isSelected ? "primary" : "textMuted";
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={{ flexGrow: 1 }}
    >
      <Column
        height={52}
        minWidth={48}
        paddingHorizontal={6}
        alignItems="center"
        justifyContent="center"
        gap="$half"
        borderRadius="$pill"
        backgroundColor={isSelected ? "$primarySubtle" : "$surface"}
      >
        <Icon name={TAB_ICONS[name][isSelected ? "selected" : "idle"]} color={color} size={22} />
        <Text
          variant="tab"
          weight={isSelected ? "semibold" : "medium"}
          color={`$${color}`}
          allowFontScaling={false}
        >
          {name}
        </Text>
      </Column>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { barBottom } = useTabBarInsets();
  return (
    <Row
      role="tablist"
      position="absolute"
      left={GUTTER}
      right={GUTTER}
      bottom={barBottom}
      height={TAB_BAR_HEIGHT}
      paddingHorizontal={5}
      borderRadius="$pill"
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$surface"
      boxShadow="0 6px 20px $shadow"
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => {
            // useScrollToTop listens for this event.
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }}
        />
      ))}
    </Row>
  );
}
