import { useState, type ReactElement, type ReactNode } from "react";
import { FormProvider, useForm, type DefaultValues, type FieldValues } from "react-hook-form";

import { Button } from "@/shared/components/button";
import type { Action } from "@/shared/components/notice";
import { Sheet } from "@/shared/components/sheet";
import { SheetGroup } from "@/shared/components/sheet-group";
import { useExclusiveAction } from "@/shared/components/use-exclusive-action";

import { DiscardSheet } from "./discard-sheet";
import { createResolver, type FormSchema } from "./form-schema";

interface FormSheetProps<Values, Input> {
  readonly title: string;
  readonly schema: FormSchema<Values, Input>;
  readonly defaultValues: DefaultValues<Values>;
  readonly submitLabel: string;
  /** Does not close the sheet, so a failed save keeps what was typed. */
  readonly onSubmit: (input: Input, values: Values) => unknown;
  readonly onClose: () => void;
  /** A second button, such as Remove. */
  readonly secondaryAction?: Action;
  readonly children: ReactNode;
}

/** A sheet with a small form of its own. Closing it with edits asks first. */
export function FormSheet<Values extends FieldValues, Input>({
  title,
  schema,
  defaultValues,
  submitLabel,
  onSubmit,
  onClose,
  secondaryAction,
  children,
}: FormSheetProps<Values, Input>): ReactElement {
  const form = useForm<Values, unknown, Input>({
    resolver: createResolver(schema),
    defaultValues,
    mode: "onChange",
  });
  const { isDirty } = form.formState;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const submission = useExclusiveAction(() =>
    form.handleSubmit((input) => onSubmit(input, form.getValues()))(),
  );

  return (
    <FormProvider {...form}>
      <SheetGroup>
        <Sheet
          title={title}
          onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
          footer={
            <>
              {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
              <Button
                label={submitLabel}
                isBusy={submission.isRunning}
                fillsRow
                onPress={submission.runAction}
              />
            </>
          }
        >
          {children}
        </Sheet>
        {isConfirmingClose && (
          <DiscardSheet onDiscard={onClose} onKeep={() => setIsConfirmingClose(false)} />
        )}
      </SheetGroup>
    </FormProvider>
  );
}
