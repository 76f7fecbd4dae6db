import { useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { useStackNavigation } from "@/core/navigation/routes";
import type { Account } from "@/domain/accounts/account";
import type { Calculation } from "@/domain/accounts/calculation";
import { summarizeAccount } from "@/domain/accounts/summarize-account";
import { formatHeadline } from "@/shared/catalogue/headline";
import { Button } from "@/shared/components/button";
import { LiveFigure } from "@/shared/forms/live-figure";

import { useAccountUpdate } from "../hooks/use-account-update";
import { useRouteAccount } from "../hooks/use-route-account";

interface FormActionsProps {
  /** `null` while the form is invalid. */
  readonly calculation: Calculation | null;
}

function SaveButton({
  account,
  calculation,
}: FormActionsProps & { readonly account: Account }): ReactElement {
  const { isRunning, runAction } = useAccountUpdate(account, calculation);
  return (
    <Button
      label="Save"
      variant="secondary"
      isDisabled={!calculation}
      isBusy={isRunning}
      fillsRow
      onPress={runAction}
    />
  );
}

/** The live headline and Calculate, with Save for a saved account, for the footer of a form. */
export function FormActions({ calculation }: FormActionsProps): ReactElement {
  const navigation = useStackNavigation();
  const route = useRoute();
  const account = useRouteAccount();

  function openResult(): void {
    if (calculation) {
      Keyboard.dismiss();
      navigation.navigate("CalculatorResult", {
        calculation,
        accountId: account?.id,
        formRouteKey: route.key,
      });
    }
  }

  return (
    <>
      <LiveFigure figure={calculation && formatHeadline(summarizeAccount(calculation))} />
      {account && <SaveButton account={account} calculation={calculation} />}
      <Button label="Calculate" isDisabled={!calculation} fillsRow onPress={openResult} />
    </>
  );
}
