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

import { AddProfileSheet } from "./add-profile-sheet";
import { ProfilePill } from "./profile-pill";
import { ProfileRow } from "./profile-row";

export function ProfileSwitcher(): ReactElement {
  const navigation = useStackNavigation();
  const { profiles } = useProfileStore();
  const activeProfile = useActiveProfile();
  const [openSheet, setOpenSheet] = useState<"switch" | "add" | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function activateProfile({ id }: Profile): void {
    void attemptWrite(saveSetting("activeProfileId", id).then(closeSheet));
  }

  function openProfiles(): void {
    closeSheet();
    navigation.navigate("Profiles");
  }

  return (
    <>
      <ProfilePill profile={activeProfile} onPress={() => setOpenSheet("switch")} />
      {openSheet === "switch" && (
        <Sheet
          title="Switch profile"
          onClose={closeSheet}
          footer={
            <>
              <Button label="Manage" variant="secondary" fillsRow onPress={openProfiles} />
              <Button
                label="Add profile"
                icon="plus"
                fillsRow
                onPress={() => setOpenSheet("add")}
              />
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
      )}
      {openSheet === "add" && <AddProfileSheet onAdded={activateProfile} onClose={closeSheet} />}
    </>
  );
}
