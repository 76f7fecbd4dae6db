import { systemClock } from "@/core/services/device/clock";
import { createMailer } from "@/core/services/device/mailer";
import type { Connectivity, Mailer, Services, Sharer, SystemTheme } from "@/core/services/services";

import { BrowserDatePicker } from "./browser-date-picker";
import { createBrowserScheduler } from "./browser-scheduler";
import { BrowserVideoPlayer } from "./browser-video-player";
import { getUrlSwitch } from "./url-switch";

const connectivity: Connectivity = {
  subscribeToStatus: (listener) => {
    const subscription = new AbortController();
    const { signal } = subscription;
    window.addEventListener("online", () => listener(true), { signal });
    window.addEventListener("offline", () => listener(false), { signal });
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

/** Downloads the file in place of the phone's share sheet. */
const sharer: Sharer = {
  shareFile: async ({ fileName, mimeType, content }) => {
    const link = document.createElement("a");
    link.download = fileName;
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.click();
  },
};

const systemTheme: SystemTheme = {
  setColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === "unspecified" ? "light dark" : scheme;
  },
};

function createBrowserMailer(feedbackAddress: string): Mailer {
  return getUrlSwitch("mail") === "none"
    ? { feedbackAddress, openDraft: async () => false }
    : createMailer(feedbackAddress);
}

export function createBrowserServices(feedbackAddress: string): Services {
  return {
    clock: systemClock,
    scheduler: createBrowserScheduler(),
    connectivity,
    mailer: createBrowserMailer(feedbackAddress),
    sharer,
    systemTheme,
    VideoPlayer: BrowserVideoPlayer,
    DatePicker: BrowserDatePicker,
  };
}
