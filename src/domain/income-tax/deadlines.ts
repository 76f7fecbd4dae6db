import { compareByDate, type IsoDate } from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";

import {
  FILING_DEADLINE_KEYS,
  INSTALMENT_KEYS,
  type DeadlineRule,
  type FilingDeadlineKey,
  type InstalmentKey,
} from "./tax-rule-types";
import { getTaxRules, TAX_YEARS } from "./tax-rules";

/** Stored with reminders, so a key never changes. */
export type DeadlineKey = InstalmentKey | FilingDeadlineKey;

export interface Deadline {
  readonly fy: FinancialYear;
  readonly key: DeadlineKey;
  /** The last day in force: `extendedDate` if there is one, otherwise `usualDate`. */
  readonly date: IsoDate;
  readonly usualDate: IsoDate;
  readonly extendedDate: IsoDate | null;
  /** The first day of a window. Null for a single date. */
  readonly startDate: IsoDate | null;
  /** A revised return filed after this date carries a fee. */
  readonly feeAfterDate: IsoDate | null;
  /** The share of the year's advance tax due by `date`. Null for other deadlines. */
  readonly cumulativePercent: number | null;
}

function buildDeadline(fy: FinancialYear, key: DeadlineKey, rule: DeadlineRule): Deadline {
  return {
    fy,
    key,
    date: rule.extendedDate ?? rule.usualDate,
    usualDate: rule.usualDate,
    extendedDate: rule.extendedDate ?? null,
    startDate: rule.startDate ?? null,
    feeAfterDate: rule.feeAfterDate ?? null,
    cumulativePercent: null,
  };
}

function getInstalmentDeadline(fy: FinancialYear, key: InstalmentKey): Deadline {
  const { date, cumulativePercent } = getTaxRules(fy).advanceTax.instalments[key];
  return { ...buildDeadline(fy, key, { usualDate: date }), cumulativePercent };
}

export function getFilingDeadline(fy: FinancialYear, key: FilingDeadlineKey): Deadline {
  return buildDeadline(fy, key, getTaxRules(fy).deadlines[key]);
}

/** Earliest first. */
export function listDeadlines(fy: FinancialYear): Deadline[] {
  return [
    ...INSTALMENT_KEYS.map((key) => getInstalmentDeadline(fy, key)),
    ...FILING_DEADLINE_KEYS.map((key) => getFilingDeadline(fy, key)),
  ].sort(compareByDate);
}

/** The deadlines of every bundled year that fall on or after `today`, earliest first. */
export function listUpcomingDeadlines(today: IsoDate): Deadline[] {
  return TAX_YEARS.flatMap(listDeadlines)
    .filter((deadline) => deadline.date >= today)
    .sort(compareByDate);
}
