import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, SPACE, TOUCH_TARGET } from "@/shared/theme/metrics";
import { useTabBarInsets } from "@/shared/theme/use-tab-bar-insets";

import { Column, SpreadRow } from "./stack";
import { Text } from "./text";

interface TabHeaderProps {
  readonly title: string;
  readonly trailing?: ReactNode;
}

/** Exported for tabs that scroll with a list of their own. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column paddingTop={insets.top + SPACE[3]} paddingBottom="$3" paddingHorizontal={GUTTER}>
      <SpreadRow minHeight={TOUCH_TARGET} alignContent="center">
        <Text variant="title" role="heading" aria-level={1} flexShrink={1}>
          {title}
        </Text>
        {trailing}
      </SpreadRow>
    </Column>
  );
}

/** A tab's screen: a large title, and scrolling content that clears the floating tab bar. */
export function TabScreen({
  children,
  ...headerProps
}: TabHeaderProps & { readonly children: ReactNode }): ReactElement {
  const { contentBottom } = useTabBarInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <TabHeader {...headerProps} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: SPACE[3],
          paddingHorizontal: GUTTER,
          paddingTop: SPACE[1],
          paddingBottom: contentBottom,
        }}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
