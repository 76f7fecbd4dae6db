import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Animated, Easing, KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormBody } from "@/shared/forms/form-body";
import { GUTTER, MAX_APP_WIDTH, SPACE } from "@/shared/theme/metrics";
import { useColors } from "@/shared/theme/use-colors";

import { IconButton } from "./icon-button";
import { SheetGroup, SheetStackContext, useSheetStackEntry } from "./sheet-group";
import { Column, Row } from "./stack";
import { Text } from "./text";

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 220;

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, justifyContent: "flex-end" },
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

function SheetPanel({ title, onClose, footer, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCovered = useSheetStackEntry(onClose);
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
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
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
          {/* A picker opened from the content needs a modal of its own to cover this sheet. */}
          <SheetStackContext value={null}>
            <FormBody footer={footer} isContentSized>
              {children}
            </FormBody>
          </SheetStackContext>
        </Column>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Mount it only while it is open. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <SheetGroup>
      <SheetPanel {...props} />
    </SheetGroup>
  );
}
