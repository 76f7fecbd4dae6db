import type { ReactElement } from "react";

import { Notice } from "@/shared/components/notice";

export function OfflineVideoNotice(): ReactElement {
  return (
    <Notice tone="warning" icon="wifi-off" title="Videos need internet">
      The written guides and every calculator work offline.
    </Notice>
  );
}
