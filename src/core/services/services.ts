import type { ComponentType } from "react";

import type { DatePickerProps } from "@/shared/forms/date-picker-context";

export type Unsubscribe = () => void;

export interface Clock {
  readonly getNow: () => Date;
}

/** `undetermined` means that a request can still show the system prompt. */
export type NotificationPermission = "undetermined" | "granted" | "denied";

export interface LocalNotification {
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly triggerTime: Date;
}

export interface Scheduler {
  readonly getPermission: () => Promise<NotificationPermission>;
  readonly requestPermission: () => Promise<NotificationPermission>;
  readonly openSettings: () => Promise<void>;
  readonly listScheduledIds: () => Promise<readonly string[]>;
  /** Replaces a pending notification with the same `id`. */
  readonly scheduleNotification: (notification: LocalNotification) => Promise<void>;
  readonly cancelNotification: (id: string) => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  readonly subscribeToTaps: (listener: (notificationId: string) => void) => Unsubscribe;
}

export interface Connectivity {
  /** Reports the current state, then every change. */
  readonly subscribeToStatus: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface MailDraft {
  readonly subject: string;
  readonly body: string;
}

export interface Mailer {
  /** `null` in a build that was made without a feedback address. */
  readonly feedbackAddress: string | null;
  /** Resolves to `false` when no mail app opens. */
  readonly openDraft: (draft: MailDraft) => Promise<boolean>;
}

export interface SharedFile {
  /** A safe file name with its extension. */
  readonly fileName: string;
  readonly mimeType: "text/plain" | "text/csv";
  readonly content: string;
}

export interface Sharer {
  /** Rejects when the file cannot be written or the share sheet cannot open. */
  readonly shareFile: (file: SharedFile) => Promise<void>;
}

export type VideoSource = { readonly videoId: string } | { readonly searchQuery: string };

/** The player fills its parent and starts loading when mounted. */
export interface VideoPlayerProps {
  readonly source: VideoSource;
  readonly onReady: () => void;
  readonly onError: () => void;
}

export interface SystemTheme {
  /** Themes the system dialogs and bars. `unspecified` follows the phone. */
  readonly setColorScheme: (scheme: "light" | "dark" | "unspecified") => void;
}

/** What a browser or a test cannot supply, or must control. Each entry point hands in its own. */
export interface Services {
  readonly clock: Clock;
  readonly scheduler: Scheduler;
  readonly connectivity: Connectivity;
  readonly mailer: Mailer;
  readonly sharer: Sharer;
  readonly systemTheme: SystemTheme;
  readonly VideoPlayer: ComponentType<VideoPlayerProps>;
  readonly DatePicker: ComponentType<DatePickerProps>;
}
