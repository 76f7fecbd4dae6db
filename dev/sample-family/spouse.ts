import { addYears, getYearMonth, type IsoDate } from "@/domain/calendar/dates";

import {
  buildRelativeDate,
  getCurrentYearStart,
  type SampleAccount,
  type SampleMember,
} from "./sample-member";

function listAccounts(today: IsoDate): SampleAccount[] {
  const yearStart = getCurrentYearStart(today);
  return [
    {
      name: "Office PF",
      type: "EPF",
      input: {
        startDate: addYears(yearStart, -6),
        age: 29,
        retirementAge: 58,
        monthlyWage: 35_000,
        yearlyRaisePercent: 6,
        voluntaryPercent: 0,
        contributesOnFullWage: true,
        isEpsMember: true,
        annualRate: 8.25,
        passbookBalance: { amount: 712_400, date: buildRelativeDate(today, -1, 20) },
      },
    },
    {
      name: "Index fund",
      type: "SIP",
      input: {
        startDate: buildRelativeDate(today, -44, 7),
        annualRate: 12,
        years: 15,
        monthlyInstalment: 10_000,
        stepUpPercent: 10,
        goalAmount: null,
        inflationRate: 6,
        passbookBalance: null,
      },
    },
    {
      name: "Tax saver fund",
      type: "ELSS",
      input: {
        startDate: buildRelativeDate(today, -21, 10),
        annualRate: 12,
        years: 10,
        frequency: "MONTHLY",
        amount: 4_000,
        slabRate: 30,
        other80C: 70_000,
        passbookBalance: null,
      },
    },
    {
      name: "Pension",
      type: "NPS",
      input: {
        startDate: addYears(yearStart, -3),
        annualRate: 10,
        age: 32,
        exitAge: 60,
        sector: "NON_GOVERNMENT",
        monthlyContribution: 5_000,
        stepUpPercent: 0,
        annuityPercent: 40,
        annuityRate: 6,
        passbookBalance: null,
      },
    },
    {
      name: "Hatchback",
      type: "CAR_LOAN",
      input: {
        principal: 600_000,
        annualRate: 9,
        tenureMonths: 60,
        startMonth: getYearMonth(buildRelativeDate(today, -52, 1)),
        prepayments: [],
        rateChanges: [],
      },
    },
    {
      name: "Life cover",
      type: "PMJJB",
      input: { startDate: buildRelativeDate(today, -30, 12), age: 33 },
    },
  ];
}

export const SPOUSE: SampleMember = { name: "Spouse", ageBand: "<60", listAccounts };
