import { addYears, type IsoDate } from "@/domain/calendar/dates";

import { getCurrentYearStart, type SampleAccount, type SampleMember } from "./sample-member";

function listAccounts(today: IsoDate): SampleAccount[] {
  return [
    {
      name: "College fund",
      type: "SSY",
      input: {
        startDate: addYears(getCurrentYearStart(today), -3),
        annualRate: 8.2,
        deposit: 60_000,
        frequency: "YEARLY",
        depositCalendarMonth: 4,
        isDepositByFifth: true,
        isExistingAccount: true,
        passbookBalance: null,
        girlAge: 3,
      },
    },
  ];
}

export const DAUGHTER: SampleMember = { name: "Daughter", ageBand: "<60", listAccounts };
