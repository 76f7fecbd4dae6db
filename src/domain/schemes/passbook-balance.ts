import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";

/** "Balance as of": a running account's balance at the close of `date`. */
export const passbookBalanceSchema = z.object({ amount: z.number(), date: isoDateSchema });

export type PassbookBalance = z.infer<typeof passbookBalanceSchema>;

/** The ledger of an account whose term ended on or before the date of its passbook balance. */
export function buildMaturedLedger({ amount, date }: PassbookBalance): Ledger {
  return {
    openingDate: date,
    openingBalance: amount,
    entries: [{ date, contribution: 0, interest: 0, payout: 0, balance: amount }],
  };
}
