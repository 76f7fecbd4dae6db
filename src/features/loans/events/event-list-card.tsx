import isDeepEqual from "fast-deep-equal";
import { memo, type ReactElement } from "react";
import { Keyboard } from "react-native";

import type { YearMonth } from "@/domain/calendar/dates";
import { getEmiMonth } from "@/domain/loans/loan-schedule";
import { ListCard } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { LinkButton } from "@/shared/components/link-button";
import { ListRow } from "@/shared/components/list-row";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { showErrorToast } from "@/shared/components/toast-store";
import { usePagination } from "@/shared/components/use-pagination";
import { formatMonth } from "@/shared/format/dates";
import { CARD_PADDING } from "@/shared/theme/metrics";

import type { EventDefinition, EventRow } from "./event-definition";
import { listVisibleIndexes, type EventListState } from "./visible-rows";
import { PAGE_SIZES, PaginationLinks } from "../components/pagination-links";
import { ROW_LIMIT_MESSAGE } from "../loan-form";

const LIMIT_MESSAGE = `${ROW_LIMIT_MESSAGE} Remove one to add another.`;

interface EventListCardProps<Row, Values> extends EventListState<Row> {
  readonly definition: EventDefinition<Row, Values>;
  readonly startMonth: YearMonth;
  readonly canAddRow: boolean;
  /** Receives `rows.length` for a new row. */
  readonly onOpenRow: (index: number) => void;
}

function EventList<Row extends EventRow, Values>({
  definition,
  startMonth,
  canAddRow,
  onOpenRow,
  ...listState
}: EventListCardProps<Row, Values>): ReactElement {
  const { title, rowNoun, emptyText, icon, tone, formatTitle, formatMode } = definition;
  const { rows, errors } = listState;
  const pagination = usePagination(PAGE_SIZES);
  const visibleIndexes = listVisibleIndexes(listState, pagination.rowLimit);
  const hasHiddenRows = visibleIndexes.length < rows.length;
  const canCollapse = pagination.isExpanded && rows.length > PAGE_SIZES.firstPageSize;

  function openRow(index: number): void {
    Keyboard.dismiss();
    onOpenRow(index);
  }

  function formatSubtitle(row: Row): string {
    const date = formatMonth(getEmiMonth(startMonth, row.month));
    return `Month ${row.month} · ${date} · ${formatMode(row)}`;
  }

  return (
    <ListCard
      title={title}
      trailing={
        <LinkButton
          label="Add"
          accessibleLabel={`Add ${rowNoun}`}
          icon="plus"
          onPress={() => (canAddRow ? openRow(rows.length) : showErrorToast(LIMIT_MESSAGE))}
        />
      }
    >
      {rows.length === 0 && (
        <Text
          variant="small"
          color="$textMuted"
          paddingHorizontal={CARD_PADDING}
          paddingVertical="$3"
        >
          {emptyText}
        </Text>
      )}
      {visibleIndexes.map((index) => (
        <ListRow
          key={index}
          title={formatTitle(rows[index])}
          subtitle={formatSubtitle(rows[index])}
          error={errors[index]}
          leading={<IconTile icon={icon} tone={errors[index] === undefined ? tone : "danger"} />}
          onPress={() => openRow(index)}
        />
      ))}
      {(hasHiddenRows || canCollapse) && (
        <Column paddingHorizontal={CARD_PADDING} paddingVertical="$3">
          <PaginationLinks
            rowNoun={title.toLowerCase()}
            rowCount={rows.length}
            pagination={pagination}
          />
        </Column>
      )}
    </ListCard>
  );
}

// Compared by value, because validation rebuilds `errors` on each keystroke. `memo` erases generics.
export const EventListCard = memo(EventList, isDeepEqual) as typeof EventList;
