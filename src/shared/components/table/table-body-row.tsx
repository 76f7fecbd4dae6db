import { useState, type ReactElement } from "react";

import { RADIUS, TOUCH_TARGET } from "@/shared/theme/metrics";

import { Icon } from "../icon";
import { Column, Row, SpreadRow } from "../stack";
import { TABULAR_FIGURES, Text } from "../text";
import { Touchable } from "../touchable";
import { TableCell } from "./table-cell";
import { CHEVRON_SIZE, type TableLayout, type TableRow } from "./table-layout";

const ROW_HEIGHT = 38;
const LAST_CELL_STYLE = {
  borderBottomLeftRadius: RADIUS.input,
  borderBottomRightRadius: RADIUS.input,
};

interface TableBodyRowProps {
  readonly row: TableRow;
  readonly layout: TableLayout;
  readonly isLast?: boolean;
}

interface RowContentProps extends TableBodyRowProps {
  readonly chevron?: ReactElement;
}

function CellValue({
  row,
  columnIndex,
}: {
  readonly row: TableRow;
  readonly columnIndex: number;
}): ReactElement {
  const isTotal = row.emphasis === "total";
  const isRowName = columnIndex === 0;
  const isMuted = row.emphasis === "muted" || (isRowName && !isTotal);
  return (
    <Text
      variant="small"
      weight={isTotal ? "semibold" : "regular"}
      color={isMuted ? "$textMuted" : "$text"}
      flexShrink={isRowName ? 1 : 0}
      style={isRowName ? undefined : TABULAR_FIGURES}
    >
      {row.cells[columnIndex]}
    </Text>
  );
}

/** What a screen reader says for a row, with each value after its column title. */
function describeRow({ cells }: TableRow, { columns }: TableLayout): string {
  return cells.map((cell, index) => (index === 0 ? cell : `${columns[index]} ${cell}`)).join(", ");
}

function GridRow({ row, layout, isLast, chevron }: RowContentProps): ReactElement {
  return (
    <Row
      accessible
      role="group"
      aria-label={describeRow(row, layout)}
      alignItems="stretch"
      minHeight={chevron ? TOUCH_TARGET : ROW_HEIGHT}
      borderTopWidth={1}
      borderColor="$border"
    >
      {layout.columns.map((title, columnIndex) => (
        <TableCell
          key={title}
          layout={layout}
          columnIndex={columnIndex}
          style={isLast ? LAST_CELL_STYLE : undefined}
        >
          <CellValue row={row} columnIndex={columnIndex} />
          {columnIndex === 0 && chevron}
        </TableCell>
      ))}
    </Row>
  );
}

function TitledValue({
  row,
  layout,
  columnIndex,
}: TableBodyRowProps & { readonly columnIndex: number }): ReactElement {
  const title = layout.columns[columnIndex];
  const titleColor = columnIndex === layout.highlightedColumnIndex ? "$success" : "$textMuted";
  return layout.mode === "list" ? (
    <SpreadRow justifyContent="flex-end" rowGap={0}>
      <Text variant="caption" color={titleColor} flexGrow={1} flexShrink={1}>
        {title}
      </Text>
      <CellValue row={row} columnIndex={columnIndex} />
    </SpreadRow>
  ) : (
    <Column flex={1} flexBasis={0}>
      <Text variant="caption" color={titleColor}>
        {title}
      </Text>
      <CellValue row={row} columnIndex={columnIndex} />
    </Column>
  );
}

function StackedRow({ row, layout, chevron }: RowContentProps): ReactElement {
  const [nameTitle, ...valueTitles] = layout.columns;
  const [name] = row.cells;
  // Without a header row, a bare "3" or "2026-27" needs its column title.
  const title = /^[\d-]+$/.test(name) ? `${nameTitle} ${name}` : name;
  const values = valueTitles.map((valueTitle, valueIndex) => (
    <TitledValue key={valueTitle} row={row} layout={layout} columnIndex={valueIndex + 1} />
  ));
  return (
    <Column gap="$1" paddingVertical={10} borderTopWidth={1} borderColor="$border">
      <SpreadRow>
        <Text variant="small" weight="semibold" flexShrink={1}>
          {title}
        </Text>
        {chevron}
      </SpreadRow>
      {layout.mode === "list" ? values : <Row alignItems="flex-end">{values}</Row>}
    </Column>
  );
}

export function TableBodyRow(props: TableBodyRowProps): ReactElement {
  const { row, layout } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const RowContent = layout.mode === "grid" ? GridRow : StackedRow;

  if (!row.getDetailRows) {
    return <RowContent {...props} />;
  }
  const chevron = (
    <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="primary" size={CHEVRON_SIZE} />
  );
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <RowContent {...props} chevron={chevron} />
      </Touchable>
      {isExpanded && (
        <Column backgroundColor="$field" marginHorizontal={-8} paddingHorizontal="$2">
          {row.getDetailRows().map((detailRow) => (
            <RowContent key={detailRow.cells[0]} row={detailRow} layout={layout} />
          ))}
        </Column>
      )}
    </>
  );
}
