import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createScheduler } from "./scheduler";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: "advance-tax",
  title: "Advance tax",
  body: "Due today",
  triggerTime: new Date(2027, 2, 15, 9),
};
const TAP_RESPONSE = { notification: { request: { identifier: "advance-tax" } } };

function mockPermission(status, canAskAgain = true) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe("permission", () => {
  it.each([
    { status: "granted", canAskAgain: true, expected: "granted" },
    { status: "undetermined", canAskAgain: true, expected: "undetermined" },
    { status: "denied", canAskAgain: true, expected: "undetermined" },
    { status: "denied", canAskAgain: false, expected: "denied" },
  ])(
    "is $expected when status=$status and canAskAgain=$canAskAgain",
    async ({ status, canAskAgain, expected }) => {
      mockPermission(status, canAskAgain);

      expect(await createScheduler().getPermission()).toBe(expected);
    },
  );

  it("is granted after an accepted request", async () => {
    mockPermission("undetermined");
    Notifications.requestPermissionsAsync.mockImplementation(async () => mockPermission("granted"));

    expect(await createScheduler().requestPermission()).toBe("granted");
  });

  it("stays denied after a refused request, even when canAskAgain=true", async () => {
    mockPermission("denied");
    const scheduler = createScheduler();

    expect(await scheduler.requestPermission()).toBe("denied");
    expect(await scheduler.getPermission()).toBe("denied");
  });

  it("is granted when the user enables notifications after a refused request", async () => {
    mockPermission("denied");
    const scheduler = createScheduler();
    await scheduler.requestPermission();

    mockPermission("granted");

    expect(await scheduler.getPermission()).toBe("granted");
  });

  it("opens the app's system settings", async () => {
    await createScheduler().openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("scheduling", () => {
  it("schedules a date trigger under the notification's id", async () => {
    await createScheduler().scheduleNotification(NOTIFICATION);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "advance-tax",
      content: { title: "Advance tax", body: "Due today", sound: true },
      trigger: { type: "date", date: new Date(2027, 2, 15, 9), channelId: "reminders" },
    });
  });

  it("rejects when the system fails to schedule", async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error("Failed to schedule"));

    await expect(createScheduler().scheduleNotification(NOTIFICATION)).rejects.toThrow(
      "Failed to schedule",
    );
  });

  it("lists the ids of pending notifications", async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: "advance-tax" },
      { identifier: "salary" },
    ]);

    expect(await createScheduler().listScheduledIds()).toEqual(["advance-tax", "salary"]);
  });

  it("cancels a notification by id", async () => {
    await createScheduler().cancelNotification("salary");

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("salary");
  });

  it("shows a notification that fires in the foreground", async () => {
    createScheduler();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe("taps", () => {
  it("reports a tap while the app runs", () => {
    const listener = jest.fn();
    createScheduler().subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([["advance-tax"]]);
  });

  it("reports the tap that launched the app once across subscriptions", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const scheduler = createScheduler();
    const listener = jest.fn();

    scheduler.subscribeToTaps(listener);
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([["advance-tax"]]);
  });

  it("removes the native listener on unsubscribe", () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createScheduler().subscribeToTaps(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === "android") {
  describe("channel", () => {
    function getCallOrder(mockFunction) {
      return mockFunction.mock.invocationCallOrder[0];
    }

    it("is created before the permission request", async () => {
      mockPermission("granted");

      await createScheduler().requestPermission();

      expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
        getCallOrder(Notifications.requestPermissionsAsync),
      );
    });

    it("is created before a notification is scheduled", async () => {
      await createScheduler().scheduleNotification(NOTIFICATION);

      expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
        getCallOrder(Notifications.scheduleNotificationAsync),
      );
    });

    it("makes the permission denied when the user has blocked it", async () => {
      mockPermission("granted");
      Notifications.getNotificationChannelAsync.mockResolvedValue({
        importance: Notifications.AndroidImportance.NONE,
      });

      expect(await createScheduler().getPermission()).toBe("denied");
    });
  });
}
