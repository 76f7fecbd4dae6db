import type { FinancialYear } from "@/domain/calendar/financial-year";
import { TAX_YEARS } from "@/domain/income-tax/tax-rules";
import type { ChoiceOption } from "@/shared/components/chip-group";
import { useLayout } from "@/shared/theme/use-layout";

/** Below this `contentWidth`, three chips fit on one line only without the "FY" prefix. */
const MIN_WIDTH_FOR_PREFIX = 300;

const UNPREFIXED_OPTIONS = TAX_YEARS.map((fy) => ({ value: fy, label: fy }));
const PREFIXED_OPTIONS = TAX_YEARS.map((fy, index) => ({
  value: fy,
  label: index === 0 ? `FY ${fy}` : fy,
}));

/** One chip for each bundled year, newest first. */
export function useTaxYearOptions(): readonly ChoiceOption<FinancialYear>[] {
  return useLayout().contentWidth >= MIN_WIDTH_FOR_PREFIX ? PREFIXED_OPTIONS : UNPREFIXED_OPTIONS;
}
