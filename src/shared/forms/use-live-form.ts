import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

/** Parses a form's typed `Values` into a domain `Input`. */
export type FormSchema<Values, Input> = z.ZodType<Input, Values>;

export type LiveForm<Values extends FieldValues, Input> = UseFormReturn<Values, unknown, Input>;

/**
 * A form that validates every field on mount and after each change. The library's `onChange` mode
 * refreshes only the edited field's error, which misses rules that span fields.
 */
export function useLiveForm<Values extends FieldValues, Input>(
  schema: FormSchema<Values, Input>,
  defaultValues: Values,
): LiveForm<Values, Input> {
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { subscribe, trigger } = form;

  useEffect(() => {
    void trigger();
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [subscribe, trigger]);

  return form;
}
