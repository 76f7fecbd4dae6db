import type { ReactElement } from "react";

import { useUnreadableRecordStore } from "@/core/stores/load-stores";
import { Notice } from "@/shared/components/notice";
import { formatCount } from "@/shared/format/numbers";

/** The notice returns at the next start, for as long as a record stays unreadable. */
function dismissNotice(): void {
  useUnreadableRecordStore.setState({ unreadableCount: 0 });
}

export function UnreadableRecordsNotice(): ReactElement | null {
  const { unreadableCount } = useUnreadableRecordStore();
  if (unreadableCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={`${formatCount(unreadableCount, "saved item")} couldn’t be read`}
      action={{ label: "Dismiss", onPress: dismissNotice }}
      actionIcon="close"
    >
      Nothing was deleted or changed, and everything else is here.
    </Notice>
  );
}
