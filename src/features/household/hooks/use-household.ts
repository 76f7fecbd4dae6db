import { useMemo } from "react";

import { useToday } from "@/core/services/use-today";
import { useAccounts } from "@/core/stores/account-store";
import type { Holding } from "@/domain/household/holdings";
import { buildTimeline, type TimelineMonth } from "@/domain/household/timeline";

import { useHoldings } from "./use-holdings";

interface Household {
  /** `null` while the ledgers are being built. */
  readonly holdings: readonly Holding[] | null;
  readonly timeline: readonly TimelineMonth[];
}

export function useHousehold(): Household {
  const today = useToday();
  const holdings = useHoldings(useAccounts(), today);
  const timeline = useMemo(
    () => (holdings ? buildTimeline(holdings, today) : []),
    [holdings, today],
  );
  return { holdings, timeline };
}
