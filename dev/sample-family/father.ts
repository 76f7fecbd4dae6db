import type { IsoDate } from "@/domain/calendar/dates";

import { buildRelativeDate, type SampleAccount, type SampleMember } from "./sample-member";

function listAccounts(today: IsoDate): SampleAccount[] {
  return [
    {
      name: "Senior savings",
      type: "SCSS",
      input: {
        startDate: buildRelativeDate(today, -30, 10),
        annualRate: 8.2,
        principal: 1_500_000,
        tenureYears: 5,
      },
    },
    {
      name: "Monthly income",
      type: "MIS",
      input: {
        startDate: buildRelativeDate(today, -18, 20),
        annualRate: 7.4,
        principal: 450_000,
        holding: "SINGLE",
      },
    },
    {
      name: "Post office NSC",
      type: "NSC",
      input: { startDate: buildRelativeDate(today, -50, 18), annualRate: 6.8, principal: 100_000 },
    },
    {
      name: "Pension account",
      type: "SAVINGS",
      input: {
        startDate: buildRelativeDate(today, -30, 1),
        annualRate: 2.5,
        provider: "BANK",
        initialDeposit: 150_000,
        monthlyDeposit: 2_000,
        tenureMonths: 120,
        passbookBalance: { amount: 218_500, date: buildRelativeDate(today, -1, 28) },
      },
    },
  ];
}

export const FATHER: SampleMember = { name: "Father", ageBand: "60-79", listAccounts };
