import { useMemo, type ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useToday } from "@/core/services/use-today";
import type { Account } from "@/domain/accounts/account";
import { CalculatorTile } from "@/shared/catalogue/calculator-tile";
import { Badge } from "@/shared/components/badge";
import { FittedText } from "@/shared/components/fitted-text";
import { IconButton } from "@/shared/components/icon-button";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import type { Figure } from "@/shared/format/figure";
import { CARD_PADDING, TOUCH_TARGET } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

import { formatKeyFigure, formatLastUpdate } from "../saved-list";

/** A narrower row omits the tile, which only repeats the group's header. */
const MIN_WIDTH_WITH_TILE = 340;
/** "₹9,99,99,999". A longer amount moves below the name. */
const MAX_INLINE_AMOUNT_LENGTH = 12;

const ONE_LINE_LAYOUT = {
  flexDirection: "row",
  flexWrap: "wrap",
  alignItems: "baseline",
  columnGap: "$2",
} as const;
const RIGHT_ALIGNED_LAYOUT = { alignItems: "flex-end", gap: "$half" } as const;

const DELETE_ACTION = { name: "delete", label: "Delete" };

function KeyFigure({
  figure,
  isStacked,
}: {
  readonly figure: Figure;
  readonly isStacked: boolean;
}): ReactElement {
  const { cardContentWidth } = useLayout();
  return (
    <Column {...(isStacked ? ONE_LINE_LAYOUT : RIGHT_ALIGNED_LAYOUT)}>
      <FittedText size="body" weight="semibold" maxWidth={cardContentWidth - TOUCH_TARGET}>
        {figure.value}
      </FittedText>
      <Text variant="caption" color="$textMuted">
        {figure.label}
      </Text>
    </Column>
  );
}

interface AccountRowProps {
  readonly account: Account;
  readonly isDisabled: boolean;
  readonly onOpenMenu: () => void;
  readonly onDelete: () => void;
}

export function AccountRow({
  account,
  isDisabled,
  onOpenMenu,
  onDelete,
}: AccountRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { contentWidth, fontScale, isLargeText } = useLayout();
  const { id, type, name, isPlan } = account;
  const today = useToday();
  const figure = useMemo(() => formatKeyFigure(account, today), [account, today]);
  const lastUpdate = formatLastUpdate(account.updatedAt, today);
  const isStacked = isLargeText || figure.value.length > MAX_INLINE_AMOUNT_LENGTH;
  const Details = isStacked ? Column : Row;

  return (
    <Row backgroundColor="$surface">
      <Touchable
        aria-label={`${name}${isPlan ? ", plan" : ""}, ${figure.label} ${figure.value}, ${lastUpdate}`}
        disabled={isDisabled}
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === DELETE_ACTION.name) {
            onDelete();
          }
        }}
        onPress={() => navigation.navigate("CalculatorForm", { type, accountId: id })}
        onLongPress={onOpenMenu}
        style={{ flex: 1 }}
      >
        <Row gap="$3" paddingLeft={CARD_PADDING} paddingVertical="$3">
          {contentWidth >= MIN_WIDTH_WITH_TILE * fontScale && <CalculatorTile type={type} />}
          <Details flex={1} gap="$2">
            <Column flexGrow={1} flexShrink={1} gap="$half">
              <Row flexWrap="wrap" columnGap="$2">
                <Text weight="semibold" flexShrink={1}>
                  {name}
                </Text>
                {isPlan && <Badge label="Plan" tone="accent" />}
              </Row>
              <Text variant="caption" color="$textMuted">
                {lastUpdate}
              </Text>
            </Column>
            <KeyFigure figure={figure} isStacked={isStacked} />
          </Details>
        </Row>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${name}`}
        isDisabled={isDisabled}
        onPress={onOpenMenu}
      />
    </Row>
  );
}
