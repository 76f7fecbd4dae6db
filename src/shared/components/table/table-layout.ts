import { FONT_SIZE, SPACE } from "@/shared/theme/metrics";
import { estimateLongestWordWidth, estimateTextWidth } from "@/shared/theme/text-width";

export interface TableRow {
  /** The first cell names the row and is unique in its table. */
  readonly cells: readonly string[];
  /** `total` is bold; `muted` marks a projected row. */
  readonly emphasis?: "total" | "muted";
  /** Makes the row expandable. Called only while it is expanded. */
  readonly getDetailRows?: () => readonly TableRow[];
}

export interface TableLayout {
  readonly columns: readonly string[];
  readonly minColumnWidths: readonly number[];
  /**
   * `grid` has one line per row. When that is too wide, `stacked` puts the values on one line below
   * the row name. When that is too wide as well, `list` gives each value a line.
   */
  readonly mode: "grid" | "stacked" | "list";
  readonly highlightedColumnIndex?: number;
}

export const CHEVRON_SIZE = 14;
const CELL_GAP = SPACE[1];
/** A longer row name wraps. */
const MAX_ROW_NAME_WIDTH_EM = 5.5;

function measureColumns(
  columns: readonly string[],
  rows: readonly TableRow[],
  fontScale: number,
): number[] {
  const fontSize = FONT_SIZE.small * fontScale;
  return columns.map((title, columnIndex) => {
    const cellWidths = rows.map(({ cells, getDetailRows }) => {
      const width = estimateTextWidth(cells[columnIndex], fontSize);
      return columnIndex > 0
        ? width + CELL_GAP
        : Math.min(width, MAX_ROW_NAME_WIDTH_EM * fontSize) + (getDetailRows ? CHEVRON_SIZE : 0);
    });
    return Math.max(
      estimateLongestWordWidth(title, FONT_SIZE.caption * fontScale) + CELL_GAP,
      ...cellWidths,
    );
  });
}

interface TableContent extends Pick<TableLayout, "columns" | "highlightedColumnIndex"> {
  readonly rows: readonly TableRow[];
}

export function calculateTableLayout(
  { columns, rows, highlightedColumnIndex }: TableContent,
  availableWidth: number,
  fontScale: number,
): TableLayout {
  const cellPadding = highlightedColumnIndex === undefined ? SPACE[1] : SPACE[2];
  const minColumnWidths = measureColumns(columns, rows, fontScale).map(
    (width) => width + cellPadding,
  );
  const totalWidth = minColumnWidths.reduce((total, width) => total + width, 0);
  const valueWidths = minColumnWidths.slice(1);
  const titleWidths = columns
    .slice(1)
    .map(
      (title) => estimateTextWidth(title, FONT_SIZE.caption * fontScale) + CELL_GAP + cellPadding,
    );
  const stackedWidth = valueWidths.length * Math.max(...valueWidths, ...titleWidths);
  const overflowMode = stackedWidth > availableWidth ? "list" : "stacked";
  const mode = totalWidth > availableWidth ? overflowMode : "grid";
  return { columns, minColumnWidths, mode, highlightedColumnIndex };
}
