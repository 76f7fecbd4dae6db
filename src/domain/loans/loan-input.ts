import { z } from "zod";

import { yearMonthSchema } from "@/domain/calendar/dates";

export const PREPAYMENT_MODES = ["REDUCE_EMI", "REDUCE_TENURE"] as const;

/** The month of the first EMI is 1. */
const monthNumberSchema = z.int().positive();

export const prepaymentSchema = z.object({
  /** A recurring prepayment starts in this month and repeats until the loan ends. */
  month: monthNumberSchema,
  amount: z.number(),
  mode: z.enum(PREPAYMENT_MODES),
  frequency: z.enum(["ONE_TIME", "MONTHLY", "QUARTERLY", "YEARLY"]),
});

export const rateChangeSchema = z.object({
  /** The last month at the old rate. */
  month: monthNumberSchema,
  rate: z.number(),
  mode: z.enum(["CHANGE_EMI", "KEEP_EMI"]),
});

/** The stored shape. Limits belong to the form, so that a saved loan opens after they change. */
export const loanInputSchema = z.object({
  principal: z.number(),
  annualRate: z.number(),
  tenureMonths: monthNumberSchema,
  /** The month of the first EMI. */
  startMonth: yearMonthSchema,
  prepayments: z.array(prepaymentSchema),
  rateChanges: z.array(rateChangeSchema),
});

export type LoanInput = z.infer<typeof loanInputSchema>;
export type Prepayment = z.infer<typeof prepaymentSchema>;
export type RateChange = z.infer<typeof rateChangeSchema>;
