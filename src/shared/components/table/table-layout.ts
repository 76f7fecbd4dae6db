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
  /** Minimum widths. `null` when the columns do not fit side by side, so each row stacks. */
  readonly columnWidths: readonly number[] | null;
  readonly highlightedColumnIndex?: number;
}

export const CHEVRON_SIZE = 14;
const CELL_GAP = SPACE[1];
/** A longer row name wraps. */
const MAX_ROW_NAME_WIDTH_EM = 5.5;

export function measureColumns(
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
