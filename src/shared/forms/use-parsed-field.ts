import { useWatch } from "react-hook-form";
import type { z } from "zod";

/** The parsed value of the enclosing form's field `name`, or `undefined` while it is invalid. */
export function useParsedField<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
  return schema.safeParse(useWatch({ name })).data;
}
