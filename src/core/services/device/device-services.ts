import { Appearance } from "react-native";

import type { Services } from "@/core/services/services";

import { systemClock } from "./clock";
import { createConnectivity } from "./connectivity";
import { DatePicker } from "./date-picker";
import { createMailer } from "./mailer";
import { createScheduler } from "./scheduler";
import { sharer } from "./sharer";
import { VideoPlayer } from "./video-player";

/** Call once, at startup: reconfiguring NetInfo removes its existing listeners. */
export function createDeviceServices(feedbackAddress: string | null): Services {
  return {
    clock: systemClock,
    scheduler: createScheduler(),
    connectivity: createConnectivity(),
    mailer: createMailer(feedbackAddress),
    sharer,
    systemTheme: Appearance,
    VideoPlayer,
    DatePicker,
  };
}
