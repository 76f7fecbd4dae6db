import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import type { InputByType } from "@/domain/accounts/calculation";
import type { SchemeType } from "@/domain/calculator-type";

import type { SchemeDefinition } from "./scheme-definition";
import { SchemeFormScreen } from "./screens/scheme-form-screen";
import { SchemeResultScreen } from "./screens/scheme-result-screen";

export interface SchemeScreens<Type extends SchemeType> {
  readonly renderForm: (yearlyAmount?: number) => ReactElement;
  readonly renderResult: (input: InputByType[Type]) => ReactElement;
}

/** Hides a definition's `Values` and `Result` types, so that all schemes fit in one typed record. */
export function createSchemeScreens<Type extends SchemeType, Values extends FieldValues, Result>(
  definition: SchemeDefinition<Type, Values, Result>,
): SchemeScreens<Type> {
  return {
    renderForm: (yearlyAmount) => (
      <SchemeFormScreen definition={definition} yearlyAmount={yearlyAmount} />
    ),
    renderResult: (input) => <SchemeResultScreen definition={definition} input={input} />,
  };
}
