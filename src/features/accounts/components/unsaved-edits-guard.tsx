import { usePreventRemove, useRoute, type NavigationAction } from "@react-navigation/native";
import isDeepEqual from "fast-deep-equal";
import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { Keyboard } from "react-native";

import { useStackNavigation } from "@/core/navigation/routes";
import type { Calculation } from "@/domain/accounts/calculation";
import { DiscardSheet } from "@/shared/forms/discard-sheet";

import { countRoutesAbove } from "../count-routes-above";
import { useIsRouteAccountDeleted, useRouteAccount } from "../hooks/use-route-account";

interface UnsavedEditsGuardProps {
  readonly calculation: Calculation | null;
  readonly guardsNewDraft: boolean;
}

function useHasUnsavedEdits({ calculation, guardsNewDraft }: UnsavedEditsGuardProps): boolean {
  const isDeleted = useIsRouteAccountDeleted();
  const account = useRouteAccount();
  const [openedInput] = useState(account?.input);
  const { isDirty } = useFormState();

  if (!account) {
    return guardsNewDraft && isDirty && !isDeleted;
  }
  const isUntouched = !isDirty && account.input === openedInput;
  return !isUntouched && !isDeepEqual(calculation?.input, account.input);
}

/** Asks before Back, Android back or the iOS swipe discards the form's edits. */
export function UnsavedEditsGuard(props: UnsavedEditsGuardProps): ReactElement | null {
  const navigation = useStackNavigation();
  const { key } = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(useHasUnsavedEdits(props), ({ data }) => {
    Keyboard.dismiss();
    // A covered screen is outside the iOS window and cannot present a sheet, so uncover the form.
    if (!navigation.isFocused()) {
      navigation.pop(countRoutesAbove(navigation.getState(), key));
    }
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <DiscardSheet
        onKeep={() => setBlockedAction(null)}
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
