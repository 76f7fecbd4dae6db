import { useAccountStore } from "@/core/stores/account-store";
import { useSettingsStore } from "@/core/stores/settings-store";
import { addDays } from "@/domain/calendar/dates";
import { buildAccount } from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";

import { syncNotifications } from "./sync-notifications";

const FEBRUARY_ID = "salary:2027-01:2027-02-01";

function createGrantedServices(now) {
  const services = createFakeServices({ now });
  services.scheduler.permission = "granted";
  return services;
}

/** `count` five-year accounts that start on consecutive days. */
function buildMaturingAccounts(firstStartDate, count) {
  return Array.from({ length: count }, (_, index) => {
    const input = { startDate: addDays(firstStartDate, index), annualRate: 7, principal: 1000 };
    return buildAccount({ type: "NSC", input }, { hasMaturityReminder: true });
  });
}

beforeEach(() => {
  useSettingsStore.setState({ hasSalaryReminder: true });
  useAccountStore.setState({ accounts: [] });
});

it.each([
  ["2027-02-01T08:59", true],
  ["2027-02-01T09:00", false],
])("at %s, schedules that day's notification: %s", async (now, isScheduled) => {
  const services = createGrantedServices(now);

  await syncNotifications(services);

  expect(services.scheduler.pendingNotifications.has(FEBRUARY_ID)).toBe(isScheduled);
});

it("keeps a notification that was due earlier today and is still pending", async () => {
  const services = createGrantedServices();
  await syncNotifications(services);
  services.clock.setNow("2027-02-01T09:10");

  await syncNotifications(services, "rescheduleAll");

  expect(services.scheduler.pendingNotifications.has(FEBRUARY_ID)).toBe(true);
});

it("schedules nothing without the permission", async () => {
  const services = createFakeServices();

  await syncNotifications(services);

  expect(services.scheduler.pendingNotifications.size).toBe(0);
});

it("cancels a notification that no reminder plans", async () => {
  const services = createGrantedServices();
  services.scheduler.pendingNotifications.set("orphan", {});

  await syncNotifications(services);

  expect(services.scheduler.pendingNotifications.has("orphan")).toBe(false);
});

it.each([
  ["scheduleMissing", 0],
  ["rescheduleAll", 12],
])("in mode %s, replaces %i of 12 listed notifications", async (mode, callCount) => {
  const services = createGrantedServices();
  await syncNotifications(services);
  services.scheduler.scheduleNotification.mockClear();

  await syncNotifications(services, mode);

  expect(services.scheduler.scheduleNotification).toHaveBeenCalledTimes(callCount);
});

it("evicts the latest notifications to keep the nearest 60", async () => {
  const services = createGrantedServices();
  const laterAccounts = buildMaturingAccounts("2025-01-01", 30);
  useAccountStore.setState({ accounts: laterAccounts });
  await syncNotifications(services);
  useAccountStore.setState({
    accounts: [...laterAccounts, ...buildMaturingAccounts("2022-06-01", 24)],
  });

  await syncNotifications(services);

  const years = [...services.scheduler.pendingNotifications.values()].map(({ triggerTime }) =>
    triggerTime.getFullYear(),
  );
  expect(years).toHaveLength(60);
  expect(Math.max(...years)).toBe(2028);
});

it("ends at the latest state when a sync starts during another", async () => {
  const services = createGrantedServices();
  let secondSync;
  services.scheduler.scheduleNotification.mockImplementationOnce(async () => {
    useSettingsStore.setState({ hasSalaryReminder: false });
    secondSync = syncNotifications(services);
  });

  await syncNotifications(services);
  await secondSync;

  expect(services.scheduler.pendingNotifications.size).toBe(0);
});

it("recovers on the sync after a failed one", async () => {
  const services = createGrantedServices();
  services.scheduler.listScheduledIds.mockRejectedValueOnce(new Error("Scheduler unavailable"));

  const results = await Promise.all([syncNotifications(services), syncNotifications(services)]);

  expect(results).toEqual([false, true]);
});
