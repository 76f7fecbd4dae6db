import type { ReactElement } from "react";

import type { CalculationOf } from "@/domain/accounts/calculation";
import type { SchemeType } from "@/domain/calculator-type";

import type { SchemeScreens } from "./create-scheme-screens";
import { DEPOSIT_SCREENS } from "./deposits/deposit-screens";
import { FUND_SCREENS } from "./funds/fund-screens";
import { RETIREMENT_SCREENS } from "./retirement/retirement-screens";

const SCHEME_SCREENS: { [Type in SchemeType]: SchemeScreens<Type> } = {
  ...DEPOSIT_SCREENS,
  ...FUND_SCREENS,
  ...RETIREMENT_SCREENS,
};

export function renderSchemeForm(type: SchemeType, yearlyAmount?: number): ReactElement {
  return SCHEME_SCREENS[type].renderForm(yearlyAmount);
}

export function renderSchemeResult<Type extends SchemeType>({
  type,
  input,
}: CalculationOf<Type>): ReactElement {
  return SCHEME_SCREENS[type].renderResult(input);
}
