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
  /** The width of each value when the columns do not fit side by side; otherwise `null`. */
  readonly stackedCellWidth: number | null;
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
  const cellPadding = highlightedColumnIndex === undefined ? 0 : SPACE[2];
  const minColumnWidths = measureColumns(columns, rows, fontScale).map(
    (width) => width + cellPadding,
  );
  const totalWidth = minColumnWidths.reduce((total, width) => total + width, 0);
  const valueWidths = minColumnWidths.slice(1);
  const valuesPerLine = Math.min(
    valueWidths.length,
    Math.floor(availableWidth / Math.max(...valueWidths)),
  );
  const stackedCellWidth =
    totalWidth > availableWidth ? Math.floor(availableWidth / Math.max(1, valuesPerLine)) : null;
  return { columns, minColumnWidths, stackedCellWidth, highlightedColumnIndex };
}
