import { useState, type ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { attemptWrite } from "@/core/stores/attempt-write";
import { useActiveProfile, useProfileStore } from "@/core/stores/profile-store";
import { saveSetting } from "@/core/stores/settings-store";
import type { Profile } from "@/domain/accounts/profile";
import { Badge } from "@/shared/components/badge";
import { Button } from "@/shared/components/button";
import { ListCard } from "@/shared/components/card";
import { Sheet } from "@/shared/components/sheet";
import { SheetGroup } from "@/shared/components/sheet-group";

import { AddProfileSheet } from "./add-profile-sheet";
import { ProfilePill } from "./profile-pill";
import { ProfileRow } from "./profile-row";

function SwitcherSheets({ onClose }: { readonly onClose: () => void }): ReactElement {
  const navigation = useStackNavigation();
  const { profiles } = useProfileStore();
  const activeProfile = useActiveProfile();
  const [isAdding, setIsAdding] = useState(false);

  function activateProfile({ id }: Profile): void {
    void attemptWrite(saveSetting("activeProfileId", id).then(onClose));
  }

  function openProfiles(): void {
    onClose();
    navigation.navigate("Profiles");
  }

  if (isAdding) {
    return <AddProfileSheet onAdded={activateProfile} onClose={onClose} />;
  }
  return (
    <Sheet
      title="Switch profile"
      onClose={onClose}
      footer={
        <>
          <Button label="Manage" variant="secondary" fillsRow onPress={openProfiles} />
          <Button label="Add profile" icon="plus" fillsRow onPress={() => setIsAdding(true)} />
        </>
      }
    >
      <ListCard>
        {profiles.map((profile) => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            trailing={profile.id === activeProfile.id && <Badge label="Current" />}
            onPress={() => activateProfile(profile)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

export function ProfileSwitcher(): ReactElement {
  const activeProfile = useActiveProfile();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ProfilePill profile={activeProfile} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SheetGroup>
          <SwitcherSheets onClose={() => setIsOpen(false)} />
        </SheetGroup>
      )}
    </>
  );
}
