import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";

/** "Balance as of": a running account's balance at the close of `date`. */
export const passbookBalanceSchema = z.object({ amount: z.number(), date: isoDateSchema });

export type PassbookBalance = z.infer<typeof passbookBalanceSchema>;
