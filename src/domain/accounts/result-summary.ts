import { z } from "zod";

const headlineKindSchema = z.enum([
  "NEW_REGIME_TAX",
  "OLD_REGIME_TAX",
  "HRA_EXEMPTION",
  "GST",
  "EMI",
  "MATURITY",
  "FINAL_VALUE",
  "FINAL_BALANCE",
  "MONTHLY_PAYOUT",
  "QUARTERLY_PAYOUT",
  "YEARLY_PAYOUT",
  "REQUIRED_INSTALMENT",
  "REQUIRED_INVESTMENT",
  "CORPUS",
  "MONTHLY_PENSION",
  "GRATUITY",
  "COVER",
]);

export const resultSummarySchema = z.object({
  headline: z.number(),
  headlineKind: headlineKindSchema,
  totals: z.record(z.string(), z.number()),
  computedAt: z.iso.datetime(),
});

export type HeadlineKind = z.infer<typeof headlineKindSchema>;

export type ResultFigures = Omit<z.infer<typeof resultSummarySchema>, "computedAt">;
