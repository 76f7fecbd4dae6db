import type { ComponentType, ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import type { Calculation, InputByType } from "@/domain/accounts/calculation";
import type { CalculatorType } from "@/domain/calculator-type";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { FormScreen } from "@/shared/forms/form-screen";
import type { FormSchema, LiveForm } from "@/shared/forms/use-live-form";

import { CalculatorHeaderActions } from "../components/calculator-header-actions";
import { FormActions } from "../components/form-actions";
import { UnsavedEditsGuard } from "../components/unsaved-edits-guard";
import { useCloseOnDeletion } from "../hooks/use-close-on-deletion";
import { useDraftCalculation } from "../hooks/use-draft-calculation";
import { useRouteAccount, useRouteProfile } from "../hooks/use-route-account";

interface DraftFooterProps<Type extends CalculatorType, Values> {
  readonly type: Type;
  readonly schema: FormSchema<Values, InputByType[Type]>;
  /** Also asks before discarding a calculation that was never saved. For forms that take long to fill. */
  readonly guardsNewDraft?: boolean;
  /** Replaces the live headline and Calculate, on a form that shows its whole result. */
  readonly Actions?: ComponentType<{ readonly calculation: Calculation | null }>;
}

/** The only part of the screen that re-renders on every keystroke. */
function DraftFooter<Type extends CalculatorType, Values>({
  type,
  schema,
  guardsNewDraft = false,
  Actions = FormActions,
}: DraftFooterProps<Type, Values>): ReactElement {
  const calculation = useDraftCalculation(type, schema);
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
  readonly form: LiveForm<Values, InputByType[Type]>;
  /** Defaults to the calculator's name. A saved account's name replaces it. */
  readonly title?: string;
  readonly subtitle?: string;
  readonly children: ReactNode;
}

/** The frame of every calculator's form: help, the live footer, Save and the unsaved-edits prompt. */
export function CalculatorFormScreen<Type extends CalculatorType, Values extends FieldValues>({
  form,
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
      form={form}
      title={account?.name ?? title ?? CALCULATORS[footerProps.type].name}
      subtitle={subtitle ?? (account && `${CALCULATORS[account.type].name} · ${profile.name}`)}
      actions={<CalculatorHeaderActions type={footerProps.type} />}
      footer={<DraftFooter {...footerProps} />}
    >
      {children}
    </FormScreen>
  );
}
