import type { ReactElement } from "react";

import { useProfileAccounts } from "@/core/stores/account-store";
import { attemptWrite } from "@/core/stores/attempt-write";
import { deleteProfile } from "@/core/stores/profile-writes";
import type { Profile } from "@/domain/accounts/profile";
import { confirmSave } from "@/shared/components/confirm-save";
import { ConfirmSheet } from "@/shared/components/confirm-sheet";
import { useExclusiveAction } from "@/shared/components/use-exclusive-action";
import { formatCount } from "@/shared/format/numbers";

interface DeleteProfileSheetProps {
  readonly profile: Profile;
  readonly onClose: () => void;
}

export function DeleteProfileSheet({ profile, onClose }: DeleteProfileSheetProps): ReactElement {
  const accountCount = useProfileAccounts(profile.id).length;
  const deletion = useExclusiveAction(async () => {
    const failureMessage = `Couldn’t delete “${profile.name}”. Please try again.`;
    if (await attemptWrite(deleteProfile(profile.id), failureMessage)) {
      onClose();
      confirmSave(`“${profile.name}” deleted`);
    }
  });

  return (
    <ConfirmSheet
      title={`Delete “${profile.name}”?`}
      message={
        accountCount === 0
          ? "This profile has no saved accounts."
          : `This profile’s ${formatCount(accountCount, "saved account")} will be deleted too. This can’t be undone.`
      }
      confirmLabel="Delete profile"
      isBusy={deletion.isRunning}
      onConfirm={deletion.runAction}
      onCancel={onClose}
    />
  );
}
