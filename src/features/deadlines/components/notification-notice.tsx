import type { ReactElement } from "react";

import { allowNotifications, openNotificationSettings } from "@/core/reminders/reminder-actions";
import { syncNotifications, useNotificationStatusStore } from "@/core/reminders/sync-notifications";
import { useServices } from "@/core/services/services-context";
import { Notice } from "@/shared/components/notice";

interface NotificationNoticeProps {
  /** Whether any toggle that this notice accompanies is on. */
  readonly hasEnabledToggle: boolean;
}

/** Says why reminders cannot arrive, with the action that fixes it. Null when they can. */
export function NotificationNotice({
  hasEnabledToggle,
}: NotificationNoticeProps): ReactElement | null {
  const services = useServices();
  const { permission, hasSyncFailed } = useNotificationStatusStore();

  if (permission === "denied") {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off"
        action={{
          label: "Open Settings",
          onPress: () => void openNotificationSettings(services.scheduler),
        }}
      >
        Allow them for Lakhwise to use reminders.
      </Notice>
    );
  }
  if (hasEnabledToggle && permission === "undetermined") {
    return (
      <Notice
        tone="warning"
        icon="bell-alert-outline"
        title="Your reminders are paused"
        action={{ label: "Allow notifications", onPress: () => void allowNotifications(services) }}
      >
        This phone needs your permission to show them.
      </Notice>
    );
  }
  if (hasEnabledToggle && hasSyncFailed) {
    return (
      <Notice
        tone="danger"
        icon="bell-alert-outline"
        title="Some reminders aren’t set"
        action={{
          label: "Try again",
          onPress: () => void syncNotifications(services, "rescheduleAll"),
        }}
      >
        Your phone couldn’t schedule them.
      </Notice>
    );
  }
  return null;
}
