import { countEnteredMonths, projectYearlySalary } from "@/domain/income-tax/salary";
import type { TaxInput } from "@/domain/income-tax/tax-input";
import { formatAmountText } from "@/shared/format/numbers";

import { formatOptionalAmount } from "./amount-text";
import { formatHraPeriodValues } from "./hra-form";
import type { TaxFormValues } from "./tax-form-schema";

/** The text of the "Whole year" field. Blank when no month is entered. */
export function formatYearlySalary(monthlySalary: TaxInput["monthlySalary"]): string {
  return countEnteredMonths(monthlySalary) === 0
    ? ""
    : formatAmountText(projectYearlySalary(monthlySalary));
}

function formatOptionalAmounts<Key extends string>(
  amounts: Record<Key, number>,
): Record<Key, string> {
  const entries = Object.entries<number>(amounts).map(([key, amount]) => [
    key,
    formatOptionalAmount(amount),
  ]);
  return Object.fromEntries(entries);
}

export function formatTaxValues(input: TaxInput): TaxFormValues {
  const { salaryTds, otherTds, advanceTax } = input.taxPaid;
  return {
    ...input,
    monthlySalary: input.monthlySalary.map(formatAmountText),
    yearlySalary: formatYearlySalary(input.monthlySalary),
    oneTimePay: input.oneTimePay.map((pay) => ({ ...pay, amount: formatAmountText(pay.amount) })),
    savingsInterest: formatOptionalAmount(input.savingsInterest),
    depositInterest: formatOptionalAmount(input.depositInterest),
    dividends: formatOptionalAmount(input.dividends),
    equityGains: formatOptionalAmounts(input.equityGains),
    otherIncome: formatOptionalAmount(input.otherIncome),
    oldDeductions: formatOptionalAmounts(input.oldDeductions),
    hraPeriods: input.hraPeriods.map(formatHraPeriodValues),
    employerNps: formatOptionalAmount(input.employerNps),
    basicPlusDa: formatAmountText(input.basicPlusDa),
    taxPaid: {
      salaryTds: formatAmountText(salaryTds?.amount ?? null),
      tdsMonthOffset: salaryTds?.throughMonthOffset ?? null,
      otherTds: formatAmountText(otherTds),
      advanceTax: advanceTax.map(({ date, amount }) => ({
        date,
        amount: formatAmountText(amount),
      })),
    },
  };
}
