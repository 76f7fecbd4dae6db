import type { LedgerType } from "@/domain/accounts/build-ledger";
import { countDaysBetween, countMonthsBetween, type IsoDate } from "@/domain/calendar/dates";
import type { AccountEvent } from "@/domain/household/account-events";
import type { HoldingEvent } from "@/domain/household/timeline";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { formatDayAndMonth, formatDuration } from "@/shared/format/dates";
import { preventLineBreaks } from "@/shared/format/line-breaks";
import { formatCount } from "@/shared/format/numbers";

import { ACCOUNT_LABELS } from "./account-labels";

function getEventLabel(type: LedgerType, kind: AccountEvent["kind"]): string {
  const { payment, payout, end } = ACCOUNT_LABELS[type];
  return { START: "starts", PAYMENT: payment, PAYOUT: payout, END: end }[kind];
}

/** "Matures" or "Premium" */
export function formatEventName(type: LedgerType, kind: AccountEvent["kind"]): string {
  const label = getEventLabel(type, kind);
  return label[0].toUpperCase() + label.slice(1);
}

/** "Matures" or "Next premium" */
export function formatNextEventName(type: LedgerType, kind: AccountEvent["kind"]): string {
  return kind === "PAYMENT" || kind === "PAYOUT"
    ? `Next ${getEventLabel(type, kind)}`
    : formatEventName(type, kind);
}

/** "FD matures 14 Mar" */
export function formatEventSummary(
  { account: { type }, kind, date }: HoldingEvent,
  today: IsoDate,
): string {
  const dateText = date === today ? "today" : preventLineBreaks(formatDayAndMonth(date));
  return `${CALCULATORS[type].shortName} ${getEventLabel(type, kind)} ${dateText}`;
}

/** "2 months left", or the days within the last month. */
export function formatRemainingTime(endDate: IsoDate, today: IsoDate): string {
  if (endDate === today) {
    return "Ends today";
  }
  const monthCount = countMonthsBetween(today, endDate);
  const duration =
    monthCount > 0
      ? formatDuration(monthCount)
      : formatCount(countDaysBetween(today, endDate), "day");
  return `${duration} left`;
}
