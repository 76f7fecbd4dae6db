import type { Calculation } from "@/domain/accounts/calculation";
import type { Profile } from "@/domain/accounts/profile";
import { buildDate, getMonthIndex, type IsoDate } from "@/domain/calendar/dates";
import { getFinancialYear, getFinancialYearStart } from "@/domain/calendar/financial-year";

export type SampleAccount = Calculation & { readonly name: string; readonly isPlan?: boolean };

export interface SampleMember extends Pick<Profile, "name" | "ageBand"> {
  readonly listAccounts: (today: IsoDate) => SampleAccount[];
}

/** The date of `day` in the month `monthOffset` months from `today`. */
export function buildRelativeDate(today: IsoDate, monthOffset: number, day: number): IsoDate {
  return buildDate(getMonthIndex(today) + monthOffset, day);
}

export function getCurrentYearStart(today: IsoDate): IsoDate {
  return getFinancialYearStart(getFinancialYear(today));
}
