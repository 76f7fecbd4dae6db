import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useToday } from "@/core/services/use-today";
import { usePresetRates } from "@/core/stores/rate-store";
import type { SchemeType } from "@/domain/calculator-type";
import { CalculatorFormScreen, useSavedInput } from "@/features/accounts";

import type { SchemeDefinition } from "../scheme-definition";

interface SchemeFormScreenProps<Type extends SchemeType, Values, Result> {
  readonly definition: SchemeDefinition<Type, Values, Result>;
  readonly yearlyAmount?: number;
}

export function SchemeFormScreen<Type extends SchemeType, Values extends FieldValues, Result>({
  definition,
  yearlyAmount,
}: SchemeFormScreenProps<Type, Values, Result>): ReactElement {
  const { type, formSchema, getDefaults, formatValues, FormFields } = definition;
  const today = useToday();
  const getPresetRate = usePresetRates();
  const savedInput = useSavedInput(type);
  const input =
    savedInput ?? getDefaults({ today, yearlyAmount, getRate: (key) => getPresetRate(key).rate });
  const defaultValues = formatValues(input, today);

  return (
    <CalculatorFormScreen type={type} defaultValues={defaultValues} schema={formSchema}>
      <FormFields yearlyAmount={yearlyAmount} />
    </CalculatorFormScreen>
  );
}
