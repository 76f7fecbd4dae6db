import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useToday } from "@/core/services/use-today";
import { useProfileAccounts } from "@/core/stores/account-store";
import { useActiveProfile } from "@/core/stores/profile-store";
import { findNextEvent } from "@/domain/household/timeline";
import { ListCard } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { formatCount } from "@/shared/format/numbers";

import { formatEventSummary } from "../event-wording";
import { useHoldings } from "../hooks/use-holdings";

/** "5 accounts · FD matures 14 Mar". The event is deferred, so no ledger delays the app's start. */
function useAccountsSummary(): string {
  const today = useToday();
  const accounts = useProfileAccounts(useActiveProfile().id);
  const nextEvent = findNextEvent(useHoldings(accounts, today, { maxRenderCount: 0 }) ?? []);
  if (accounts.length === 0) {
    return "Nothing saved yet";
  }
  const countText = formatCount(accounts.length, "account");
  return nextEvent ? `${countText} · ${formatEventSummary(nextEvent, today)}` : countText;
}

export function SavedAccountsLink(): ReactElement {
  const navigation = useStackNavigation();
  const summary = useAccountsSummary();
  return (
    <ListCard>
      <ListRow
        title="Saved accounts"
        subtitle={summary}
        leading={<IconTile icon="wallet-outline" />}
        onPress={() => navigation.popTo("Tabs", { screen: "Saved" })}
      />
    </ListCard>
  );
}
