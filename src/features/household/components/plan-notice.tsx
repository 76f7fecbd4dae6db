import type { ReactElement } from "react";

import { updateAccountFields } from "@/core/stores/account-writes";
import { attemptWrite } from "@/core/stores/attempt-write";
import { Notice } from "@/shared/components/notice";

export function PlanNotice({ accountId }: { readonly accountId: string }): ReactElement {
  return (
    <Notice
      tone="accent"
      icon="lightbulb-outline"
      title="This is a plan"
      action={{
        label: "I have this account now",
        onPress: () => void attemptWrite(updateAccountFields(accountId, { isPlan: false })),
      }}
    >
      It stays out of your totals and your tax.
    </Notice>
  );
}
