import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { FormProvider, useForm, type DefaultValues, type FieldValues } from "react-hook-form";

import { createResolver, type FormSchema } from "./form-schema";

export interface LiveFormProps<Values, Input> {
  readonly schema: FormSchema<Values, Input>;
  /** Read once, on mount. */
  readonly defaultValues: Values;
  readonly children: ReactNode;
}

/**
 * A form whose errors follow the whole schema from mount onwards. The library's `onChange` mode
 * refreshes only the edited field's error, which misses rules that span fields.
 */
export function LiveFormProvider<Values extends FieldValues, Input>({
  schema,
  defaultValues,
  children,
}: LiveFormProps<Values, Input>): ReactElement {
  const form = useForm<Values, unknown, Input>({
    resolver: createResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  // The mount-time copy keeps the context stable. Components read form state through `useFormState`.
  const [formMethods] = useState({ ...form });
  const { getValues, subscribe, trigger } = formMethods;

  useEffect(() => {
    let shownIssues: string | undefined;
    // `trigger` re-renders every field, so it runs only when the issues differ.
    function refreshErrors(): void {
      const issues = schema.safeParse(getValues()).error?.message;
      if (issues !== shownIssues) {
        shownIssues = issues;
        void trigger();
      }
    }
    refreshErrors();
    return subscribe({ formState: { values: true }, callback: refreshErrors });
  }, [schema, getValues, subscribe, trigger]);

  return <FormProvider {...formMethods}>{children}</FormProvider>;
}
