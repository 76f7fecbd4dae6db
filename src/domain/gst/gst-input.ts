import { z } from "zod";

/** The stored shape. Limits belong to the form, so that a saved account opens after they change. */
export const gstInputSchema = z.object({
  /** The net amount in `ADD` mode, and the gross amount in `REMOVE` mode. */
  amount: z.number(),
  rate: z.number(),
  mode: z.enum(["ADD", "REMOVE"]),
  supply: z.enum(["INTRA_STATE", "INTER_STATE"]),
});

export type GstInput = z.infer<typeof gstInputSchema>;
