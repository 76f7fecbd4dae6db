import type { ReactElement } from "react";

import type { Figure } from "@/shared/format/figure";
import type { ColorName } from "@/shared/theme/colors";
import { useLayout } from "@/shared/theme/use-layout";

import { Column, SpreadRow } from "./stack";
import { TABULAR_FIGURES, Text } from "./text";

const MIN_LABEL_WIDTH = 110;

interface ValueRowProps extends Figure {
  readonly note?: string;
  readonly isTotal?: boolean;
  readonly valueColor?: ColorName;
}

export function ValueRow({
  label,
  value,
  note,
  isTotal,
  valueColor = "text",
}: ValueRowProps): ReactElement {
  const { fontScale } = useLayout();
  const variant = isTotal ? undefined : "small";
  return (
    <SpreadRow accessible justifyContent="flex-end" alignItems="flex-start" rowGap={0}>
      <Column flexGrow={1} flexShrink={1} width={MIN_LABEL_WIDTH * fontScale}>
        <Text
          variant={variant}
          weight={isTotal ? "semibold" : "regular"}
          color={isTotal ? "$text" : "$textMuted"}
        >
          {label}
        </Text>
        {note !== undefined && (
          <Text variant="caption" color="$textMuted">
            {note}
          </Text>
        )}
      </Column>
      <Text
        variant={variant}
        weight="semibold"
        color={`$${valueColor}`}
        flexShrink={1}
        style={TABULAR_FIGURES}
      >
        {value}
      </Text>
    </SpreadRow>
  );
}
