import { useWatch } from "react-hook-form";

import type { TaxRules } from "@/domain/income-tax/tax-rule-types";
import { getTaxRules } from "@/domain/income-tax/tax-rules";

/** The rules of the year selected in the enclosing tax or HRA form. */
export function useSelectedRules(): TaxRules {
  return getTaxRules(useWatch({ name: "fy" }));
}
