import {
  countDaysInMonth,
  getDayOfMonth,
  getMonthIndex,
  getYearMonth,
  MONTHS_PER_YEAR,
  type IsoDate,
  type YearMonth,
} from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import { roundToRupee } from "@/domain/money/rounding";
import { sumAmounts } from "@/domain/money/sum-amounts";

import { calculateIncomeTax } from "./income-tax";
import { getMonthOffset, listPayMonths, projectMonthlySalary, type PayMonth } from "./salary";
import { createEmptyTaxInput, type TaxInput } from "./tax-input";
import type { Regime } from "./tax-rule-types";

/** The last days of a month, in which its payslip may or may not have arrived. */
const PAYSLIP_WINDOW_DAYS = 7;
/** With fewer months of pay, low TDS may come from a payroll that starts deducting late. */
const MIN_MONTHS_FOR_UNDER_DEDUCTION = 6;
const MIN_TDS_TO_PRO_RATA_RATIO = 0.5;

type SalaryTds = NonNullable<TaxInput["taxPaid"]["salaryTds"]>;

/** What the employer is expected to deduct after the month that the entered TDS runs through. */
export interface ExpectedTds {
  /** Over `elapsedMonths` and `remainingMonths` together. */
  readonly total: number;
  readonly monthlyAmount: number;
  /** Months with pay that ended after the entered TDS and before today. */
  readonly elapsedMonths: readonly YearMonth[];
  /** Months with pay from today's month on, except any that the entered TDS covers. */
  readonly remainingMonths: readonly YearMonth[];
}

/** The last month that has ended, limited to `fy`: the current month may not have been paid yet. */
export function getDefaultTdsMonthOffset(fy: FinancialYear, today: IsoDate): number {
  return Math.min(Math.max(getMonthOffset(fy, today) - 1, 0), MONTHS_PER_YEAR - 1);
}

/** Whether a TDS total entered on `today` could run through either of two months of `fy`. */
export function isTdsMonthAmbiguous(fy: FinancialYear, today: IsoDate): boolean {
  const monthOffset = getMonthOffset(fy, today);
  const remainingDayCount = countDaysInMonth(getMonthIndex(today)) - getDayOfMonth(today);
  return (
    monthOffset > 0 && monthOffset < MONTHS_PER_YEAR && remainingDayCount < PAYSLIP_WINDOW_DAYS
  );
}

/** Section 192: by March an employer must have deducted the whole tax on the salary. */
export function calculateTaxOnSalary(input: TaxInput, regime: Regime): number {
  const salaryOnlyInput = {
    ...input,
    savingsInterest: 0,
    depositInterest: 0,
    dividends: 0,
    equityGains: createEmptyTaxInput(input.fy, input.ageBand).equityGains,
    otherIncome: 0,
  };
  return calculateIncomeTax(salaryOnlyInput)[regime].totalTax;
}

function listOneTimePayThrough(input: TaxInput, monthOffset: number): TaxInput["oneTimePay"] {
  return input.oneTimePay.filter((pay) => pay.monthOffset <= monthOffset);
}

/** A twelfth of the tax on the pay known in `monthOffset`, which excludes later raises and bonuses. */
function calculateProRataTax(input: TaxInput, regime: Regime, monthOffset: number): number {
  const monthlySalary = projectMonthlySalary(input.monthlySalary).map((salary, offset) =>
    offset <= monthOffset ? salary : null,
  );
  const oneTimePay = listOneTimePayThrough(input, monthOffset);
  return calculateTaxOnSalary({ ...input, monthlySalary, oneTimePay }, regime) / MONTHS_PER_YEAR;
}

/** Whether `salaryTds` is too low to expect that the employer catches up by March. */
function isUnderDeducted(input: TaxInput, regime: Regime, salaryTds: SalaryTds): boolean {
  const paidMonthOffsets = listPayMonths(input)
    .slice(0, salaryTds.throughMonthOffset + 1)
    .flatMap(({ amount }, offset) => (amount > 0 ? [offset] : []));
  if (paidMonthOffsets.length < MIN_MONTHS_FOR_UNDER_DEDUCTION) {
    return false;
  }
  const proRataTax = paidMonthOffsets.reduce(
    (total, offset) => total + calculateProRataTax(input, regime, offset),
    0,
  );
  return salaryTds.amount < MIN_TDS_TO_PRO_RATA_RATIO * proRataTax;
}

function sumRegularPay(months: readonly PayMonth[]): number {
  return months.reduce((total, { amount, oneTimePay }) => total + amount - oneTimePay, 0);
}

/**
 * TDS on later regular pay at the same share as so far, without the tax on one-time pay. It exceeds
 * the tax on salary when other income was declared to the employer.
 */
function extrapolateRegularTds(input: TaxInput, regime: Regime, salaryTds: SalaryTds): number {
  const payMonths = listPayMonths(input);
  const paySoFar = sumRegularPay(payMonths.slice(0, salaryTds.throughMonthOffset + 1));
  if (paySoFar === 0) {
    return 0;
  }
  const oneTimePay = listOneTimePayThrough(input, salaryTds.throughMonthOffset);
  const oneTimeTax =
    calculateIncomeTax({ ...input, oneTimePay })[regime].totalTax -
    calculateIncomeTax({ ...input, oneTimePay: [] })[regime].totalTax;
  const regularTds = Math.max(0, salaryTds.amount - oneTimeTax);
  return (regularTds / paySoFar) * (sumRegularPay(payMonths) - paySoFar);
}

function estimateLaterTds(input: TaxInput, regime: Regime, salaryTds: SalaryTds): number {
  const regularTds = extrapolateRegularTds(input, regime, salaryTds);
  if (isUnderDeducted(input, regime, salaryTds)) {
    return regularTds;
  }
  const taxOnSalary = calculateTaxOnSalary(input, regime);
  const oneTimePay = listOneTimePayThrough(input, salaryTds.throughMonthOffset);
  const laterOneTimeTax = taxOnSalary - calculateTaxOnSalary({ ...input, oneTimePay }, regime);
  return Math.max(taxOnSalary - salaryTds.amount, regularTds + laterOneTimeTax);
}

/** At most `taxAfterTds`. Null when salary TDS is unknown or no month with pay follows it. */
export function calculateExpectedTds(
  input: TaxInput,
  regime: Regime,
  taxAfterTds: number,
  today: IsoDate,
): ExpectedTds | null {
  const { salaryTds } = input.taxPaid;
  if (salaryTds === null) {
    return null;
  }
  const laterMonths = listPayMonths(input)
    .slice(salaryTds.throughMonthOffset + 1)
    .filter((month) => month.amount > 0);
  if (laterMonths.length === 0) {
    return null;
  }

  const maxTds = Math.min(taxAfterTds, sumAmounts(laterMonths));
  const total = roundToRupee(Math.min(estimateLaterTds(input, regime, salaryTds), maxTds));
  const months = laterMonths.map(({ month }) => month);
  const currentMonth = getYearMonth(today);
  return {
    total,
    monthlyAmount: roundToRupee(total / months.length),
    elapsedMonths: months.filter((month) => month < currentMonth),
    remainingMonths: months.filter((month) => month >= currentMonth),
  };
}
