import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { useStackNavigation } from "@/core/navigation/routes";
import { useAccounts } from "@/core/stores/account-store";
import { EmptyState } from "@/shared/components/empty-state";
import { Notice } from "@/shared/components/notice";
import { Column } from "@/shared/components/stack";
import { GUTTER } from "@/shared/theme/metrics";
import { useTabBarInsets } from "@/shared/theme/use-tab-bar-insets";

import { UnreadableRecordsNotice } from "./unreadable-records-notice";

/** Saved for a profile without accounts. It links to Whole family, as the absent hero would. */
export function NoAccounts(): ReactElement {
  const navigation = useStackNavigation();
  const { contentBottom } = useTabBarInsets();
  const hasFamilyAccounts = useAccounts().length > 0;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <Column flexGrow={1} gap="$3" paddingHorizontal={GUTTER} paddingBottom={contentBottom}>
        <UnreadableRecordsNotice />
        {hasFamilyAccounts && (
          <Notice
            icon="account-group-outline"
            action={{ label: "Whole family", onPress: () => navigation.navigate("Household") }}
          >
            Others in your family have saved accounts.
          </Notice>
        )}
        <EmptyState
          icon="wallet-plus-outline"
          title="Calculate and tap Save"
          message="Keep your tax, loans and deposits here and update them as the year goes on."
          action={{
            label: "Browse calculators",
            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
          }}
        />
      </Column>
    </ScrollView>
  );
}
