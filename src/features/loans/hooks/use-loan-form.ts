import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useToday } from "@/core/services/use-today";
import { usePresetRates } from "@/core/stores/rate-store";
import type { LoanType } from "@/domain/calculator-type";
import { getYearMonth } from "@/domain/calendar/dates";
import type { LoanInput } from "@/domain/loans/loan-input";
import { useSavedInput } from "@/features/accounts";
import { useLiveForm, type LiveForm } from "@/shared/forms/use-live-form";

import { formatLoanValues, loanFormSchema, type LoanFormValues } from "../loan-form-schema";
import { LOAN_PRESETS } from "../loan-presets";

interface LoanForm {
  readonly form: LiveForm<LoanFormValues, LoanInput>;
  /** Prepayments and rate changes together. */
  readonly eventCount: number;
}

export function useLoanForm(type: LoanType): LoanForm {
  const today = useToday();
  const getPresetRate = usePresetRates();
  const savedInput = useSavedInput(type);
  const [defaultValues] = useState(() =>
    formatLoanValues(
      savedInput ?? {
        ...LOAN_PRESETS[type].defaults,
        annualRate: getPresetRate(type).rate,
        startMonth: getYearMonth(today),
        prepayments: [],
        rateChanges: [],
      },
    ),
  );
  const form = useLiveForm(loanFormSchema, defaultValues);
  const [prepayments, rateChanges] = useWatch({
    control: form.control,
    name: ["prepayments", "rateChanges"],
  });
  return { form, eventCount: prepayments.length + rateChanges.length };
}
