import { useServices } from "@/core/services/services-context";
import { useProfileAccounts } from "@/core/stores/account-store";
import {
  duplicateAccount,
  updateAccountFields,
  type AccountFields,
} from "@/core/stores/account-writes";
import { attemptWrite } from "@/core/stores/attempt-write";
import type { Account } from "@/domain/accounts/account";
import type { Profile } from "@/domain/accounts/profile";
import { confirmSave } from "@/shared/components/confirm-save";
import { useExclusiveAction } from "@/shared/components/use-exclusive-action";

import { deleteAccountWithUndo } from "../delete-with-undo";
import { buildUniqueName } from "../unique-name";

interface AccountActions {
  readonly renameAccount: (name: string) => Promise<void>;
  readonly moveAccount: (profile: Profile) => void;
  readonly togglePlan: () => void;
  readonly copyAccount: () => void;
  readonly deleteAccount: () => void;
}

/** The actions of the account menu. `onDone` is not called when a write fails. */
export function useAccountActions(account: Account, onDone: () => void): AccountActions {
  const { clock } = useServices();
  const profileAccounts = useProfileAccounts(account.profileId);

  async function completeWrite(write: Promise<unknown>, message: string): Promise<void> {
    if (await attemptWrite(write)) {
      onDone();
      confirmSave(message);
    }
  }

  function saveFields(fields: Partial<AccountFields>, message: string): Promise<void> {
    return completeWrite(updateAccountFields(account.id, fields), message);
  }

  const duplication = useExclusiveAction(() => {
    const copyName = buildUniqueName(account.name, profileAccounts, " copy");
    return completeWrite(
      duplicateAccount(account.id, copyName, clock.getNow()),
      `“${copyName}” added as a plan, outside totals and tax`,
    );
  });

  return {
    renameAccount: (name) => saveFields({ name }, `Renamed to “${name}”`),
    moveAccount: ({ id, name }) =>
      saveFields({ profileId: id }, `“${account.name}” moved to ${name}`),
    togglePlan: () =>
      saveFields(
        { isPlan: !account.isPlan },
        `“${account.name}” is ${account.isPlan ? "no longer" : "now"} a plan`,
      ),
    copyAccount: duplication.runAction,
    deleteAccount: () => {
      onDone();
      deleteAccountWithUndo(account);
    },
  };
}
