import type { ReactElement } from "react";

import { useProfileStore } from "@/core/stores/profile-store";
import type { Profile } from "@/domain/accounts/profile";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { getProfileInitial } from "../profile-initial";

const AVATAR_COLORS = ["$primary", "$accent", "$success", "$warning", "$danger"] as const;
const INITIAL_SCALE = 0.44;

interface ProfileAvatarProps {
  readonly profile: Profile;
  readonly size?: number;
}

/** Decorative: the profile's name is always beside it. */
export function ProfileAvatar({ profile, size = 40 }: ProfileAvatarProps): ReactElement {
  const profileIndex = useProfileStore(({ profiles }) =>
    profiles.findIndex(({ id }) => id === profile.id),
  );
  return (
    <Column
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={AVATAR_COLORS[profileIndex % AVATAR_COLORS.length]}
    >
      <Text
        weight="semibold"
        color="$onPrimary"
        fontSize={Math.round(size * INITIAL_SCALE)}
        lineHeight={size}
        allowFontScaling={false}
      >
        {getProfileInitial(profile.name)}
      </Text>
    </Column>
  );
}
