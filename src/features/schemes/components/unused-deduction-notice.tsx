import type { ReactElement, ReactNode } from "react";

import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatRupees } from "@/shared/format/numbers";

interface UnusedDeductionNoticeProps {
  readonly sectionName: string;
  readonly unusedAmount: number;
  /** A sentence on how this scheme uses `unusedAmount` within the financial year. */
  readonly children: ReactNode;
}

/** Heads a form that was opened from the tax result's "Invest more" card. */
export function UnusedDeductionNotice({
  sectionName,
  unusedAmount,
  children,
}: UnusedDeductionNoticeProps): ReactElement {
  return (
    <Notice tone="success" icon="scale-balance">
      You have <Strong>{formatRupees(unusedAmount)}</Strong> left under {sectionName} in the old
      regime. {children}
    </Notice>
  );
}
