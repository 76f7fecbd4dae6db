import { useMemo } from "react";
import { useWatch, type FieldPath, type FieldPathValue } from "react-hook-form";

import { useToday } from "@/core/services/use-today";
import { createEmptyTaxInput, type TaxInput } from "@/domain/income-tax/tax-input";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";
import { useRouteProfile, useSavedInput } from "@/features/accounts";
import type { FormSchema } from "@/shared/forms/form-schema";

import { createTaxFormSchema, type TaxFormValues } from "../form/tax-form-schema";
import { formatTaxValues } from "../form/tax-form-values";

export function useTaxFormSchema(): FormSchema<TaxFormValues, TaxInput> {
  const today = useToday();
  return useMemo(() => createTaxFormSchema(today), [today]);
}

/** The route's saved input, or an empty one for the running year and the profile's age. */
export function useTaxDefaults(): TaxFormValues {
  const today = useToday();
  const { ageBand } = useRouteProfile();
  const savedInput = useSavedInput("INCOME_TAX");
  return formatTaxValues(savedInput ?? createEmptyTaxInput(getDefaultTaxYear(today).fy, ageBand));
}

/** The value at `name` in the enclosing tax form. Re-renders only when that value changes. */
export function useTaxValue<Name extends FieldPath<TaxFormValues>>(
  name: Name,
): FieldPathValue<TaxFormValues, Name> {
  return useWatch<TaxFormValues, Name>({ name });
}
