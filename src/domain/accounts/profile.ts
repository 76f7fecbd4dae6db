import { z } from "zod";

import { ageBandSchema } from "@/domain/age-band";

export const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  ageBand: ageBandSchema,
  createdAt: z.iso.datetime(),
});

export type Profile = z.infer<typeof profileSchema>;
