import type { ReactElement, ReactNode } from "react";

import { useProfileAccounts } from "@/core/stores/account-store";
import type { Profile } from "@/domain/accounts/profile";
import { ListRow } from "@/shared/components/list-row";
import { AGE_BAND_LABELS } from "@/shared/format/age-band";
import { formatCount } from "@/shared/format/numbers";

import { ProfileAvatar } from "./profile-avatar";

const NO_BREAK_SPACE = "\u00A0";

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
      subtitle={`${AGE_BAND_LABELS[profile.ageBand]} · ${accountsText.replace(" ", NO_BREAK_SPACE)}`}
      leading={<ProfileAvatar profile={profile} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
