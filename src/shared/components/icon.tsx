import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { ColorName } from "@/shared/theme/colors";
import { useColors } from "@/shared/theme/use-colors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorName;
  readonly size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = "textMuted", size = 20 }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
