import { randomUUID } from "expo-crypto";

import { buildKey } from "@/core/storage/storage-keys";
import { enqueueWrite, writeRecord } from "@/core/storage/write-records";
import type { Account, AccountDetails } from "@/domain/accounts/account";
import type { Calculation } from "@/domain/accounts/calculation";
import { summarizeAccount } from "@/domain/accounts/summarize-account";
import { MAX_ACCOUNT_COUNT } from "@/domain/limits";
import { formatCount } from "@/shared/format/numbers";

import { useAccountStore } from "./account-store";
import { RefusedWriteError } from "./attempt-write";
import { getProfile } from "./profile-store";

export type AccountFields = Pick<AccountDetails, "name" | "profileId" | "isPlan">;

type SummarizedCalculation = Calculation & Pick<AccountDetails, "lastResult" | "updatedAt">;

function attachSummary(calculation: Calculation, now: Date): SummarizedCalculation {
  const updatedAt = now.toISOString();
  return {
    ...calculation,
    updatedAt,
    lastResult: { ...summarizeAccount(calculation), computedAt: updatedAt },
  };
}

/** Rejects if an earlier write in the queue deleted the account's profile. */
function writeAccount(account: Account): Promise<void> {
  getProfile(account.profileId);
  return writeRecord(buildKey("account", account.id), account);
}

export function createAccount(
  calculation: Calculation,
  fields: AccountFields,
  now: Date,
): Promise<Account> {
  return enqueueWrite(async () => {
    const { accounts } = useAccountStore.getState();
    if (accounts.length >= MAX_ACCOUNT_COUNT) {
      throw new RefusedWriteError(
        `You can keep up to ${formatCount(MAX_ACCOUNT_COUNT, "account")}. Delete one to save another.`,
      );
    }
    const account = {
      ...attachSummary(calculation, now),
      ...fields,
      id: randomUUID(),
      hasMaturityReminder: false,
      createdAt: now.toISOString(),
    };
    await writeAccount(account);
    useAccountStore.setState({ accounts: [...accounts, account] });
    return account;
  });
}

function replaceAccount(accountId: string, update: (account: Account) => Account): Promise<void> {
  return enqueueWrite(async () => {
    const { accounts } = useAccountStore.getState();
    const storedAccount = accounts.find(({ id }) => id === accountId);
    if (!storedAccount) {
      throw new Error(`No account with accountId="${accountId}"`);
    }
    const updatedAccount = update(storedAccount);
    await writeAccount(updatedAccount);
    useAccountStore.setState({
      accounts: accounts.map((account) => (account === storedAccount ? updatedAccount : account)),
    });
  });
}

export function updateAccountCalculation(
  accountId: string,
  calculation: Calculation,
  now: Date,
): Promise<void> {
  return replaceAccount(accountId, (account) => ({
    ...account,
    ...attachSummary(calculation, now),
  }));
}

/** Leaves `updatedAt`, which dates the account's figures, unchanged. */
export function updateAccountFields(
  accountId: string,
  fields: Partial<AccountFields & Pick<AccountDetails, "hasMaturityReminder">>,
): Promise<void> {
  return replaceAccount(accountId, (account) => ({ ...account, ...fields }));
}
