import isDeepEqual from "fast-deep-equal";

import { projectYearlySalary, spreadYearlySalary } from "@/domain/income-tax/salary";
import { formatAmountText } from "@/shared/format/numbers";

import { readAmount } from "./amount-text";

/** True when `monthTexts` holds anything that their yearly total cannot restore. */
export function hasMonthlyDetail(monthTexts: readonly string[]): boolean {
  const salaries = monthTexts.map(readAmount);
  const isEvenSpread = isDeepEqual(salaries, spreadYearlySalary(projectYearlySalary(salaries)));
  return !isEvenSpread && monthTexts.some((text) => text !== "");
}

/** The months to show on return from "Whole year": the typed ones, or else `yearlyText` spread. */
export function restoreMonthTexts(monthTexts: readonly string[], yearlyText: string): string[] {
  const yearlySalary = readAmount(yearlyText);
  return yearlySalary === null || hasMonthlyDetail(monthTexts)
    ? [...monthTexts]
    : spreadYearlySalary(yearlySalary).map(formatAmountText);
}
