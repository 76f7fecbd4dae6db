import { roundToRupee } from "@/domain/money/rounding";

import { isSeniorCitizen, type TaxInput } from "./tax-input";
import type { RegimeRules, TaxRules } from "./tax-rule-types";

/** Section 80D for self and family: the higher cap applies if an insured person is 60 or more. */
export function getFamilyHealthCap(
  input: Pick<TaxInput, "ageBand" | "isSpouseSenior">,
  rules: TaxRules,
): number {
  const caps = rules.deductionCaps;
  return isSeniorCitizen(input) || input.isSpouseSenior ? caps.d80DSenior : caps.d80D;
}

/** Section 80D for parents, which has a cap of its own. */
export function getParentsHealthCap(
  input: Pick<TaxInput, "insuredParents">,
  rules: TaxRules,
): number {
  if (input.insuredParents === "NONE") {
    return 0;
  }
  const caps = rules.deductionCaps;
  return input.insuredParents === "SENIOR" ? caps.d80DSenior : caps.d80D;
}

export function getDefaultBasicPlusDa(grossSalary: number): number {
  return roundToRupee(grossSalary / 2);
}

/** Section 80CCD(2): a share of basic + DA, which is itself part of `grossSalary`. */
export function getEmployerNpsCap(
  input: TaxInput,
  grossSalary: number,
  regimeRules: RegimeRules,
): number {
  const percents = regimeRules.employerNpsPercent;
  const percent = input.isGovernmentEmployer ? percents.government : percents.private;
  const basicPlusDa = input.basicPlusDa ?? getDefaultBasicPlusDa(grossSalary);
  return roundToRupee((Math.min(basicPlusDa, grossSalary) * percent) / 100);
}
