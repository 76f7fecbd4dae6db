import type { ReactElement } from "react";

import { getDayOfMonth, type IsoDate } from "@/domain/calendar/dates";
import { formatShortMonthName } from "@/shared/format/dates";
import { TONES, type Tone } from "@/shared/theme/tones";
import { useLayout } from "@/shared/theme/use-layout";

import { Column } from "./stack";
import { Text } from "./text";

const TILE_SIZE = 46;

interface DateTileProps {
  readonly date: IsoDate;
  readonly tone: Tone;
}

export function DateTile({ date, tone }: DateTileProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const size = TILE_SIZE * useLayout().fontScale;
  return (
    <Column
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$card"
      backgroundColor={`$${background}`}
    >
      <Text variant="subtitle" weight="bold" lineHeight="$body" color={`$${foreground}`}>
        {getDayOfMonth(date)}
      </Text>
      <Text variant="tab" weight="semibold" textTransform="uppercase" color={`$${foreground}`}>
        {formatShortMonthName(date)}
      </Text>
    </Column>
  );
}
