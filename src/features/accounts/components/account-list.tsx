import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactElement } from "react";

import type { Account } from "@/domain/accounts/account";
import { ProfileTotalsHero } from "@/features/household";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { SectionLabel } from "@/shared/components/section-label";
import { Column } from "@/shared/components/stack";
import { GUTTER } from "@/shared/theme/metrics";
import { useTabBarInsets } from "@/shared/theme/use-tab-bar-insets";

import { buildSavedList, type SavedListItem } from "../saved-list";
import { AccountCell } from "./account-cell";
import { AccountMenu } from "./account-menu";
import { UnreadableRecordsNotice } from "./unreadable-records-notice";

function ListHeader(): ReactElement {
  return (
    <Column gap="$3" paddingTop="$1">
      <UnreadableRecordsNotice />
      <ProfileTotalsHero />
    </Column>
  );
}

export function AccountList({ accounts }: { readonly accounts: readonly Account[] }): ReactElement {
  const { contentBottom } = useTabBarInsets();
  const listRef = useRef<FlashListRef<SavedListItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(() => buildSavedList(accounts), [accounts]);
  const [swipedAccountId, setSwipedAccountId] = useState<string | null>(null);
  const [menuAccountId, setMenuAccountId] = useState<string | null>(null);
  const menuAccount = accounts.find(({ id }) => id === menuAccountId);

  function renderItem({ item }: { readonly item: SavedListItem }): ReactElement {
    return item.kind === "header" ? (
      <Column paddingTop="$3" paddingBottom={10}>
        <SectionLabel>{CALCULATORS[item.type].name}</SectionLabel>
      </Column>
    ) : (
      <AccountCell
        item={item}
        isSwipedOpen={item.account.id === swipedAccountId}
        onSwipe={setSwipedAccountId}
        onOpenMenu={setMenuAccountId}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item.kind === "header" ? item.type : item.account.id)}
        getItemType={(item) => item.kind}
        ListHeaderComponent={ListHeader}
        // Anchoring to the first row would scroll the hero away when a group is inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: contentBottom }}
      />
      {menuAccount && <AccountMenu account={menuAccount} onClose={() => setMenuAccountId(null)} />}
    </>
  );
}
