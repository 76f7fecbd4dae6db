import type { ReactElement } from "react";

import { useProfileAccounts } from "@/core/stores/account-store";
import { useActiveProfile } from "@/core/stores/profile-store";
import { ProfileSwitcher } from "@/features/profiles";
import { Column } from "@/shared/components/stack";
import { TabHeader } from "@/shared/components/tab-screen";

import { AccountList } from "../components/account-list";
import { NoAccounts } from "../components/no-accounts";

export function SavedScreen(): ReactElement {
  const profile = useActiveProfile();
  const accounts = useProfileAccounts(profile.id);
  return (
    <Column flex={1}>
      <TabHeader title="Saved" trailing={<ProfileSwitcher />} />
      {accounts.length === 0 ? (
        <NoAccounts />
      ) : (
        <AccountList key={profile.id} accounts={accounts} />
      )}
    </Column>
  );
}
