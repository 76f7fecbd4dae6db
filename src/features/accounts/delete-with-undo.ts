import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AppState } from "react-native";

import {
  addPendingDeletion,
  removePendingDeletion,
  useAccountStore,
} from "@/core/stores/account-store";
import { deleteAccount } from "@/core/stores/account-writes";
import { attemptWrite } from "@/core/stores/attempt-write";
import type { Account } from "@/domain/accounts/account";
import { dismissToast, showToast } from "@/shared/components/toast-store";

export const UNDO_WINDOW_MS = 6000;

/**
 * Hides the account at once, and removes it from storage when the undo window ends or the app
 * enters the background. If the removal fails, the account is listed again.
 */
export function deleteAccountWithUndo({ id, name }: Account): void {
  if (useAccountStore.getState().pendingDeletionIds.includes(id)) {
    return;
  }
  addPendingDeletion(id);
  void notificationAsync(NotificationFeedbackType.Warning);

  const toastId = showToast(`“${name}” deleted`, {
    action: { label: "Undo", accessibleLabel: `Undo deleting ${name}`, onPress: undoDeletion },
    durationMs: UNDO_WINDOW_MS,
  });
  const timeoutId = setTimeout(commitDeletion, UNDO_WINDOW_MS);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") {
      void commitDeletion();
    }
  });

  function closeUndoWindow(): void {
    dismissToast(toastId);
    clearTimeout(timeoutId);
    appStateSubscription.remove();
  }

  function undoDeletion(): void {
    closeUndoWindow();
    removePendingDeletion(id);
  }

  async function commitDeletion(): Promise<void> {
    closeUndoWindow();
    await attemptWrite(deleteAccount(id), `Couldn’t delete “${name}”. It’s back in your list.`);
    removePendingDeletion(id);
  }
}
