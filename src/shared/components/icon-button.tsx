import type { ReactElement } from "react";

import type { ColorName } from "@/shared/theme/colors";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{ alignItems: "center" }}
    >
      <Icon name={icon} color={isDisabled ? "border" : color} size={24} />
    </Touchable>
  );
}
