import { useMemo } from "react";
import { useWatch } from "react-hook-form";

import type { FormSchema } from "./form-schema";

/** The enclosing form's input, or `null` while it is invalid. Re-renders on every keystroke. */
export function useParsedInput<Values, Input>(schema: FormSchema<Values, Input>): Input | null {
  const values = useWatch();
  return useMemo(() => schema.safeParse(values).data ?? null, [schema, values]);
}
