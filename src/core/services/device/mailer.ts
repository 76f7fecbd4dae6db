import * as Linking from "expo-linking";

import type { MailDraft, Mailer } from "@/core/services/services";

/** RFC 6068: fields are percent-encoded, and line breaks in the body are CRLF. */
function buildMailtoUrl(address: string, draft: MailDraft): string {
  const subject = encodeURIComponent(draft.subject);
  const body = encodeURIComponent(draft.body.replace(/\r?\n/g, "\r\n"));
  return `mailto:${address}?subject=${subject}&body=${body}`;
}

export function createMailer(feedbackAddress: string | null): Mailer {
  async function openDraft(draft: MailDraft): Promise<boolean> {
    if (feedbackAddress === null) {
      return false;
    }
    try {
      const url = buildMailtoUrl(feedbackAddress, draft);
      if (!(await Linking.canOpenURL(url))) {
        return false;
      }
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  }

  return { feedbackAddress, openDraft };
}
