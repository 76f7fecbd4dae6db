import { View } from "react-native";

import { createFakeScheduler } from "./fake-scheduler";

/** `localTime` has no offset, so the calendar date is the same in every time zone. */
function createFakeClock(localTime) {
  let now = new Date(localTime);
  return {
    getNow: () => now,
    setNow: (nextLocalTime) => {
      now = new Date(nextLocalTime);
    },
  };
}

function createFakeConnectivity(isInitiallyOnline) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribeToStatus: (listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (isNowOnline) => {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** The two components expose their props to `fireEvent`: "ready", "error", "select", "cancel". */
export function createFakeServices({ now = "2027-01-09T10:00", isOnline = true } = {}) {
  return {
    clock: createFakeClock(now),
    scheduler: createFakeScheduler(),
    connectivity: createFakeConnectivity(isOnline),
    mailer: { feedbackAddress: "feedback@example.com", openDraft: jest.fn(async () => true) },
    sharer: { shareFile: jest.fn(async () => {}) },
    systemTheme: { setColorScheme: jest.fn() },
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
  };
}
