import { useThemeName } from "@tamagui/core";
import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILY, FONT_SIZE, TOUCH_TARGET } from "@/shared/theme/metrics";
import { useColors } from "@/shared/theme/use-colors";

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    // The touch target extends under the enclosing box's border, which also shows the focus.
    marginVertical: -2,
    outlineWidth: 0,
    outlineStyle: "solid",
    padding: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: FONT_SIZE.body,
  },
});

/** A themed `TextInput` without an outline of its own. */
export function Input({
  style,
  ...inputProps
}: TextInputProps & { readonly ref?: Ref<TextInput> }): ReactElement {
  const colors = useColors();
  const keyboardAppearance = useThemeName() === "dark" ? "dark" : "light";
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={keyboardAppearance}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}
