import { useMemo } from "react";

import {
  calculationSchema,
  type Calculation,
  type InputByType,
} from "@/domain/accounts/calculation";
import type { CalculatorType } from "@/domain/calculator-type";
import type { FormSchema } from "@/shared/forms/form-schema";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

/** The enclosing form's calculation in its stored shape, or `null` while the form is invalid. */
export function useDraftCalculation<Type extends CalculatorType, Values>(
  type: Type,
  schema: FormSchema<Values, InputByType[Type]>,
): Calculation | null {
  const input = useParsedInput(schema);
  return useMemo(() => input && calculationSchema.parse({ type, input }), [type, input]);
}
