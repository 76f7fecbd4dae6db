import type { ReactElement } from "react";
import { FormProvider, type FieldValues } from "react-hook-form";

import { Screen, type ScreenProps } from "@/shared/components/screen";

import type { LiveForm } from "./use-live-form";

interface FormScreenProps<Values extends FieldValues, Input> extends ScreenProps {
  readonly form: LiveForm<Values, Input>;
}

/** A `Screen` whose fields and footer read `form`. */
export function FormScreen<Values extends FieldValues, Input>({
  form,
  ...screenProps
}: FormScreenProps<Values, Input>): ReactElement {
  return (
    <FormProvider {...form}>
      <Screen {...screenProps} />
    </FormProvider>
  );
}
