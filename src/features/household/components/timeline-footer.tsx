import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { getTimelineLimit } from "@/domain/household/account-events";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";
import { Disclaimer } from "@/shared/components/disclaimer";
import { Notice } from "@/shared/components/notice";
import { Column } from "@/shared/components/stack";

export function TimelineFooter(): ReactElement {
  const { fy, isOutdated } = getDefaultTaxYear(getTimelineLimit(useToday()));
  return (
    <Column gap="$3">
      {isOutdated && <Notice>Tax dates for years after FY {fy} come with an app update.</Notice>}
      <Disclaimer />
    </Column>
  );
}
