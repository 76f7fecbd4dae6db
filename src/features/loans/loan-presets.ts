import type { LoanType } from "@/domain/calculator-type";
import type { LoanInput } from "@/domain/loans/loan-input";
import type { SliderRange } from "@/shared/forms/field-slider";

interface LoanPreset {
  readonly defaults: Pick<LoanInput, "principal" | "tenureMonths">;
  readonly sliders: Record<"principal" | "annualRate" | "tenureMonths", SliderRange>;
}

export const LOAN_PRESETS: Record<LoanType, LoanPreset> = {
  HOME_LOAN: {
    defaults: { principal: 5_000_000, tenureMonths: 240 },
    sliders: {
      principal: { min: 500_000, max: 20_000_000, step: 100_000 },
      annualRate: { min: 5, max: 15, step: 0.05 },
      tenureMonths: { min: 12, max: 360, step: 12 },
    },
  },
  CAR_LOAN: {
    defaults: { principal: 800_000, tenureMonths: 60 },
    sliders: {
      principal: { min: 100_000, max: 4_000_000, step: 25_000 },
      annualRate: { min: 6, max: 18, step: 0.05 },
      tenureMonths: { min: 12, max: 96, step: 6 },
    },
  },
};
