import type { ReactElement } from "react";

import type { ColorName } from "@/shared/theme/colors";

import { Column } from "./stack";

interface ProgressBarProps {
  readonly label: string;
  /** Clamped to 0..1. */
  readonly fraction: number;
  readonly color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = "primary",
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={6}
      borderRadius="$pill"
      backgroundColor="$border"
    >
      <Column
        height="100%"
        width={`${percent}%`}
        borderRadius="$pill"
        backgroundColor={`$${color}`}
      />
    </Column>
  );
}
