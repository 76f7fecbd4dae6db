import { z } from "zod";

import { calculationSchema, type Calculation } from "./calculation";
import { resultSummarySchema } from "./result-summary";

const accountDetailsSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  name: z.string(),
  /** A plan is an account that the user does not hold. It stays out of totals and tax. */
  isPlan: z.boolean(),
  hasMaturityReminder: z.boolean(),
  lastResult: resultSummarySchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type AccountDetails = z.infer<typeof accountDetailsSchema>;

/** A saved calculation: a discriminated union on `type`. */
export type Account = AccountDetails & Calculation;

export const accountSchema: z.ZodType<Account> = z.intersection(
  accountDetailsSchema,
  calculationSchema,
);
