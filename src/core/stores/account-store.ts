import { useMemo } from "react";
import { create } from "zustand";

import type { Account } from "@/domain/accounts/account";

interface AccountState {
  readonly accounts: readonly Account[];
  /** Accounts in their undo window: hidden, but still stored. */
  readonly pendingDeletionIds: readonly string[];
}

export const useAccountStore = create<AccountState>(() => ({
  accounts: [],
  pendingDeletionIds: [],
}));

/** Every profile's accounts, without those pending deletion. */
export function useAccounts(): readonly Account[] {
  const { accounts, pendingDeletionIds } = useAccountStore();
  return useMemo(
    () => accounts.filter(({ id }) => !pendingDeletionIds.includes(id)),
    [accounts, pendingDeletionIds],
  );
}

export function useProfileAccounts(profileId: string): readonly Account[] {
  const accounts = useAccounts();
  return useMemo(
    () => accounts.filter((account) => account.profileId === profileId),
    [accounts, profileId],
  );
}

export function useAccount(accountId: string | undefined): Account | undefined {
  return useAccountStore(({ accounts, pendingDeletionIds }) =>
    accounts.find(({ id }) => id === accountId && !pendingDeletionIds.includes(id)),
  );
}

export function getAccount(accountId: string): Account {
  const account = useAccountStore.getState().accounts.find(({ id }) => id === accountId);
  if (!account) {
    throw new Error(`No account with accountId="${accountId}"`);
  }
  return account;
}

export function addPendingDeletion(accountId: string): void {
  useAccountStore.setState(({ pendingDeletionIds }) => ({
    pendingDeletionIds: [...pendingDeletionIds, accountId],
  }));
}

export function removePendingDeletion(accountId: string): void {
  useAccountStore.setState(({ pendingDeletionIds }) => ({
    pendingDeletionIds: pendingDeletionIds.filter((id) => id !== accountId),
  }));
}
