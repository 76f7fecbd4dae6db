import type { ComponentType, ReactElement, ReactNode } from "react";
import { useFormContext, type FieldValues } from "react-hook-form";

import type { Calculation, InputByType } from "@/domain/accounts/calculation";
import type { CalculatorType } from "@/domain/calculator-type";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import type { FormSchema } from "@/shared/forms/form-schema";
import { FormScreen } from "@/shared/forms/form-screen";

import { CalculatorHeaderActions } from "../components/calculator-header-actions";
import { FormActions } from "../components/form-actions";
import { UnsavedEditsGuard } from "../components/unsaved-edits-guard";
import { useCloseOnDeletion } from "../hooks/use-close-on-deletion";
import { useDraftCalculation } from "../hooks/use-draft-calculation";
import { useRouteAccount, useRouteProfile } from "../hooks/use-route-account";

interface DraftFooterProps<Type extends CalculatorType, Values> {
  readonly type: Type;
  readonly schema: FormSchema<Values, InputByType[Type]>;
  /** Whether a calculation that was never saved holds enough typing to ask before discarding it. */
  readonly shouldGuardNewDraft?: (values: Values) => boolean;
  /** Replaces the live headline and Calculate, on a form that shows its whole result. */
  readonly Actions?: ComponentType<{ readonly calculation: Calculation | null }>;
}

/** The only part of the screen that re-renders on every keystroke. */
function DraftFooter<Type extends CalculatorType, Values extends FieldValues>({
  type,
  schema,
  shouldGuardNewDraft,
  Actions = FormActions,
}: DraftFooterProps<Type, Values>): ReactElement {
  const calculation = useDraftCalculation(type, schema);
  const { getValues } = useFormContext<Values>();
  const guardsNewDraft = shouldGuardNewDraft?.(getValues()) ?? false;
  return (
    <>
      <Actions calculation={calculation} />
      <UnsavedEditsGuard calculation={calculation} guardsNewDraft={guardsNewDraft} />
    </>
  );
}

interface CalculatorFormScreenProps<
  Type extends CalculatorType,
  Values extends FieldValues,
> extends DraftFooterProps<Type, Values> {
  readonly defaultValues: Values;
  /** Defaults to the calculator's name. A saved account's name replaces it. */
  readonly title?: string;
  readonly subtitle?: ReactNode;
  readonly children: ReactNode;
}

/** The frame of every calculator's form: help, the live footer, Save and the unsaved-edits prompt. */
export function CalculatorFormScreen<Type extends CalculatorType, Values extends FieldValues>({
  defaultValues,
  title,
  subtitle,
  children,
  ...footerProps
}: CalculatorFormScreenProps<Type, Values>): ReactElement {
  const account = useRouteAccount();
  const profile = useRouteProfile();
  useCloseOnDeletion();
  return (
    <FormScreen
      schema={footerProps.schema}
      defaultValues={defaultValues}
      title={account?.name ?? title ?? CALCULATORS[footerProps.type].name}
      subtitle={subtitle ?? (account && `${CALCULATORS[account.type].name} · ${profile.name}`)}
      actions={<CalculatorHeaderActions type={footerProps.type} />}
      footer={<DraftFooter {...footerProps} />}
    >
      {children}
    </FormScreen>
  );
}
