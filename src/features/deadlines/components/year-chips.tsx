import type { ReactElement } from "react";

import type { FinancialYear } from "@/domain/calendar/financial-year";
import { TAX_YEARS } from "@/domain/income-tax/tax-rules";
import { ChipGroup } from "@/shared/components/chip-group";
import { useLayout } from "@/shared/theme/use-layout";

/** Below this `contentWidth`, three chips fit on one line only without the "FY" prefix. */
const MIN_WIDTH_FOR_PREFIX = 300;

interface YearChipsProps {
  readonly selectedYear: FinancialYear;
  readonly onSelectYear: (fy: FinancialYear) => void;
}

export function YearChips({ selectedYear, onSelectYear }: YearChipsProps): ReactElement {
  const hasPrefix = useLayout().contentWidth >= MIN_WIDTH_FOR_PREFIX;
  const options = TAX_YEARS.map((fy, index) => ({
    value: fy,
    label: hasPrefix && index === 0 ? `FY ${fy}` : fy,
  }));
  return (
    <ChipGroup
      label="Financial year"
      options={options}
      value={selectedYear}
      onChange={onSelectYear}
    />
  );
}
