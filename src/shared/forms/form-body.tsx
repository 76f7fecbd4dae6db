import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "@/shared/components/stack";
import { GUTTER, SPACE } from "@/shared/theme/metrics";

import { FieldRegistryContext } from "./field-registry";
import { KeyboardToolbar } from "./keyboard-toolbar";
import { useFormScrolling } from "./use-form-scrolling";
import { useKeyboardVisibility } from "./use-keyboard-visibility";

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE[3], paddingHorizontal: GUTTER, paddingTop: SPACE[1] },
});

interface FormBodyProps {
  readonly footer?: ReactNode;
  /** Takes the height of the content, and not all the free height. */
  readonly isContentSized?: boolean;
  readonly onFooterLayout?: (event: LayoutChangeEvent) => void;
  readonly children: ReactNode;
}

/** The scrolling content and footer of a screen or sheet. Its parent avoids the keyboard. */
export function FormBody({
  footer,
  isContentSized,
  onFooterLayout,
  children,
}: FormBodyProps): ReactElement {
  const { registry, scrollRef, contentRef, scrollHandlers } = useFormScrolling();
  const isKeyboardVisible = useKeyboardVisibility();
  const insets = useSafeAreaInsets();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;

  return (
    <FieldRegistryContext value={registry}>
      <ScrollView
        ref={scrollRef}
        style={{ flexGrow: isContentSized ? 0 : 1 }}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        contentContainerStyle={styles.container}
        {...scrollHandlers}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: GUTTER + (footer ? 0 : bottomInset) }]}
        >
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View onLayout={onFooterLayout}>
          <Row
            flexWrap="wrap"
            columnGap="$3"
            rowGap="$2"
            paddingHorizontal={GUTTER}
            paddingTop="$3"
            paddingBottom={SPACE[3] + bottomInset}
            borderTopWidth={1}
            borderColor="$border"
            backgroundColor="$surface"
          >
            {footer}
          </Row>
        </View>
      )}
      {isKeyboardVisible && <KeyboardToolbar />}
    </FieldRegistryContext>
  );
}
