import { useMemo } from "react";

import { useToday } from "@/core/services/use-today";
import { useProfileAccounts } from "@/core/stores/account-store";
import { useActiveProfile } from "@/core/stores/profile-store";
import { findTaxAccount } from "@/domain/accounts/find-tax-account";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import type { AdvanceTax } from "@/domain/income-tax/advance-tax";
import { calculateTaxPlan } from "@/domain/income-tax/tax-plan";

interface ProfileAdvanceTax {
  readonly accountId: string | undefined;
  /** Null when the active profile has no tax account for `fy`. */
  readonly advanceTax: AdvanceTax | null;
}

export function useAdvanceTax(fy: FinancialYear): ProfileAdvanceTax {
  const today = useToday();
  const account = findTaxAccount(useProfileAccounts(useActiveProfile().id), fy);
  return useMemo(
    () => ({
      accountId: account?.id,
      advanceTax: account ? calculateTaxPlan(account.input, today).advanceTax : null,
    }),
    [account, today],
  );
}
