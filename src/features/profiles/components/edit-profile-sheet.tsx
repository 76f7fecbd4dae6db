import type { ReactElement } from "react";

import { attemptWrite } from "@/core/stores/attempt-write";
import { updateProfile, type ProfileFields } from "@/core/stores/profile-writes";
import type { Profile } from "@/domain/accounts/profile";
import { confirmSave } from "@/shared/components/confirm-save";

import { ProfileFormSheet } from "./profile-form-sheet";

interface EditProfileSheetProps {
  readonly profile: Profile;
  readonly onClose: () => void;
}

export function EditProfileSheet({ profile, onClose }: EditProfileSheetProps): ReactElement {
  async function saveProfile(fields: ProfileFields): Promise<void> {
    await updateProfile(profile.id, fields);
    onClose();
    confirmSave(`“${fields.name}” updated`);
  }

  return (
    <ProfileFormSheet
      profile={profile}
      onSubmit={(fields) => attemptWrite(saveProfile(fields))}
      onClose={onClose}
    />
  );
}
