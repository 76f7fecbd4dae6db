import { z } from "zod";

export const AGE_BANDS = ["<60", "60-79", "80+"] as const;

export const ageBandSchema = z.enum(AGE_BANDS);

export type AgeBand = z.infer<typeof ageBandSchema>;
