import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { showToast } from "@/shared/components/toast-store";

export function confirmSave(message: string): void {
  void notificationAsync(NotificationFeedbackType.Success);
  showToast(message);
}
