import { useState, type ReactElement } from "react";

import type { MailDraft } from "@/core/services/services";
import { useServices } from "@/core/services/services-context";
import { useOnlineStatus } from "@/core/services/use-online-status";
import { ListCard } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { Notice } from "@/shared/components/notice";
import { Text } from "@/shared/components/text";

import { buildFeedbackDraft, FEEDBACK_TOPICS, type FeedbackTopic } from "../feedback-topics";
import { CopyMessageSheet } from "./copy-message-sheet";

export function FeedbackSection(): ReactElement {
  const { feedbackAddress, openDraft } = useServices().mailer;
  const isOnline = useOnlineStatus();
  const [unopenedDraft, setUnopenedDraft] = useState<MailDraft | null>(null);

  async function composeMail(topic: FeedbackTopic): Promise<void> {
    const draft = buildFeedbackDraft(topic);
    if (!(await openDraft(draft))) {
      setUnopenedDraft(draft);
    }
  }

  if (feedbackAddress === null) {
    return (
      <Notice icon="email-off-outline" title="This test version can’t send feedback">
        Please tell the person who shared it with you what you think.
      </Notice>
    );
  }
  return (
    <>
      {!isOnline && (
        <Notice tone="warning" icon="wifi-off" title="Sending mail needs internet">
          You can write it now and send it when you’re back online.
        </Notice>
      )}
      <ListCard>
        {FEEDBACK_TOPICS.map((topic) => (
          <ListRow
            key={topic.title}
            title={topic.title}
            subtitle={topic.prompt}
            leading={<IconTile icon={topic.icon} />}
            onPress={() => void composeMail(topic)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="$textMuted" paddingHorizontal="$1">
        These open your mail app. None of your figures are included.
      </Text>
      {unopenedDraft && (
        <CopyMessageSheet
          address={feedbackAddress}
          draft={unopenedDraft}
          onClose={() => setUnopenedDraft(null)}
        />
      )}
    </>
  );
}
