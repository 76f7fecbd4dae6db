import { Platform } from "react-native";

import type { MailDraft } from "@/core/services/services";
import type { IconName } from "@/shared/components/icon";

import { getAppVersion } from "./app-version";

export interface FeedbackTopic {
  readonly title: string;
  readonly icon: IconName;
  readonly subject: string;
  /** The row's subtitle, and the first line of the mail. */
  readonly prompt: string;
}

export const FEEDBACK_TOPICS: readonly FeedbackTopic[] = [
  {
    title: "Send feedback",
    icon: "message-text-outline",
    subject: "Lakhwise feedback",
    prompt: "What works, and what doesn’t?",
  },
  {
    title: "Ask a question",
    icon: "help-circle-outline",
    subject: "Lakhwise question",
    prompt: "What would you like to know?",
  },
  {
    title: "Request a feature",
    icon: "lightbulb-on-outline",
    subject: "Lakhwise feature request",
    prompt: "What should Lakhwise do next?",
  },
];

/** The draft names the app version and the platform, and contains no stored data. */
export function buildFeedbackDraft({ subject, prompt }: FeedbackTopic): MailDraft {
  return { subject, body: `${prompt}\n\n\nLakhwise ${getAppVersion()} (${Platform.OS})` };
}
