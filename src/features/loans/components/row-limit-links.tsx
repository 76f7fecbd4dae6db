import type { ReactElement } from "react";

import { LinkButton } from "@/shared/components/link-button";
import { SpreadRow } from "@/shared/components/stack";

export const INITIAL_ROW_LIMIT = 5;
/** Mounting hundreds of rows in one press would block the screen. */
const ROW_LIMIT_STEP = 40;

interface RowLimitLinksProps {
  /** Plural: "prepayments". */
  readonly rowNoun: string;
  readonly rowCount: number;
  readonly rowLimit: number;
  readonly onChange: (rowLimit: number) => void;
}

/** Unfolds a long list in steps, and folds it again. */
export function RowLimitLinks({
  rowNoun,
  rowCount,
  rowLimit,
  onChange,
}: RowLimitLinksProps): ReactElement {
  const nextLimit = rowLimit + ROW_LIMIT_STEP;
  const unfoldLabel = nextLimit >= rowCount ? `Show all ${rowCount}` : `Show more of ${rowCount}`;
  return (
    <SpreadRow rowGap="$6">
      {rowLimit < rowCount && (
        <LinkButton
          label={unfoldLabel}
          accessibleLabel={`${unfoldLabel} ${rowNoun}`}
          trailingIcon="chevron-down"
          onPress={() => onChange(nextLimit)}
        />
      )}
      {rowLimit > INITIAL_ROW_LIMIT && (
        <LinkButton
          label="Show fewer"
          accessibleLabel={`Show fewer ${rowNoun}`}
          trailingIcon="chevron-up"
          onPress={() => onChange(INITIAL_ROW_LIMIT)}
        />
      )}
    </SpreadRow>
  );
}
