import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import type { LedgerType } from "@/domain/accounts/build-ledger";
import { getTimelineLimit, type AccountEvent } from "@/domain/household/account-events";
import { Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";
import { formatCountdown, formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

import { formatNextEventName } from "../event-wording";

interface NextEventRowProps {
  readonly type: LedgerType;
  readonly event: AccountEvent | null;
}

export function NextEventRow({ type, event }: NextEventRowProps): ReactElement | null {
  const today = useToday();
  if (event === null) {
    return null;
  }
  const { kind, date, amount } = event;
  const countdown = date < getTimelineLimit(today) ? ` · ${formatCountdown(date, today)}` : "";
  return (
    <>
      <Divider />
      <ValueRow
        label={formatNextEventName(type, kind)}
        note={formatDate(date) + countdown}
        value={amount > 0 ? formatRupees(amount) : ""}
        isTotal
      />
    </>
  );
}
