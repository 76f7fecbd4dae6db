import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";
import { passbookBalanceSchema } from "@/domain/schemes/passbook-balance";

import fundRules from "./fund-rules.json";

export const FUND_RULES = fundRules;

/** The fields that every mutual fund calculator has. */
export const fundInputSchema = z.object({
  startDate: isoDateSchema,
  /** The assumed return, in percent a year. */
  annualRate: z.number(),
  /** Counted from `startDate`, with or without a passbook balance. */
  years: z.number(),
  passbookBalance: passbookBalanceSchema.nullable(),
});

export type FundInput = z.infer<typeof fundInputSchema>;

/** The fields that SIP and lump sum share. */
export const goalFundInputSchema = fundInputSchema.extend({
  /** "I have a goal": the final value for which the investment is solved. */
  goalAmount: z.number().nullable(),
  /** For `calculatePresentValue`. */
  inflationRate: z.number(),
});
