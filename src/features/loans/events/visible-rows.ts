import type { EventRow } from "./event-definition";

/** One edit can make hundreds of rows impossible; the next ones appear as these are fixed. */
const MAX_EXTRA_ERROR_COUNT = 3;

export interface EventListState<Row> {
  /** In the order of entry. */
  readonly rows: readonly Row[];
  /** The error message of each row. */
  readonly errors: readonly (string | undefined)[];
  /** The index of the row that was last added or updated. */
  readonly recentIndex: number | null;
}

/** Indexes in month order: the first `rowLimit` rows, plus the recent row and the first errors. */
export function listVisibleIndexes(
  { rows, errors, recentIndex }: EventListState<EventRow>,
  rowLimit: number,
): number[] {
  const sortedIndexes = [...rows.keys()].sort(
    (first, second) => rows[first].month - rows[second].month,
  );
  const extraErrorIndexes = sortedIndexes
    .slice(rowLimit)
    .filter((index) => errors[index] !== undefined)
    .slice(0, MAX_EXTRA_ERROR_COUNT);
  return sortedIndexes.filter(
    (index, rank) => rank < rowLimit || index === recentIndex || extraErrorIndexes.includes(index),
  );
}
