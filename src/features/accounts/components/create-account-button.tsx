import { useState, type ReactElement } from "react";

import { useServices } from "@/core/services/services-context";
import { useProfileAccounts } from "@/core/stores/account-store";
import { createAccount, type AccountFields } from "@/core/stores/account-writes";
import { attemptWrite } from "@/core/stores/attempt-write";
import { getProfile, useActiveProfile } from "@/core/stores/profile-store";
import type { Calculation } from "@/domain/accounts/calculation";
import { Button } from "@/shared/components/button";
import { confirmSave } from "@/shared/components/confirm-save";

import { AccountDetailsSheet } from "./account-details-sheet";
import { useRouteAccountSetter } from "../hooks/use-route-account";
import { buildUniqueName } from "../unique-name";

interface CreateAccountButtonProps {
  readonly calculation: Calculation;
  readonly suggestedName: string;
}

export function CreateAccountButton({
  calculation,
  suggestedName,
}: CreateAccountButtonProps): ReactElement {
  const { clock } = useServices();
  const activeProfile = useActiveProfile();
  const profileAccounts = useProfileAccounts(activeProfile.id);
  const setRouteAccount = useRouteAccountSetter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveAccount(fields: AccountFields): Promise<void> {
    const account = await createAccount(calculation, fields, clock.getNow());
    setIsSheetOpen(false);
    setRouteAccount(account.id);
    confirmSave(`“${account.name}” saved under ${getProfile(account.profileId).name}`);
  }

  return (
    <>
      <Button label="Save as account" fillsRow onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <AccountDetailsSheet
          title="Save as account"
          defaultFields={{
            name: buildUniqueName(suggestedName, profileAccounts),
            profileId: activeProfile.id,
            isPlan: false,
          }}
          onSubmit={(fields) => attemptWrite(saveAccount(fields))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
