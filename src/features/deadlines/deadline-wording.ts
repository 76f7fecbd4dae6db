import { getYear, getYearMonth, getDayOfMonth, type IsoDate } from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import type { Deadline } from "@/domain/income-tax/deadlines";
import {
  formatCountdown,
  formatDate,
  formatDayAndMonth,
  formatMonthName,
  formatShortMonthName,
} from "@/shared/format/dates";

interface RowContext {
  readonly today: IsoDate;
  readonly selectedYear: FinancialYear;
  /** False with large text, where the row omits its date tile. */
  readonly hasDateTile: boolean;
  /** Replaces the countdown, so that a toggle adds no line to the row. */
  readonly scheduleText: string | null;
}

export function isWindowOpen({ startDate, date }: Deadline, today: IsoDate): boolean {
  return startDate !== null && startDate <= today && today <= date;
}

/** "15 March", or "31 March 2028" outside `today`'s calendar year. */
export function formatHeroDate(date: IsoDate, today: IsoDate): string {
  const dayAndMonth = `${getDayOfMonth(date)} ${formatMonthName(date)}`;
  return getYear(date) === getYear(today) ? dayAndMonth : `${dayAndMonth} ${getYear(date)}`;
}

/** "Reminds on 8 and 15 Mar", or "Reminds on 1 Jan, 1 Feb and 1 Mar". `dates` must not be empty. */
export function describeReminderDates(dates: readonly IsoDate[]): string {
  const lastDate = dates[dates.length - 1];
  const earlierDates = dates
    .slice(0, -1)
    .map((date) =>
      getYearMonth(date) === getYearMonth(lastDate) ? getDayOfMonth(date) : formatDayAndMonth(date),
    );
  const prefix = earlierDates.length > 0 ? `${earlierDates.join(", ")} and ` : "";
  return `Reminds on ${prefix}${formatDayAndMonth(lastDate)}`;
}

/** The part of `date` that neither the tile nor the countdown conveys. */
function describeDate(date: IsoDate, { today, hasDateTile }: RowContext): string | null {
  if (!hasDateTile) {
    return formatDate(date);
  }
  return date < today || getYear(date) !== getYear(today) ? String(getYear(date)) : null;
}

function describeRemainingTime(deadline: Deadline, today: IsoDate): string | null {
  const { startDate, date } = deadline;
  if (date < today) {
    return null;
  }
  if (startDate === null) {
    return formatCountdown(date, today);
  }
  return isWindowOpen(deadline, today)
    ? `Open now, ${formatShortMonthName(startDate)} to ${formatShortMonthName(date)}`
    : `Opens on ${formatDayAndMonth(startDate)}`;
}

function describeExtension({ usualDate, extendedDate }: Deadline): string | null {
  return extendedDate === null
    ? null
    : `Extended from ${formatDayAndMonth(usualDate)} to ${formatDayAndMonth(extendedDate)}`;
}

function describeFee({ feeAfterDate, date }: Deadline, today: IsoDate): string | null {
  if (feeAfterDate === null || date < today) {
    return null;
  }
  return today > feeAfterDate ? "A fee now applies" : `Fee after ${formatDate(feeAfterDate)}`;
}

/** A row's subtitle: when the deadline falls, then a line each for an extension and a fee. */
export function describeDeadline(deadline: Deadline, context: RowContext): string {
  const timing = [
    deadline.fy === context.selectedYear ? null : `FY ${deadline.fy}`,
    describeDate(deadline.date, context),
    context.scheduleText ?? describeRemainingTime(deadline, context.today),
  ]
    .filter(Boolean)
    .join(context.hasDateTile ? " · " : "\n");
  return [timing, describeExtension(deadline), describeFee(deadline, context.today)]
    .filter(Boolean)
    .join("\n");
}
