import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";

/** Every preset rate, in display order. */
export const RATE_KEYS = [
  "PPF",
  "SSY",
  "SCSS",
  "MIS",
  "NSC",
  "KVP",
  "POST_OFFICE_SAVINGS",
  "POST_OFFICE_RD",
  "TIME_DEPOSIT_1_YEAR",
  "TIME_DEPOSIT_2_YEAR",
  "TIME_DEPOSIT_3_YEAR",
  "TIME_DEPOSIT_5_YEAR",
  "EPF",
  "BANK_SAVINGS",
  "BANK_FD",
  "BANK_RD",
  "HOME_LOAN",
  "CAR_LOAN",
  "EQUITY_FUND",
  "SWP",
  "NPS",
  "ANNUITY",
  "INFLATION",
] as const;

export const rateKeySchema = z.enum(RATE_KEYS);

export type RateKey = z.infer<typeof rateKeySchema>;

/** The user's edit of a preset. `rate` is yearly, in percent, and `asOf` is the date of the edit. */
export const schemeRateSchema = z.object({
  scheme: rateKeySchema,
  rate: z.number(),
  asOf: isoDateSchema,
});

export type SchemeRate = z.infer<typeof schemeRateSchema>;
