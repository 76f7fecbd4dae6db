import { z } from "zod";

import { groupByTermYear } from "@/domain/ledger/ledger-years";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { calculateFd, fdInputSchema } from "@/domain/schemes/deposits/fd";
import { calculateKvp } from "@/domain/schemes/deposits/kvp";
import { calculateMis } from "@/domain/schemes/deposits/mis";
import { calculateNsc } from "@/domain/schemes/deposits/nsc";
import { calculatePpf, ppfInputSchema } from "@/domain/schemes/deposits/ppf";
import { calculateRd } from "@/domain/schemes/deposits/rd";
import { calculateScss } from "@/domain/schemes/deposits/scss";
import { calculateSsy } from "@/domain/schemes/deposits/ssy";
import type { SchemeResult } from "@/domain/schemes/scheme-result";

import { buildSeries, defineCaseMapping } from "./case-mapping";

// Published examples are undated and assume whole financial years and whole quarters.
const startDate = "2026-04-01";

const SINGLE_DEPOSIT_SHAPE = { principal: z.number(), annualRate: z.number() };

const SCHEDULED_DEPOSIT_SHAPE = {
  deposit: z.number(),
  frequency: ppfInputSchema.shape.frequency,
  annualRate: z.number(),
  depositByFifth: z.boolean(),
  depositCalendarMonth: z.number().default(4),
};

const NEW_ACCOUNT = { startDate, isExistingAccount: false, passbookBalance: null };

function mapResult(result: SchemeResult) {
  const years = groupByTermYear(result.ledger);
  return {
    deposited: result.totalPaidIn,
    interest: result.totalInterest,
    maturity: result.finalBalance,
    totalReceived: result.finalBalance + result.totalPayout,
    balanceByYear: buildSeries(years.map((year) => year.closingBalance)),
    interestByYear: buildSeries(years.map((year) => year.interest)),
  };
}

export const DEPOSIT_MAPPINGS = {
  FD: defineCaseMapping(
    {
      ...SINGLE_DEPOSIT_SHAPE,
      variant: fdInputSchema.shape.provider.default("BANK"),
      tenureMonths: z.number().default(0),
      tenureDays: z.number().default(0),
      compounding: fdInputSchema.shape.compounding.default("quarterly"),
      payout: fdInputSchema.shape.payout.default("cumulative"),
    },
    ({ variant, ...input }) => {
      const result = calculateFd({
        ...input,
        startDate,
        provider: variant,
        tenureYears: 0,
        isTaxSaver: false,
      });
      return { ...mapResult(result), payout: result.periodicPayout?.amount };
    },
  ),

  RD: defineCaseMapping(
    { instalment: z.number(), annualRate: z.number(), tenureMonths: z.number() },
    (input) => mapResult(calculateRd({ ...input, startDate, provider: "BANK" })),
  ),

  PPF: defineCaseMapping(
    { ...SCHEDULED_DEPOSIT_SHAPE, years: z.number() },
    ({ years, depositByFifth, ...input }) =>
      mapResult(
        calculatePpf({
          ...input,
          ...NEW_ACCOUNT,
          isDepositByFifth: depositByFifth,
          tenureYears: years,
          hasExtensionDeposits: true,
        }),
      ),
  ),

  SSY: defineCaseMapping(
    {
      ...SCHEDULED_DEPOSIT_SHAPE,
      years: z.literal(DEPOSIT_RULES.ssy.tenureYears),
      depositYears: z.literal(DEPOSIT_RULES.ssy.depositYears),
    },
    ({ depositByFifth, ...input }) =>
      mapResult(
        calculateSsy({ ...input, ...NEW_ACCOUNT, isDepositByFifth: depositByFifth, girlAge: 0 }),
      ),
  ),

  SCSS: defineCaseMapping({ ...SINGLE_DEPOSIT_SHAPE, years: z.number() }, ({ years, ...input }) => {
    const result = calculateScss({ ...input, startDate, tenureYears: years });
    return { ...mapResult(result), payout: result.quarterlyPayout };
  }),

  MIS: defineCaseMapping(
    { ...SINGLE_DEPOSIT_SHAPE, years: z.literal(DEPOSIT_RULES.mis.tenureYears) },
    (input) => {
      const result = calculateMis({ ...input, startDate, holding: "JOINT" });
      return { ...mapResult(result), payout: result.monthlyPayout };
    },
  ),

  NSC: defineCaseMapping(SINGLE_DEPOSIT_SHAPE, (input) =>
    mapResult(calculateNsc({ ...input, startDate })),
  ),

  KVP: defineCaseMapping(SINGLE_DEPOSIT_SHAPE, (input) => {
    const result = calculateKvp({ ...input, startDate });
    return { ...mapResult(result), doublingMonths: result.doublingMonths ?? undefined };
  }),
};
