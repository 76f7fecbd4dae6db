import { useToday } from "@/core/services/use-today";
import { usePresetRates } from "@/core/stores/rate-store";
import type { LoanType } from "@/domain/calculator-type";
import { getYearMonth } from "@/domain/calendar/dates";
import { useSavedInput } from "@/features/accounts";

import { formatLoanValues, type LoanFormValues } from "../loan-form";
import { LOAN_PRESETS } from "../loan-presets";

/** The route's saved loan, or the preset for `type` with its first EMI this month. */
export function useLoanDefaults(type: LoanType): LoanFormValues {
  const today = useToday();
  const getPresetRate = usePresetRates();
  const savedInput = useSavedInput(type);
  return formatLoanValues(
    savedInput ?? {
      ...LOAN_PRESETS[type].defaults,
      annualRate: getPresetRate(type).rate,
      startMonth: getYearMonth(today),
      prepayments: [],
      rateChanges: [],
    },
  );
}
