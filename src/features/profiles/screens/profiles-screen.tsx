import { useState, type ReactElement } from "react";

import { useProfileStore } from "@/core/stores/profile-store";
import type { Profile } from "@/domain/accounts/profile";
import { Button } from "@/shared/components/button";
import { ListCard } from "@/shared/components/card";
import { EmptyState } from "@/shared/components/empty-state";
import { Icon } from "@/shared/components/icon";
import { IconButton } from "@/shared/components/icon-button";
import { Screen } from "@/shared/components/screen";
import { Column, Row } from "@/shared/components/stack";

import { AddProfileSheet } from "../components/add-profile-sheet";
import { DeleteProfileSheet } from "../components/delete-profile-sheet";
import { EditProfileSheet } from "../components/edit-profile-sheet";
import { ProfileRow } from "../components/profile-row";

export function ProfilesScreen(): ReactElement {
  const { profiles } = useProfileStore();
  const [isAdding, setIsAdding] = useState(false);
  const [editedProfile, setEditedProfile] = useState<Profile | null>(null);
  const [profileToDelete, setProfileToDelete] = useState<Profile | null>(null);

  return (
    <Screen
      title="Profiles"
      footer={<Button label="Add profile" icon="plus" fillsRow onPress={() => setIsAdding(true)} />}
    >
      <ListCard>
        {profiles.map((profile) => (
          <Row key={profile.id}>
            <Column flex={1}>
              <ProfileRow
                profile={profile}
                trailing={<Icon name="pencil-outline" size={22} />}
                onPress={() => setEditedProfile(profile)}
              />
            </Column>
            {profiles.length > 1 && (
              <Column paddingRight="$1">
                <IconButton
                  icon="trash-can-outline"
                  label={`Delete ${profile.name}`}
                  onPress={() => setProfileToDelete(profile)}
                />
              </Column>
            )}
          </Row>
        ))}
      </ListCard>
      {profiles.length === 1 && (
        <EmptyState
          icon="account-group-outline"
          title="Plan for the whole family"
          message="Add your spouse, parents or children. Each keeps their own tax, loans and savings."
        />
      )}
      {isAdding && <AddProfileSheet onClose={() => setIsAdding(false)} />}
      {editedProfile && (
        <EditProfileSheet profile={editedProfile} onClose={() => setEditedProfile(null)} />
      )}
      {profileToDelete && (
        <DeleteProfileSheet profile={profileToDelete} onClose={() => setProfileToDelete(null)} />
      )}
    </Screen>
  );
}
