import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { Calculation } from "@/domain/accounts/calculation";
import type { CalculatorType } from "@/domain/calculator-type";
import type { YearMonth } from "@/domain/calendar/dates";
import type { TaxInput } from "@/domain/income-tax/tax-input";

export type TabRoutes = {
  Home: undefined;
  Saved: undefined;
  Deadlines: undefined;
  Learn: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CalculatorForm: {
    type: CalculatorType;
    /** The saved account that the form edits. */
    accountId?: string;
    /** Prefills PPF, ELSS or NPS with the unused amount of a tax section. */
    yearlyAmount?: number;
    /** The salary month that the tax form opens at. */
    salaryMonth?: YearMonth;
  };
  CalculatorResult: {
    calculation: Calculation;
    accountId?: string;
    /** The form below, which also starts to edit the account once the result is saved. */
    formRouteKey: string;
  };
  TaxBreakdown: { input: TaxInput };
  Household: undefined;
  Guide: { type: CalculatorType };
  Profiles: undefined;
  SchemeRates: undefined;
  Appearance: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

/** From any screen, a tab opens with `popTo("Tabs", { screen })`. */
export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
