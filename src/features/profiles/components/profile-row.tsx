import type { ReactElement, ReactNode } from "react";

import { useProfileAccounts } from "@/core/stores/account-store";
import type { Profile } from "@/domain/accounts/profile";
import { ListRow } from "@/shared/components/list-row";
import { AGE_BAND_LABELS } from "@/shared/format/age-band";
import { preventLineBreaks } from "@/shared/format/line-breaks";
import { formatCount } from "@/shared/format/numbers";

import { ProfileAvatar } from "./profile-avatar";

interface ProfileRowProps {
  readonly profile: Profile;
  readonly trailing: ReactNode;
  readonly onPress: () => void;
}

export function ProfileRow({ profile, trailing, onPress }: ProfileRowProps): ReactElement {
  const accountCount = useProfileAccounts(profile.id).length;
  const accountsText = accountCount === 0 ? "No accounts" : formatCount(accountCount, "account");
  return (
    <ListRow
      title={profile.name}
      subtitle={`${AGE_BAND_LABELS[profile.ageBand]} · ${preventLineBreaks(accountsText)}`}
      leading={<ProfileAvatar profile={profile} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
