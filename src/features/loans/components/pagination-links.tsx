import type { ReactElement } from "react";

import { LinkButton } from "@/shared/components/link-button";
import { SpreadRow } from "@/shared/components/stack";
import type { Pagination } from "@/shared/components/use-pagination";

export const PAGE_SIZES = { firstPageSize: 5, pageSize: 40 };

interface PaginationLinksProps {
  /** Plural: "prepayments". */
  readonly rowNoun: string;
  readonly rowCount: number;
  readonly pagination: Pagination;
}

/** Expands a long list by one page, or collapses it to the first. */
export function PaginationLinks({
  rowNoun,
  rowCount,
  pagination: { rowLimit, nextRowLimit, isExpanded, showNextPage, showFirstPage },
}: PaginationLinksProps): ReactElement {
  const expandLabel =
    nextRowLimit >= rowCount
      ? `Show all ${rowCount}`
      : `Show ${nextRowLimit - rowLimit} more of ${rowCount}`;
  return (
    <SpreadRow rowGap="$6">
      {rowLimit < rowCount && (
        <LinkButton
          label={expandLabel}
          accessibleLabel={`${expandLabel} ${rowNoun}`}
          trailingIcon="chevron-down"
          onPress={showNextPage}
        />
      )}
      {isExpanded && (
        <LinkButton
          label="Show fewer"
          accessibleLabel={`Show fewer ${rowNoun}`}
          trailingIcon="chevron-up"
          onPress={showFirstPage}
        />
      )}
    </SpreadRow>
  );
}
