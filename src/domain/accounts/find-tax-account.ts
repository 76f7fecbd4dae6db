import type { FinancialYear } from "@/domain/calendar/financial-year";

import type { Account } from "./account";

export type TaxAccount = Extract<Account, { type: "INCOME_TAX" }>;

/** The most recently updated tax account for `fy` among one profile's `accounts`, plans excepted. */
export function findTaxAccount(
  accounts: readonly Account[],
  fy: FinancialYear,
): TaxAccount | undefined {
  return accounts
    .filter((account) => account.type === "INCOME_TAX")
    .filter((account) => account.input.fy === fy && !account.isPlan)
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt))
    .at(-1);
}
