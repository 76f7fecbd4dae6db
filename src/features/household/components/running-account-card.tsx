import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { calculateTermProgress, type AccountSnapshot } from "@/domain/household/account-snapshot";
import type { LedgerAccount } from "@/domain/household/holdings";
import { MaturityReminderToggle } from "@/features/deadlines";
import { Badge } from "@/shared/components/badge";
import { Card } from "@/shared/components/card";
import { FittedText } from "@/shared/components/fitted-text";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Column, SpreadRow } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { formatMonth } from "@/shared/format/dates";
import { formatPercent, formatRupees } from "@/shared/format/numbers";
import { useLayout } from "@/shared/theme/use-layout";

import { NextEventRow } from "./next-event-row";
import { ACCOUNT_LABELS } from "../account-labels";
import { formatRemainingTime } from "../event-wording";

interface RunningAccountCardProps {
  readonly account: LedgerAccount;
  readonly snapshot: AccountSnapshot;
}

export function RunningAccountCard({ account, snapshot }: RunningAccountCardProps): ReactElement {
  const today = useToday();
  const { cardContentWidth } = useLayout();
  const labels = ACCOUNT_LABELS[account.type];
  const progress = calculateTermProgress(snapshot, today);
  return (
    <Card
      title="Today"
      trailing={<Badge label={`${formatPercent(Math.floor(progress * 100))} of the term`} />}
    >
      <Column gap="$half">
        <Text variant="small" color="$textMuted">
          {labels.balance}
        </Text>
        <FittedText size="title" maxWidth={cardContentWidth}>
          {formatRupees(snapshot.balance)}
        </FittedText>
        {labels.balanceNote !== undefined && (
          <Text variant="caption" color="$textMuted">
            {labels.balanceNote}
          </Text>
        )}
      </Column>
      <Column gap="$2">
        <ProgressBar label="Progress through the term" fraction={progress} />
        <SpreadRow>
          <Text variant="caption" color="$textMuted">
            Since {formatMonth(snapshot.startDate)}
          </Text>
          <Text variant="caption" color="$textMuted">
            {formatRemainingTime(snapshot.endDate, today)}
          </Text>
        </SpreadRow>
      </Column>
      <NextEventRow type={account.type} event={snapshot.nextEvent} />
      <MaturityReminderToggle account={account} />
    </Card>
  );
}
