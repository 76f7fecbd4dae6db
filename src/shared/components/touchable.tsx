import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type ViewStyle } from "react-native";

import { TOUCH_TARGET } from "@/shared/theme/metrics";

interface TouchableProps extends Omit<PressableProps, "style"> {
  readonly style?: ViewStyle;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});

/** The base of every control: a role, the minimum touch target and a pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}
