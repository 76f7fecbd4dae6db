import { roundToRupee } from "@/domain/money/rounding";

import { ACCOUNT_TRAITS, type AccountKind } from "./account-kinds";
import type { Holding } from "./holdings";

/** Whole rupees. Each account is rounded first, so the totals of any grouping sum to the whole. */
export interface Totals {
  readonly savings: number;
  readonly debt: number;
  readonly monthlyOutflow: number;
}

export function sumHoldings(holdings: readonly Holding[]): Totals {
  const balanceByRole = { SAVINGS: 0, DEBT: 0, NONE: 0 };
  let monthlyOutflow = 0;
  for (const { account, snapshot } of holdings) {
    if (snapshot.status === "RUNNING" || snapshot.status === "PROJECTION_ENDED") {
      balanceByRole[ACCOUNT_TRAITS[account.type].balanceRole] += roundToRupee(snapshot.balance);
      monthlyOutflow += roundToRupee(snapshot.monthlyOutflow);
    }
  }
  return { savings: balanceByRole.SAVINGS, debt: balanceByRole.DEBT, monthlyOutflow };
}

export function sumProfileHoldings(holdings: readonly Holding[], profileId: string): Totals {
  return sumHoldings(holdings.filter(({ account }) => account.profileId === profileId));
}

export function sumKindHoldings(holdings: readonly Holding[], kind: AccountKind): Totals {
  return sumHoldings(holdings.filter(({ account }) => ACCOUNT_TRAITS[account.type].kind === kind));
}
