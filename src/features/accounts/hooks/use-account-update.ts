import { Keyboard } from "react-native";

import { useServices } from "@/core/services/services-context";
import { updateAccountCalculation } from "@/core/stores/account-writes";
import { attemptWrite } from "@/core/stores/attempt-write";
import type { Account } from "@/domain/accounts/account";
import type { Calculation } from "@/domain/accounts/calculation";
import { confirmSave } from "@/shared/components/confirm-save";
import { useExclusiveAction, type ExclusiveAction } from "@/shared/components/use-exclusive-action";

/** Saves `calculation` into `account`. Does nothing while `calculation` is `null`. */
export function useAccountUpdate(
  account: Account,
  calculation: Calculation | null,
): ExclusiveAction {
  const { clock } = useServices();
  return useExclusiveAction(async () => {
    Keyboard.dismiss();
    if (
      calculation &&
      (await attemptWrite(updateAccountCalculation(account.id, calculation, clock.getNow())))
    ) {
      confirmSave(`“${account.name}” updated`);
    }
  });
}
