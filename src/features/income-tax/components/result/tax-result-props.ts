import type { TaxInput } from "@/domain/income-tax/tax-input";
import type { TaxPlan } from "@/domain/income-tax/tax-plan";

export interface TaxResultProps {
  readonly input: TaxInput;
  readonly plan: TaxPlan;
}
