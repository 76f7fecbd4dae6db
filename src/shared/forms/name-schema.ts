import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/domain/limits";

/** A profile or account name in any script. Pasted line breaks and repeated spaces collapse. */
export const nameSchema: z.ZodType<string, string> = z
  .string()
  .transform((text) =>
    text
      .normalize("NFC")
      .replace(/[\s\u200B]+/g, " ")
      .trim(),
  )
  .refine((name) => name !== "", "Enter a name")
  .refine(
    (name) => Array.from(name).length <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters`,
  );
