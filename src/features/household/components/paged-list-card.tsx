import type { ReactElement, ReactNode } from "react";

import { ListCard } from "@/shared/components/card";
import { LinkButton } from "@/shared/components/link-button";
import { SpreadRow } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { usePagination } from "@/shared/components/use-pagination";
import { formatDecimal } from "@/shared/format/numbers";
import { CARD_PADDING } from "@/shared/theme/metrics";

const PAGE_SIZES = { firstPageSize: 6, pageSize: 25 };

interface PagedListCardProps<Item> {
  readonly title: string;
  readonly trailing?: ReactNode;
  readonly items: readonly Item[];
  /** Must return an element with a `key`. */
  readonly renderRow: (item: Item, index: number) => ReactElement;
}

/** A `ListCard` that renders only its first rows, and further pages on request. */
export function PagedListCard<Item>({
  title,
  trailing,
  items,
  renderRow,
}: PagedListCardProps<Item>): ReactElement {
  const { rowLimit, nextRowLimit, showNextPage } = usePagination(PAGE_SIZES);
  // The link is as tall as a row, so it never replaces a single one.
  const rowCount = items.length > rowLimit + 1 ? rowLimit : items.length;
  const linkLabel = `Show ${Math.min(nextRowLimit, items.length) - rowCount} more`;
  return (
    <ListCard title={title} trailing={trailing}>
      {items.slice(0, rowCount).map(renderRow)}
      {rowCount < items.length && (
        <SpreadRow paddingHorizontal={CARD_PADDING} paddingVertical="$3">
          <LinkButton
            label={linkLabel}
            accessibleLabel={`${linkLabel}, ${title}`}
            trailingIcon="chevron-down"
            onPress={showNextPage}
          />
          <Text variant="caption" color="$textMuted">
            {formatDecimal(rowCount)} of {formatDecimal(items.length)}
          </Text>
        </SpreadRow>
      )}
    </ListCard>
  );
}
