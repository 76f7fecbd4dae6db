import { toNestErrors } from "@hookform/resolvers";
import type { FieldError, FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod";

/** Parses a form's typed `Values` into a domain `Input`. */
export type FormSchema<Values, Input> = z.ZodType<Input, Values>;

/**
 * Reports the first issue of each field. `zodResolver` does the same, but Metro resolves its entry
 * to CommonJS, which bundles a second 140 KB copy of react-hook-form.
 */
export function createResolver<Values extends FieldValues, Input>(
  schema: FormSchema<Values, Input>,
): Resolver<Values, unknown, Input> {
  return (values, _context, options) => {
    const parsed = schema.safeParse(values);
    if (parsed.success) {
      return { values: parsed.data, errors: {} };
    }
    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of parsed.error.issues) {
      errors[path.join(".")] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
