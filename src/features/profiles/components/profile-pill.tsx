import type { ReactElement } from "react";

import type { Profile } from "@/domain/accounts/profile";
import { Icon } from "@/shared/components/icon";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { BORDER_WIDTH } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

import { ProfileAvatar } from "./profile-avatar";

interface ProfilePillProps {
  readonly profile: Profile;
  readonly onPress: () => void;
}

export function ProfilePill({ profile, onPress }: ProfilePillProps): ReactElement {
  const { contentWidth, isLargeText } = useLayout();
  return (
    <Touchable
      aria-label={`Switch profile, ${profile.name}`}
      onPress={onPress}
      style={{ maxWidth: isLargeText ? contentWidth : contentWidth / 2 }}
    >
      <Row
        gap="$2"
        padding={5}
        paddingRight="$2"
        borderRadius="$pill"
        borderWidth={BORDER_WIDTH}
        borderColor="$border"
        backgroundColor="$surface"
      >
        <ProfileAvatar profile={profile} size={32} />
        <Text weight="semibold" numberOfLines={1} flexShrink={1}>
          {profile.name}
        </Text>
        <Icon name="chevron-down" color="text" size={18} />
      </Row>
    </Touchable>
  );
}
