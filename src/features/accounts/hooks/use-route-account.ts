import { CommonActions, useNavigation, useRoute, type RouteProp } from "@react-navigation/native";

import type { StackRoutes } from "@/core/navigation/routes";
import { useAccount } from "@/core/stores/account-store";
import { useActiveProfile, useProfile } from "@/core/stores/profile-store";
import type { Account } from "@/domain/accounts/account";
import { isCalculationOf, type InputByType } from "@/domain/accounts/calculation";
import type { Profile } from "@/domain/accounts/profile";
import type { CalculatorType } from "@/domain/calculator-type";

type CalculatorRoute = RouteProp<StackRoutes, "CalculatorForm" | "CalculatorResult">;

/** The saved account that the current form or result belongs to. */
export function useRouteAccount(): Account | undefined {
  return useAccount(useRoute<CalculatorRoute>().params.accountId);
}

export function useIsRouteAccountDeleted(): boolean {
  const { accountId } = useRoute<CalculatorRoute>().params;
  return useAccount(accountId) === undefined && accountId !== undefined;
}

/** The profile of the route's account, or the active profile for a new calculation. */
export function useRouteProfile(): Profile {
  const activeProfile = useActiveProfile();
  return useProfile(useRouteAccount()?.profileId ?? activeProfile.id);
}

export function useSavedInput<Type extends CalculatorType>(
  type: Type,
): InputByType[Type] | undefined {
  const account: { readonly type: CalculatorType } | undefined = useRouteAccount();
  return account && isCalculationOf(type, account) ? account.input : undefined;
}

/** Returns a function that makes the current result, and the form below it, edit an account. */
export function useRouteAccountSetter(): (accountId: string) => void {
  const navigation = useNavigation();
  const { key, params } = useRoute<CalculatorRoute>();
  const routeKeys = "formRouteKey" in params ? [key, params.formRouteKey] : [key];
  return (accountId) => {
    for (const source of routeKeys) {
      navigation.dispatch({ ...CommonActions.setParams({ accountId }), source });
    }
  };
}
