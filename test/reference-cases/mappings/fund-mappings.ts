import { z } from "zod";

import { addMonths, addYears, MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { countEntriesThrough, type Ledger } from "@/domain/ledger/ledger";
import { groupByTermYear } from "@/domain/ledger/ledger-years";
import { calculateElss } from "@/domain/schemes/funds/elss";
import { FUND_RULES } from "@/domain/schemes/funds/fund-input";
import { calculateSip } from "@/domain/schemes/funds/sip";
import { calculateSwp } from "@/domain/schemes/funds/swp";

import { buildSeries, defineCaseMapping } from "./case-mapping";

const NEW_ACCOUNT = { startDate: "2026-04-01", passbookBalance: null };

const TERM_SHAPE = {
  annualRate: z.number(),
  tenureMonths: z.number(),
  stepUpPercent: z.number().default(0),
};

/** The balance after the growth of month `monthNumber`, before the next withdrawal. */
function getMonthEndBalance({ openingDate, entries }: Ledger, monthNumber: number): number {
  const date = addMonths(openingDate, monthNumber);
  const entry = entries[countEntriesThrough(entries, date) - 1];
  return entry.date === date ? entry.balance + entry.payout : entry.balance;
}

export const FUND_MAPPINGS = {
  SIP: defineCaseMapping({ ...TERM_SHAPE, instalment: z.number() }, (input) => {
    const result = calculateSip({
      ...NEW_ACCOUNT,
      ...input,
      monthlyInstalment: input.instalment,
      years: input.tenureMonths / MONTHS_PER_YEAR,
      goalAmount: null,
      inflationRate: 0,
    });
    return {
      futureValue: result.finalBalance,
      invested: result.totalPaidIn,
      gain: result.totalInterest,
      valueByYear: buildSeries(groupByTermYear(result.ledger).map((year) => year.closingBalance)),
    };
  }),

  SWP: defineCaseMapping(
    { ...TERM_SHAPE, principal: z.number(), withdrawal: z.number() },
    (input) => {
      const { ledger, finalBalance, totalInterest } = calculateSwp({
        ...NEW_ACCOUNT,
        ...input,
        monthlyWithdrawal: input.withdrawal,
        years: input.tenureMonths / MONTHS_PER_YEAR,
      });
      const balances = Array.from({ length: input.tenureMonths }, (_, index) =>
        getMonthEndBalance(ledger, index + 1),
      );
      return { finalBalance, growth: totalInterest, balanceByMonth: buildSeries(balances) };
    },
  ),

  ELSS: defineCaseMapping(
    {
      invested: z.number().optional(),
      redemptionValue: z.number().default(0),
      yearlyInvestment: z.number().default(0),
      slabRate: z.number().default(0),
    },
    ({ invested, redemptionValue, yearlyInvestment, slabRate }) => {
      const { startDate } = NEW_ACCOUNT;
      const years = FUND_RULES.elss.lockInYears;
      const result = calculateElss({
        startDate,
        years,
        slabRate,
        frequency: "ONE_TIME",
        amount: invested ?? yearlyInvestment,
        annualRate: 0,
        other80C: 0,
        passbookBalance: { amount: redemptionValue, date: addYears(startDate, years) },
      });
      return { ...result.gainsTax, taxSaved: result.yearlyTaxSaved };
    },
  ),
};
