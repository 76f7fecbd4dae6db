/** Records pending notifications. `requestResult` is the user's answer to the system prompt. */
export function createFakeScheduler() {
  const tapListeners = new Set();
  const scheduler = {
    permission: "undetermined",
    requestResult: "granted",
    launchNotificationId: null,
    pendingNotifications: new Map(),
    getPermission: jest.fn(async () => scheduler.permission),
    requestPermission: jest.fn(async () => {
      scheduler.permission = scheduler.requestResult;
      return scheduler.permission;
    }),
    openSettings: jest.fn(async () => {}),
    listScheduledIds: jest.fn(async () => [...scheduler.pendingNotifications.keys()]),
    scheduleNotification: jest.fn(async (notification) => {
      scheduler.pendingNotifications.set(notification.id, notification);
    }),
    cancelNotification: jest.fn(async (id) => {
      scheduler.pendingNotifications.delete(id);
    }),
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      if (scheduler.launchNotificationId !== null) {
        listener(scheduler.launchNotificationId);
        scheduler.launchNotificationId = null;
      }
      return () => tapListeners.delete(listener);
    },
    emitTap: (notificationId) => tapListeners.forEach((listener) => listener(notificationId)),
  };
  return scheduler;
}
