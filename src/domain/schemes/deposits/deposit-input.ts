import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";

/** The fields of every deposit. `annualRate` is in percent. */
export const depositInputSchema = z.object({ startDate: isoDateSchema, annualRate: z.number() });

export type DepositInput = z.infer<typeof depositInputSchema>;

/** A deposit that is paid in once, on `startDate`. */
export const singleDepositInputSchema = depositInputSchema.extend({ principal: z.number() });

export type SingleDepositInput = z.infer<typeof singleDepositInputSchema>;

export const providerSchema = z.enum(["BANK", "POST_OFFICE"]);

export type Provider = z.infer<typeof providerSchema>;
