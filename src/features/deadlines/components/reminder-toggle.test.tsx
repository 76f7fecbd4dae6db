import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp, restartApp, setAppState } from "@test/render-app";
import { openTab, pressButton } from "@test/user-actions";

const SCHEDULER_ERROR = new Error("Scheduler unavailable");

async function openDeadlines(schedulerOverrides, startApp = renderApp) {
  const services = createFakeServices();
  const scheduler = Object.assign(services.scheduler, schedulerOverrides);
  const user = await startApp(services);
  await openTab(user, "Deadlines");
  return { user, scheduler };
}

function getToggle() {
  return screen.getByRole("switch", { name: "Remind me: Advance tax, 100%, FY 2026-27" });
}

/** Enables the reminder, then restarts on the same storage with an empty scheduler. */
async function restoreToNewDevice(schedulerOverrides) {
  const { user } = await openDeadlines();
  await user.press(getToggle());
  return openDeadlines(schedulerOverrides, restartApp);
}

describe("toggling", () => {
  it("schedules the dates that the row names", async () => {
    const { user, scheduler } = await openDeadlines();

    await user.press(getToggle());

    expect(screen.getByText("Reminds on 8 and 15 Mar")).toBeOnTheScreen();
    expect([...scheduler.pendingNotifications.values()]).toMatchObject([
      { triggerTime: new Date("2027-03-08T09:00") },
      { triggerTime: new Date("2027-03-15T09:00") },
    ]);
  });

  it("cancels the notifications when turned off", async () => {
    const { user, scheduler } = await openDeadlines();
    await user.press(getToggle());

    await user.press(getToggle());

    expect(scheduler.pendingNotifications.size).toBe(0);
  });

  it("schedules the salary reminder", async () => {
    const { user, scheduler } = await openDeadlines();

    await user.press(screen.getByRole("switch", { name: "Remind me: Enter your salary" }));

    expect(scheduler.pendingNotifications.size).toBe(12);
  });
});

describe("permission", () => {
  it("is requested at the first toggle only", async () => {
    const { user, scheduler } = await openDeadlines();
    expect(scheduler.requestPermission).not.toHaveBeenCalled();

    await user.press(getToggle());
    await user.press(screen.getByRole("switch", { name: /File your return/ }));

    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("leaves the toggle off and disabled when refused", async () => {
    const { user } = await openDeadlines({ requestResult: "denied" });

    await user.press(getToggle());

    expect(getToggle()).not.toBeChecked();
    expect(getToggle()).toBeDisabled();
  });

  it("offers Settings when denied", async () => {
    const { user, scheduler } = await openDeadlines({ permission: "denied" });

    await pressButton(user, "Open Settings");

    expect(scheduler.openSettings).toHaveBeenCalledTimes(1);
  });

  it("enables the toggles on return with it granted", async () => {
    const { scheduler } = await openDeadlines({ permission: "denied" });

    scheduler.permission = "granted";
    await setAppState("active");

    expect(getToggle()).toBeEnabled();
    expect(screen.queryByText("Notifications are off")).toBeNull();
  });
});

describe("failures", () => {
  it("leaves the toggle off, with a toast, when scheduling fails", async () => {
    const { user, scheduler } = await openDeadlines();
    scheduler.scheduleNotification.mockRejectedValue(SCHEDULER_ERROR);

    await user.press(getToggle());

    expect(getToggle()).not.toBeChecked();
    expect(screen.getByText("Couldn’t turn on the reminder. Try again.")).toBeOnTheScreen();
  });

  it("cancels the first notification when the second fails", async () => {
    const { user, scheduler } = await openDeadlines();
    scheduler.scheduleNotification
      .mockImplementationOnce(scheduler.scheduleNotification.getMockImplementation())
      .mockRejectedValue(SCHEDULER_ERROR);

    await user.press(getToggle());

    expect(scheduler.cancelNotification).toHaveBeenCalledTimes(1);
    expect(scheduler.pendingNotifications.size).toBe(0);
  });

  it("leaves the toggle on, with a toast, when cancelling fails", async () => {
    const { user, scheduler } = await openDeadlines();
    await user.press(getToggle());
    scheduler.cancelNotification.mockRejectedValue(SCHEDULER_ERROR);

    await user.press(getToggle());

    expect(getToggle()).toBeChecked();
    expect(screen.getByText("Couldn’t turn off the reminder. Try again.")).toBeOnTheScreen();
  });

  it("schedules nothing, with a toast, when storage fails", async () => {
    const { user, scheduler } = await openDeadlines();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("Storage full"));

    await user.press(getToggle());

    expect(scheduler.pendingNotifications.size).toBe(0);
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe("after a restore", () => {
  it("schedules stored reminders at start", async () => {
    const { scheduler } = await restoreToNewDevice({ permission: "granted" });

    expect(scheduler.pendingNotifications.size).toBe(2);
  });

  it("offers the permission prompt, then schedules stored reminders", async () => {
    const { user, scheduler } = await restoreToNewDevice({ permission: "undetermined" });

    await pressButton(user, "Allow notifications");

    expect(scheduler.pendingNotifications.size).toBe(2);
  });

  it("offers a retry when the sync at start fails", async () => {
    const listScheduledIds = jest.fn(async () => []).mockRejectedValueOnce(SCHEDULER_ERROR);
    const { user, scheduler } = await restoreToNewDevice({
      permission: "granted",
      listScheduledIds,
    });

    await pressButton(user, "Try again");

    expect(scheduler.pendingNotifications.size).toBe(2);
  });
});
