import type { Account } from "@/domain/accounts/account";
import type { CalculatorType } from "@/domain/calculator-type";
import { countDaysBetween, getLocalDate, type IsoDate } from "@/domain/calendar/dates";
import { calculateCurrentEmi } from "@/domain/loans/current-emi";
import { CALCULATOR_GROUPS } from "@/shared/catalogue/groups";
import { formatHeadline } from "@/shared/catalogue/headline";
import { formatDate } from "@/shared/format/dates";
import type { Figure } from "@/shared/format/figure";

export interface AccountItem {
  readonly kind: "account";
  readonly account: Account;
  readonly isFirstInGroup: boolean;
  readonly isLastInGroup: boolean;
}

export type SavedListItem =
  AccountItem | { readonly kind: "header"; readonly type: CalculatorType };

/** Oldest first, so that an update never moves a row. Storage returns keys in no fixed order. */
function compareAccounts(first: Account, second: Account): number {
  return (
    Date.parse(first.createdAt) - Date.parse(second.createdAt) || (first.id < second.id ? -1 : 1)
  );
}

function buildGroupItems(type: CalculatorType, accounts: readonly Account[]): SavedListItem[] {
  const groupAccounts = accounts.filter((account) => account.type === type).sort(compareAccounts);
  const accountItems = groupAccounts.map((account, index): AccountItem => ({
    kind: "account",
    account,
    isFirstInGroup: index === 0,
    isLastInGroup: index === groupAccounts.length - 1,
  }));
  return accountItems.length === 0 ? [] : [{ kind: "header", type }, ...accountItems];
}

/** A header and its accounts for each type in use, in the catalogue's order. */
export function buildSavedList(accounts: readonly Account[]): SavedListItem[] {
  return CALCULATOR_GROUPS.flatMap(({ types }) => types).flatMap((type) =>
    buildGroupItems(type, accounts),
  );
}

/** The stored headline, except that a running loan shows the EMI as of `today`. */
export function formatKeyFigure({ type, input, lastResult }: Account, today: IsoDate): Figure {
  const currentEmi =
    type === "HOME_LOAN" || type === "CAR_LOAN" ? calculateCurrentEmi(input, today) : null;
  return formatHeadline({ ...lastResult, headline: currentEmi ?? lastResult.headline });
}

/** "Updated today", "Updated yesterday" or "Updated 2 Jan 2027", in the phone's time zone. */
export function formatLastUpdate(updatedAt: string, today: IsoDate): string {
  const updateDate = getLocalDate(new Date(updatedAt));
  switch (countDaysBetween(updateDate, today)) {
    case 0:
      return "Updated today";
    case 1:
      return "Updated yesterday";
    default:
      return `Updated ${formatDate(updateDate)}`;
  }
}
