import type { ReactElement } from "react";

import { useServices } from "@/core/services/services-context";
import { attemptWrite } from "@/core/stores/attempt-write";
import { createProfile, type ProfileFields } from "@/core/stores/profile-writes";
import type { Profile } from "@/domain/accounts/profile";
import { confirmSave } from "@/shared/components/confirm-save";

import { ProfileFormSheet } from "./profile-form-sheet";

interface AddProfileSheetProps {
  readonly onAdded?: (profile: Profile) => void;
  readonly onClose: () => void;
}

export function AddProfileSheet({ onAdded, onClose }: AddProfileSheetProps): ReactElement {
  const { clock } = useServices();

  async function addProfile(fields: ProfileFields): Promise<void> {
    const profile = await createProfile(fields, clock.getNow());
    onClose();
    confirmSave(`“${profile.name}” added`);
    onAdded?.(profile);
  }

  return (
    <ProfileFormSheet onSubmit={(fields) => attemptWrite(addProfile(fields))} onClose={onClose} />
  );
}
