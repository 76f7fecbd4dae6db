import type { ReactElement } from "react";

import type { IsoDate } from "@/domain/calendar/dates";
import { DateTile } from "@/shared/components/date-tile";
import { FittedText } from "@/shared/components/fitted-text";
import { Column, Row, SpreadRow } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { formatDate, formatDayAndMonth } from "@/shared/format/dates";
import { CARD_PADDING } from "@/shared/theme/metrics";
import type { Tone } from "@/shared/theme/tones";
import { useLayout } from "@/shared/theme/use-layout";

/** An amount that leaves the title less than this fraction of the card wraps below it. */
const MIN_TITLE_WIDTH_FRACTION = 0.43;

interface TimelineRowProps {
  readonly date: IsoDate;
  readonly tone: Tone;
  readonly title: string;
  readonly subtitle: string;
  readonly amountText?: string;
  readonly onPress: () => void;
}

export function TimelineRow({
  date,
  tone,
  title,
  subtitle,
  amountText,
  onPress,
}: TimelineRowProps): ReactElement {
  const { cardContentWidth, fontScale, isLargeText } = useLayout();
  const minTitleWidth = MIN_TITLE_WIDTH_FRACTION * cardContentWidth * fontScale;
  const labelParts = [title, subtitle, formatDate(date), amountText];
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(", ")} onPress={onPress}>
      <Row gap="$3" paddingHorizontal={CARD_PADDING} paddingVertical={10}>
        {!isLargeText && <DateTile date={date} tone={tone} />}
        <SpreadRow flex={1} justifyContent="flex-end" columnGap="$2" rowGap={0}>
          <Column flexGrow={1} flexShrink={1} width={minTitleWidth}>
            <Text weight="semibold">{title}</Text>
            <Text variant="small" color="$textMuted">
              {isLargeText ? `${formatDayAndMonth(date)} · ${subtitle}` : subtitle}
            </Text>
          </Column>
          {amountText !== undefined && (
            <FittedText
              size="body"
              weight="semibold"
              color={tone === "success" ? "success" : "text"}
              maxWidth={cardContentWidth}
            >
              {amountText}
            </FittedText>
          )}
        </SpreadRow>
      </Row>
    </Touchable>
  );
}
