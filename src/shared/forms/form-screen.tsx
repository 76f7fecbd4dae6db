import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { Screen, type ScreenProps } from "@/shared/components/screen";

import { LiveFormProvider, type LiveFormProps } from "./live-form-provider";

/** A `Screen` whose header, fields and footer share one form. */
export function FormScreen<Values extends FieldValues, Input>({
  schema,
  defaultValues,
  ...screenProps
}: ScreenProps & LiveFormProps<Values, Input>): ReactElement {
  return (
    <LiveFormProvider schema={schema} defaultValues={defaultValues}>
      <Screen {...screenProps} />
    </LiveFormProvider>
  );
}
