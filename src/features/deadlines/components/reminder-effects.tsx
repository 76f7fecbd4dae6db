import { useNotificationSync } from "../hooks/use-notification-sync";
import { useNotificationTaps } from "../hooks/use-notification-taps";

/** Mount once, inside the stack navigator. */
export function ReminderEffects(): null {
  useNotificationSync();
  useNotificationTaps();
  return null;
}
