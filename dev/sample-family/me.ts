import { addYears, getYearMonth, type IsoDate } from "@/domain/calendar/dates";
import { listFinancialYearMonths } from "@/domain/calendar/financial-year";
import { createEmptyTaxInput, type TaxInput } from "@/domain/income-tax/tax-input";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";

import {
  buildRelativeDate,
  getCurrentYearStart,
  type SampleAccount,
  type SampleMember,
} from "./sample-member";

const MONTHLY_SALARY = 150_000;
const YEARLY_TDS = 136_000;

/** Salary and TDS are entered up to the month before `today`, and at least for April. */
function buildTaxInput(today: IsoDate): TaxInput {
  const input = createEmptyTaxInput(getDefaultTaxYear(today).fy, "<60");
  const months = listFinancialYearMonths(input.fy);
  const enteredCount = Math.max(1, months.filter((month) => month < getYearMonth(today)).length);
  return {
    ...input,
    monthlySalary: months.map((_, offset) => (offset < enteredCount ? MONTHLY_SALARY : null)),
    oldDeductions: {
      ...input.oldDeductions,
      c80C: 100_000,
      d80D: 15_000,
      homeLoanInterest: 200_000,
      hra: 240_000,
    },
    taxPaid: {
      ...input.taxPaid,
      salaryTds: {
        amount: Math.round((YEARLY_TDS * enteredCount) / months.length),
        throughMonthOffset: enteredCount - 1,
      },
    },
  };
}

function listAccounts(today: IsoDate): SampleAccount[] {
  const yearStart = getCurrentYearStart(today);
  const taxInput = buildTaxInput(today);
  return [
    { name: `My tax ${taxInput.fy}`, type: "INCOME_TAX", input: taxInput },
    {
      name: "Flat",
      type: "HOME_LOAN",
      input: {
        principal: 5_000_000,
        annualRate: 8.5,
        tenureMonths: 240,
        startMonth: getYearMonth(yearStart),
        prepayments: [],
        rateChanges: [],
      },
    },
    {
      name: "Emergency fund",
      type: "FD",
      input: {
        startDate: buildRelativeDate(today, -10, 14),
        annualRate: 7,
        principal: 500_000,
        provider: "BANK",
        tenureYears: 1,
        tenureMonths: 0,
        tenureDays: 0,
        compounding: "quarterly",
        payout: "cumulative",
        isTaxSaver: false,
      },
    },
    {
      name: "My PPF",
      type: "PPF",
      input: {
        startDate: addYears(yearStart, -4),
        annualRate: 7.1,
        deposit: 12_500,
        frequency: "MONTHLY",
        depositCalendarMonth: 4,
        isDepositByFifth: true,
        isExistingAccount: true,
        passbookBalance: { amount: 705_000, date: buildRelativeDate(today, -1, 5) },
        tenureYears: 15,
        hasExtensionDeposits: true,
      },
    },
    {
      name: "Next car",
      type: "CAR_LOAN",
      isPlan: true,
      input: {
        principal: 900_000,
        annualRate: 9,
        tenureMonths: 60,
        startMonth: getYearMonth(buildRelativeDate(today, 9, 1)),
        prepayments: [],
        rateChanges: [],
      },
    },
  ];
}

export const ME: SampleMember = { name: "Me", ageBand: "<60", listAccounts };
