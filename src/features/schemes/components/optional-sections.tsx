import type { ReactElement, ReactNode } from "react";

import { ListCard } from "@/shared/components/card";

import { EarlyBalanceNotice, type EarlyBalanceNoticeProps } from "./early-balance-notice";
import { PassbookSection } from "./passbook-section";

/** A form's own collapsible sections, followed by its passbook balance. */
export function OptionalSections({
  needsActualStartDate,
  children,
}: EarlyBalanceNoticeProps & { readonly children: ReactNode }): ReactElement {
  return (
    <>
      <ListCard>
        {children}
        <PassbookSection />
      </ListCard>
      <EarlyBalanceNotice needsActualStartDate={needsActualStartDate} />
    </>
  );
}
