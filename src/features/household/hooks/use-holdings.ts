import { useEffect, useMemo, useState } from "react";

import type { Account } from "@/domain/accounts/account";
import type { IsoDate } from "@/domain/calendar/dates";
import { listHoldings, listUncachedAccounts, type Holding } from "@/domain/household/holdings";

/** The number of ledgers that can be built within one frame. */
const BATCH_SIZE = 50;

interface DeferredHoldings {
  readonly accounts: readonly Account[];
  readonly today: IsoDate;
  readonly holdings: readonly Holding[];
}

/**
 * Builds at most `maxRenderCount` ledgers during a render. More are built afterwards in batches,
 * with `null` returned meanwhile. `accounts` must be memoized.
 */
export function useHoldings(
  accounts: readonly Account[],
  today: IsoDate,
  { maxRenderCount = BATCH_SIZE } = {},
): readonly Holding[] | null {
  const [deferred, setDeferred] = useState<DeferredHoldings>();
  const immediateHoldings = useMemo(
    () =>
      listUncachedAccounts(accounts, today).length <= maxRenderCount
        ? listHoldings(accounts, today)
        : null,
    [accounts, today, maxRenderCount],
  );

  useEffect(() => {
    if (immediateHoldings) {
      return undefined;
    }
    let timer = setTimeout(buildBatch, 0);
    function buildBatch(): void {
      const uncachedAccounts = listUncachedAccounts(accounts, today);
      if (uncachedAccounts.length > BATCH_SIZE) {
        listHoldings(uncachedAccounts.slice(0, BATCH_SIZE), today);
        timer = setTimeout(buildBatch, 0);
      } else {
        setDeferred({ accounts, today, holdings: listHoldings(accounts, today) });
      }
    }
    return () => clearTimeout(timer);
  }, [accounts, today, immediateHoldings]);

  const isDeferredCurrent = deferred?.accounts === accounts && deferred.today === today;
  return isDeferredCurrent ? deferred.holdings : immediateHoldings;
}
