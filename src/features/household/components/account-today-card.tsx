import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import type { Account } from "@/domain/accounts/account";
import { hasLedger } from "@/domain/accounts/build-ledger";
import { buildAccountSnapshot } from "@/domain/household/account-snapshot";
import { MaturityReminderToggle } from "@/features/deadlines";
import { Badge } from "@/shared/components/badge";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong, Text } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

import { NextEventRow } from "./next-event-row";
import { PlanNotice } from "./plan-notice";
import { RunningAccountCard } from "./running-account-card";
import { ACCOUNT_LABELS } from "../account-labels";

/** A saved account's state today. Null for a type without a ledger. */
export function AccountTodayCard({ account }: { readonly account: Account }): ReactElement | null {
  const today = useToday();
  if (!hasLedger(account)) {
    return null;
  }
  if (account.isPlan) {
    return <PlanNotice accountId={account.id} />;
  }

  const snapshot = buildAccountSnapshot(account, today);
  const endDateText = formatDate(snapshot.endDate);
  switch (snapshot.status) {
    case "FUTURE":
      return (
        <Card title="Today" trailing={<Badge label="Not started" tone="warning" />}>
          <Text variant="small" color="$textMuted">
            It joins your totals on the day it starts.
          </Text>
          <NextEventRow type={account.type} event={snapshot.nextEvent} />
          <MaturityReminderToggle account={account} />
        </Card>
      );
    case "RUNNING":
      return <RunningAccountCard account={account} snapshot={snapshot} />;
    case "ENDED":
      return (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={`${ACCOUNT_LABELS[account.type].ended} on ${endDateText}`}
        >
          It no longer counts in your totals.
        </Notice>
      );
    case "PROJECTION_ENDED":
      return (
        <Notice tone="warning" icon="update" title={`This estimate ended on ${endDateText}`}>
          Your savings still count its last value, <Strong>{formatRupees(snapshot.balance)}</Strong>
          . Make the term longer to bring it up to date.
        </Notice>
      );
  }
}
