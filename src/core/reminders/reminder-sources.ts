import type { Unsubscribe } from "@/core/services/services";
import { useAccountStore } from "@/core/stores/account-store";
import { useReminderStore } from "@/core/stores/reminder-store";
import { useSettingsStore } from "@/core/stores/settings-store";

import type { ReminderSources } from "./plan-notifications";

/** Includes accounts pending deletion, which stay stored if the app closes in the undo window. */
export function getReminderSources(): ReminderSources {
  return {
    reminders: useReminderStore.getState().reminders,
    hasSalaryReminder: useSettingsStore.getState().hasSalaryReminder,
    accounts: useAccountStore.getState().accounts,
  };
}

export function subscribeToReminderSources(listener: () => void): Unsubscribe {
  const subscriptions = [useReminderStore, useSettingsStore, useAccountStore].map((store) =>
    store.subscribe(listener),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
