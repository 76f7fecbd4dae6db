import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  LocalNotification,
  NotificationPermission,
  Scheduler,
  Unsubscribe,
} from "@/core/services/services";

const CHANNEL_ID = "reminders";

/** Idempotent: Android keeps the user's settings for an existing channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      description: "Tax deadlines, maturities and your monthly salary entry",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** An Android user can block the channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function listScheduledIds(): Promise<readonly string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { title: notification.title, body: notification.body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.triggerTime,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (notificationId: string) => void): Unsubscribe {
  function reportTap(response: Notifications.NotificationResponse): void {
    // The native module retains the last response, which the next subscriber would report again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

export function createScheduler(): Scheduler {
  // Android 13+ reports `denied` with `canAskAgain` both before the first request and after the
  // first refusal, so only this flag distinguishes the two states.
  let hasRequestedPermission = false;

  async function getPermission(): Promise<NotificationPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) {
      return (await isChannelBlocked()) ? "denied" : "granted";
    }
    return canAskAgain && !hasRequestedPermission ? "undetermined" : "denied";
  }

  async function requestPermission(): Promise<NotificationPermission> {
    // Android 13+ shows the prompt only after a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
    hasRequestedPermission = true;
    return getPermission();
  }

  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    openSettings: Linking.openSettings,
    listScheduledIds,
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    subscribeToTaps,
  };
}
