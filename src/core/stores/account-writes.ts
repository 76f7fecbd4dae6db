import { randomUUID } from "expo-crypto";

import { buildKey } from "@/core/storage/storage-keys";
import { enqueueWrite, removeRecords, writeRecord } from "@/core/storage/write-records";
import type { Account, AccountDetails } from "@/domain/accounts/account";
import type { Calculation } from "@/domain/accounts/calculation";
import { summarizeAccount } from "@/domain/accounts/summarize-account";
import { MAX_ACCOUNT_COUNT } from "@/domain/limits";
import { formatCount } from "@/shared/format/numbers";

import { getAccount, useAccountStore } from "./account-store";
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

async function insertAccount(
  content: SummarizedCalculation & AccountFields,
  now: Date,
): Promise<Account> {
  if (useAccountStore.getState().accounts.length >= MAX_ACCOUNT_COUNT) {
    throw new RefusedWriteError(
      `You can keep up to ${formatCount(MAX_ACCOUNT_COUNT, "account")}. Delete one to save another.`,
    );
  }
  const account = {
    ...content,
    id: randomUUID(),
    hasMaturityReminder: false,
    createdAt: now.toISOString(),
  };
  await writeAccount(account);
  useAccountStore.setState(({ accounts }) => ({ accounts: [...accounts, account] }));
  return account;
}

export function createAccount(
  calculation: Calculation,
  fields: AccountFields,
  now: Date,
): Promise<Account> {
  return enqueueWrite(() => insertAccount({ ...attachSummary(calculation, now), ...fields }, now));
}

function replaceAccount(accountId: string, update: (account: Account) => Account): Promise<void> {
  return enqueueWrite(async () => {
    const updatedAccount = update(getAccount(accountId));
    await writeAccount(updatedAccount);
    useAccountStore.setState(({ accounts }) => ({
      accounts: accounts.map((account) => (account.id === accountId ? updatedAccount : account)),
    }));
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

/**
 * The copy is a plan, so that totals and tax lines count the account once. It keeps the stored
 * summary, so an input outside today's limits can still be duplicated.
 */
export function duplicateAccount(accountId: string, name: string, now: Date): Promise<Account> {
  return enqueueWrite(() =>
    insertAccount(
      { ...getAccount(accountId), name, isPlan: true, updatedAt: now.toISOString() },
      now,
    ),
  );
}

/** Also succeeds when the account was already deleted with its profile. */
export function deleteAccount(accountId: string): Promise<void> {
  return enqueueWrite(async () => {
    await removeRecords([buildKey("account", accountId)]);
    useAccountStore.setState(({ accounts }) => ({
      accounts: accounts.filter(({ id }) => id !== accountId),
    }));
  });
}
