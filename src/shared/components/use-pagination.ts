import { useState } from "react";

interface PageSizes {
  readonly firstPageSize: number;
  readonly pageSize: number;
}

export interface Pagination {
  /** The number of rows to render. It can exceed the list's length. */
  readonly rowLimit: number;
  /** `rowLimit` after `showNextPage`. */
  readonly nextRowLimit: number;
  readonly isExpanded: boolean;
  readonly showNextPage: () => void;
  readonly showFirstPage: () => void;
}

/** Extends a long list one page at a time, since mounting hundreds of rows would block the screen. */
export function usePagination({ firstPageSize, pageSize }: PageSizes): Pagination {
  const [rowLimit, setRowLimit] = useState(firstPageSize);
  const nextRowLimit = rowLimit + pageSize;
  return {
    rowLimit,
    nextRowLimit,
    isExpanded: rowLimit > firstPageSize,
    showNextPage: () => setRowLimit(nextRowLimit),
    showFirstPage: () => setRowLimit(firstPageSize),
  };
}
