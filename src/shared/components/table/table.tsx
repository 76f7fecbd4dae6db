import { useState, type ReactElement } from "react";

import { useLayout } from "@/shared/theme/use-layout";

import { LinkButton } from "../link-button";
import { Column, Row } from "../stack";
import { TableBodyRow } from "./table-body-row";
import { TableHeader } from "./table-header";
import { calculateTableLayout, type TableRow } from "./table-layout";

const PREVIEW_ROW_COUNT = 3;
/** A table of up to this many rows is never collapsed. */
const MAX_UNCOLLAPSED_ROW_COUNT = 6;

interface TableProps {
  /** Unique titles. The first column names the rows; the others are right-aligned values. */
  readonly columns: readonly string[];
  readonly rows: readonly TableRow[];
  readonly highlightedColumnIndex?: number;
  /** Collapses a long table to three rows from `startIndex`, behind "Show all 17 `rowNoun`". */
  readonly preview?: { readonly rowNoun: string; readonly startIndex?: number };
}

/** Fills a `Card`. Where the columns do not fit side by side, each row stacks its values. */
export function Table({
  columns,
  rows,
  highlightedColumnIndex,
  preview,
}: TableProps): ReactElement {
  const { cardContentWidth, fontScale } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);

  const canCollapse = preview !== undefined && rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const startIndex = preview?.startIndex ?? 0;
  const visibleRows =
    canCollapse && !isExpanded ? rows.slice(startIndex, startIndex + PREVIEW_ROW_COUNT) : rows;

  const layout = calculateTableLayout(
    { columns, rows: visibleRows, highlightedColumnIndex },
    cardContentWidth,
    fontScale,
  );

  return (
    <Column>
      {layout.mode === "grid" && <TableHeader layout={layout} />}
      {visibleRows.map((row, index) => (
        <TableBodyRow
          key={row.cells[0]}
          row={row}
          layout={layout}
          isLast={index === visibleRows.length - 1}
        />
      ))}
      {canCollapse && (
        <Row paddingTop={10}>
          <LinkButton
            label={isExpanded ? "Show fewer" : `Show all ${rows.length} ${preview.rowNoun}`}
            trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </Column>
  );
}
