import type { ReactElement } from "react";

import { setReminderEnabled, type SaveToggle } from "@/core/reminders/reminder-actions";
import { useNotificationStatusStore } from "@/core/reminders/sync-notifications";
import { useServices } from "@/core/services/services-context";
import { Toggle } from "@/shared/components/toggle";

interface ReminderToggleProps {
  readonly label: string;
  readonly isEnabled: boolean;
  readonly saveToggle: SaveToggle;
}

export function ReminderToggle({
  label,
  isEnabled,
  saveToggle,
}: ReminderToggleProps): ReactElement {
  const services = useServices();
  const isDenied = useNotificationStatusStore(({ permission }) => permission === "denied");
  return (
    <Toggle
      label={label}
      isOn={isEnabled}
      isDisabled={isDenied}
      onChange={(isOn) => void setReminderEnabled(services, isOn, saveToggle)}
    />
  );
}
