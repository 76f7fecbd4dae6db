import { z } from "zod";

import type { CalculatorType } from "@/domain/calculator-type";
import { gstInputSchema } from "@/domain/gst/gst-input";
import { hraInputSchema } from "@/domain/income-tax/hra";
import { taxInputSchema } from "@/domain/income-tax/tax-input";
import { loanInputSchema } from "@/domain/loans/loan-input";
import { fdInputSchema } from "@/domain/schemes/deposits/fd";
import { kvpInputSchema } from "@/domain/schemes/deposits/kvp";
import { misInputSchema } from "@/domain/schemes/deposits/mis";
import { nscInputSchema } from "@/domain/schemes/deposits/nsc";
import { ppfInputSchema } from "@/domain/schemes/deposits/ppf";
import { rdInputSchema } from "@/domain/schemes/deposits/rd";
import { savingsInputSchema } from "@/domain/schemes/deposits/savings";
import { scssInputSchema } from "@/domain/schemes/deposits/scss";
import { ssyInputSchema } from "@/domain/schemes/deposits/ssy";
import { elssInputSchema } from "@/domain/schemes/funds/elss";
import { lumpsumInputSchema } from "@/domain/schemes/funds/lumpsum";
import { sipInputSchema } from "@/domain/schemes/funds/sip";
import { swpInputSchema } from "@/domain/schemes/funds/swp";
import { pmjjbInputSchema } from "@/domain/schemes/insurance/pmjjb";
import { pmsbInputSchema } from "@/domain/schemes/insurance/pmsb";
import { apyInputSchema } from "@/domain/schemes/retirement/apy";
import { epfInputSchema } from "@/domain/schemes/retirement/epf";
import { gratuityInputSchema } from "@/domain/schemes/retirement/gratuity";
import { npsInputSchema } from "@/domain/schemes/retirement/nps";

/** A calculator and its input. */
export const calculationSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("INCOME_TAX"), input: taxInputSchema }),
  z.object({ type: z.literal("HRA"), input: hraInputSchema }),
  z.object({ type: z.literal("GST"), input: gstInputSchema }),
  z.object({ type: z.literal("HOME_LOAN"), input: loanInputSchema }),
  z.object({ type: z.literal("CAR_LOAN"), input: loanInputSchema }),
  z.object({ type: z.literal("SAVINGS"), input: savingsInputSchema }),
  z.object({ type: z.literal("FD"), input: fdInputSchema }),
  z.object({ type: z.literal("RD"), input: rdInputSchema }),
  z.object({ type: z.literal("PPF"), input: ppfInputSchema }),
  z.object({ type: z.literal("SSY"), input: ssyInputSchema }),
  z.object({ type: z.literal("SCSS"), input: scssInputSchema }),
  z.object({ type: z.literal("MIS"), input: misInputSchema }),
  z.object({ type: z.literal("NSC"), input: nscInputSchema }),
  z.object({ type: z.literal("KVP"), input: kvpInputSchema }),
  z.object({ type: z.literal("SIP"), input: sipInputSchema }),
  z.object({ type: z.literal("LUMPSUM"), input: lumpsumInputSchema }),
  z.object({ type: z.literal("SWP"), input: swpInputSchema }),
  z.object({ type: z.literal("ELSS"), input: elssInputSchema }),
  z.object({ type: z.literal("NPS"), input: npsInputSchema }),
  z.object({ type: z.literal("EPF"), input: epfInputSchema }),
  z.object({ type: z.literal("APY"), input: apyInputSchema }),
  z.object({ type: z.literal("GRATUITY"), input: gratuityInputSchema }),
  z.object({ type: z.literal("PMJJB"), input: pmjjbInputSchema }),
  z.object({ type: z.literal("PMSB"), input: pmsbInputSchema }),
]);

export type Calculation = z.infer<typeof calculationSchema>;

export type InputByType = { [Member in Calculation as Member["type"]]: Member["input"] };

/** The mapped form lets TypeScript correlate `type` and `input` in generic code. */
export type CalculationOf<Type extends CalculatorType> = {
  [Member in Type]: { type: Member; input: InputByType[Member] };
}[Type];

export function isCalculationOf<Type extends CalculatorType>(
  type: Type,
  calculation: { readonly type: CalculatorType },
): calculation is CalculationOf<Type> {
  return calculation.type === type;
}
