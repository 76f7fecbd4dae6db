import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { showToast } from "@/shared/components/toast-store";

/** Acknowledges a completed write with a haptic and a toast. */
export function confirmSave(message: string): void {
  void notificationAsync(NotificationFeedbackType.Success);
  showToast(message);
}
