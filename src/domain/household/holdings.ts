import type { Account, AccountDetails } from "@/domain/accounts/account";
import { hasLedger, type LedgerCalculation } from "@/domain/accounts/build-ledger";
import type { IsoDate } from "@/domain/calendar/dates";

import { getTimelineLimit } from "./account-events";
import { buildAccountSnapshot, type AccountSnapshot } from "./account-snapshot";
import { truncateTerm } from "./truncate-term";

export type LedgerAccount = AccountDetails & LedgerCalculation;

/** An account that has a ledger and is not a plan, with its snapshot on `date`. */
export interface Holding {
  readonly account: LedgerAccount;
  readonly date: IsoDate;
  /** Built from a truncated term, so it omits the fields that look beyond the timeline. */
  readonly snapshot: Omit<AccountSnapshot, "endDate" | "nextEvent">;
}

// An edit replaces the account object, which invalidates its entry.
const holdingCache = new WeakMap<Account, Holding>();

function isHeld(account: Account): account is LedgerAccount {
  return !account.isPlan && hasLedger(account);
}

function getHolding(account: LedgerAccount, today: IsoDate): Holding {
  const cachedHolding = holdingCache.get(account);
  if (cachedHolding?.date === today) {
    return cachedHolding;
  }
  const snapshot = buildAccountSnapshot(truncateTerm(account, getTimelineLimit(today)), today);
  const holding = { account, date: today, snapshot };
  holdingCache.set(account, holding);
  return holding;
}

export function listHoldings(accounts: readonly Account[], today: IsoDate): Holding[] {
  return accounts.filter(isHeld).map((account) => getHolding(account, today));
}

/** The accounts for which `listHoldings` would have to build a ledger. */
export function listUncachedAccounts(accounts: readonly Account[], today: IsoDate): Account[] {
  return accounts.filter((account) => isHeld(account) && holdingCache.get(account)?.date !== today);
}
