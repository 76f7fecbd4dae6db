import isDeepEqual from "fast-deep-equal";
import type { ReactElement } from "react";

import type { Account } from "@/domain/accounts/account";
import type { Calculation } from "@/domain/accounts/calculation";
import { Button } from "@/shared/components/button";
import { useLayout } from "@/shared/theme/use-layout";

import type { CalculationDescription } from "../calculation-description";
import { CreateAccountButton } from "./create-account-button";
import { SHARE_BUTTON_PROPS, ShareButton } from "./share-button";
import { useAccountUpdate } from "../hooks/use-account-update";
import { useRouteAccount } from "../hooks/use-route-account";

interface UpdateAccountButtonProps {
  readonly account: Account;
  readonly calculation: Calculation;
}

function UpdateAccountButton({ account, calculation }: UpdateAccountButtonProps): ReactElement {
  const { isRunning, runAction } = useAccountUpdate(account, calculation);
  const isSaved = isDeepEqual(calculation.input, account.input);
  return (
    <Button
      label={isSaved ? "Saved" : "Save changes"}
      icon={isSaved ? "check" : undefined}
      isDisabled={isSaved}
      isBusy={isRunning}
      fillsRow
      onPress={runAction}
    />
  );
}

function ignorePress(): void {}

interface ResultActionsProps {
  /** Both are `null` while a form that shows its own result is invalid. */
  readonly calculation: Calculation | null;
  readonly description: CalculationDescription | null;
}

/** Share and Save, for the footer of a result. */
export function ResultActions({ calculation, description }: ResultActionsProps): ReactElement {
  const account = useRouteAccount();
  const { isLargeText } = useLayout();
  if (!calculation || !description) {
    return (
      <>
        <Button {...SHARE_BUTTON_PROPS} isDisabled fillsRow={isLargeText} onPress={ignorePress} />
        <Button
          label={account ? "Save changes" : "Save as account"}
          isDisabled
          fillsRow
          onPress={ignorePress}
        />
      </>
    );
  }
  return (
    <>
      <ShareButton
        description={{ ...description, title: account?.name ?? description.suggestedName }}
      />
      {account ? (
        <UpdateAccountButton account={account} calculation={calculation} />
      ) : (
        <CreateAccountButton calculation={calculation} suggestedName={description.suggestedName} />
      )}
    </>
  );
}
