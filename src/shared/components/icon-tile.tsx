import type { ReactElement } from "react";

import { TONES, type Tone } from "@/shared/theme/tones";

import { Icon, type IconName } from "./icon";
import { Column } from "./stack";

interface IconTileProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

export function IconTile({ icon, tone = "primary", size = 40 }: IconTileProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <Column
      width={size}
      height={size}
      borderRadius={size * 0.3}
      backgroundColor={`$${background}`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={icon} color={foreground} size={Math.round(size * 0.54)} />
    </Column>
  );
}
