import { useState, type ReactElement } from "react";

import { attemptWrite } from "@/core/stores/attempt-write";
import { useProfileStore } from "@/core/stores/profile-store";
import { updateProfile, type ProfileFields } from "@/core/stores/profile-writes";
import type { Profile } from "@/domain/accounts/profile";
import { confirmSave } from "@/shared/components/confirm-save";

import { DeleteProfileSheet } from "./delete-profile-sheet";
import { ProfileFormSheet } from "./profile-form-sheet";

interface EditProfileSheetProps {
  readonly profile: Profile;
  readonly onClose: () => void;
}

export function EditProfileSheet({ profile, onClose }: EditProfileSheetProps): ReactElement {
  const canDelete = useProfileStore(({ profiles }) => profiles.length > 1);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function saveProfile(fields: ProfileFields): Promise<void> {
    await updateProfile(profile.id, fields);
    onClose();
    confirmSave(`“${fields.name}” updated`);
  }

  return (
    <ProfileFormSheet
      profile={profile}
      secondaryAction={
        canDelete ? { label: "Delete", onPress: () => setIsConfirmingDeletion(true) } : undefined
      }
      onSubmit={(fields) => attemptWrite(saveProfile(fields))}
      onClose={onClose}
    >
      {isConfirmingDeletion && (
        <DeleteProfileSheet
          profile={profile}
          onDeleted={onClose}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ProfileFormSheet>
  );
}
