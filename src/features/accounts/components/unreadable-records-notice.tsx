import type { ReactElement } from "react";

import { useUnreadableRecordStore } from "@/core/stores/load-stores";
import { Notice } from "@/shared/components/notice";
import { formatCount } from "@/shared/format/numbers";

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
    >
      Nothing was deleted or changed, and everything else is here.
    </Notice>
  );
}
