import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "@/shared/theme/colors";
import { useColors } from "@/shared/theme/use-colors";

import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "secondary" | "danger";

const PALETTES: Record<
  ButtonVariant | "disabled",
  Record<"fill" | "outline" | "content", ColorName>
> = {
  primary: { fill: "primary", outline: "primary", content: "onPrimary" },
  secondary: { fill: "surface", outline: "border", content: "text" },
  danger: { fill: "danger", outline: "danger", content: "onPrimary" },
  disabled: { fill: "border", outline: "border", content: "textMuted" },
};

interface ButtonProps {
  readonly label: string;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  /** Takes the free width of its row. */
  readonly fillsRow?: boolean;
  readonly onPress: () => void;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isDisabled,
  isBusy,
  fillsRow,
  onPress,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, outline, content } = PALETTES[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={{ flexGrow: fillsRow ? 1 : 0, maxWidth: "100%" }}
    >
      <Row
        minHeight={48}
        justifyContent="center"
        gap="$2"
        paddingHorizontal="$5"
        paddingVertical="$2"
        borderRadius="$pill"
        borderWidth={1}
        borderColor={`$${outline}`}
        backgroundColor={`$${fill}`}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !isBusy && <Icon name={icon} color={content} size={18} />}
        <Text weight="semibold" color={`$${content}`} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
