import type { ReactElement } from "react";

import type { PassbookBalance } from "@/domain/schemes/passbook-balance";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

interface OpeningBalanceNoticeProps {
  readonly balance: PassbookBalance | null;
}

/** Explains the totals of a running account. Renders nothing for a new one. */
export function OpeningBalanceNotice({ balance }: OpeningBalanceNoticeProps): ReactElement | null {
  return (
    balance && (
      <Notice icon="book-open-outline">
        These figures start from your <Strong>{formatRupees(balance.amount)}</Strong> on{" "}
        {formatDate(balance.date)}, and count it as money paid in.
      </Notice>
    )
  );
}
