import { useAccountStore } from "@/core/stores/account-store";
import { useProfileStore } from "@/core/stores/profile-store";
import { useRateStore } from "@/core/stores/rate-store";
import { useReminderStore } from "@/core/stores/reminder-store";
import { useSettingsStore } from "@/core/stores/settings-store";

export const NOW = new Date("2027-01-09T10:00");

export function getStoreState() {
  return {
    ...useProfileStore.getState(),
    ...useAccountStore.getState(),
    ...useReminderStore.getState(),
    ...useRateStore.getState(),
    ...useSettingsStore.getState(),
  };
}
