import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Animated, Easing, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormBody } from "@/shared/forms/form-body";
import { GUTTER, MAX_APP_WIDTH, SPACE } from "@/shared/theme/metrics";
import { useColors } from "@/shared/theme/use-colors";

import { IconButton } from "./icon-button";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { ToastHost } from "./toast-host";

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end" },
  panel: { flexShrink: 1, width: "100%", maxWidth: MAX_APP_WIDTH, alignSelf: "center" },
});

interface SheetProps {
  readonly title: string;
  /** Called for the close button, a tap on the scrim and Android back. */
  readonly onClose: () => void;
  /** Buttons, laid out in a row that stays above the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/**
 * A bottom sheet. Mount it only while it is open. The modal has no native transition, because iOS
 * refuses to present one sheet while another is still animating out.
 */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + SPACE[4] }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
          <Column
            flexShrink={1}
            backgroundColor="$surface"
            borderTopLeftRadius="$sheet"
            borderTopRightRadius="$sheet"
          >
            <Row paddingLeft={GUTTER} paddingRight="$2" paddingTop="$3" paddingBottom="$1">
              <Text variant="subtitle" role="heading" aria-level={2} numberOfLines={2} flex={1}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            <FormBody footer={footer}>{children}</FormBody>
          </Column>
        </Animated.View>
        <ToastHost top={insets.top + SPACE[2]} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
