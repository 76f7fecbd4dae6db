import { z } from "zod";

import { isoDateSchema } from "@/domain/calendar/dates";

/** The toggle of one tax deadline. */
export const reminderSchema = z.object({
  id: z.string(),
  fy: z.string(),
  deadlineKey: z.string(),
  date: isoDateSchema,
  enabled: z.boolean(),
});

export const settingsSchema = z.object({
  activeProfileId: z.string().nullable(),
  appearance: z.enum(["system", "light", "dark"]),
  hasSalaryReminder: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type Settings = z.infer<typeof settingsSchema>;
