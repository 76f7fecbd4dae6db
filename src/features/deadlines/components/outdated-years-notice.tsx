import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { getFinancialYear } from "@/domain/calendar/financial-year";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";
import { Notice } from "@/shared/components/notice";

export function OutdatedYearsNotice(): ReactElement | null {
  const today = useToday();
  const { fy, isOutdated } = getDefaultTaxYear(today);
  if (!isOutdated) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="update"
      title={`Update Lakhwise for FY ${getFinancialYear(today)}`}
    >
      This version has dates up to FY {fy}, so it can’t remind you of later years’ deadlines.
    </Notice>
  );
}
