import type { CalculatorType } from "@/domain/calculator-type";
import type { IsoDate } from "@/domain/calendar/dates";
import { getNearestTaxRules } from "@/domain/income-tax/tax-rules";

import { buildFdGuide, buildRdGuide, buildSavingsGuide } from "./bank-guides";
import { buildElssGuide, buildLumpsumGuide, buildSipGuide, buildSwpGuide } from "./fund-guides";
import type { Guide, GuideContext } from "./guide";
import { buildCarLoanGuide, buildHomeLoanGuide } from "./loan-guides";
import { buildPpfGuide, buildSsyGuide } from "./long-term-deposit-guides";
import { buildKvpGuide, buildMisGuide, buildNscGuide, buildScssGuide } from "./post-office-guides";
import { buildEpfGuide, buildGratuityGuide, buildNpsGuide } from "./retirement-guides";
import { buildApyGuide, buildPmjjbGuide, buildPmsbGuide } from "./social-security-guides";
import { buildGstGuide, buildHraGuide, buildIncomeTaxGuide } from "./tax-guides";

const GUIDE_BUILDERS: Record<CalculatorType, (context: GuideContext) => Guide> = {
  INCOME_TAX: buildIncomeTaxGuide,
  HRA: buildHraGuide,
  GST: buildGstGuide,
  HOME_LOAN: buildHomeLoanGuide,
  CAR_LOAN: buildCarLoanGuide,
  SAVINGS: buildSavingsGuide,
  FD: buildFdGuide,
  RD: buildRdGuide,
  PPF: buildPpfGuide,
  SSY: buildSsyGuide,
  SCSS: buildScssGuide,
  MIS: buildMisGuide,
  NSC: buildNscGuide,
  KVP: buildKvpGuide,
  SIP: buildSipGuide,
  LUMPSUM: buildLumpsumGuide,
  SWP: buildSwpGuide,
  ELSS: buildElssGuide,
  NPS: buildNpsGuide,
  EPF: buildEpfGuide,
  APY: buildApyGuide,
  GRATUITY: buildGratuityGuide,
  PMJJB: buildPmjjbGuide,
  PMSB: buildPmsbGuide,
};

/** The guide's text under the tax rules and preset rates that apply `today`. */
export function buildGuide(
  type: CalculatorType,
  today: IsoDate,
  getPresetRate: GuideContext["getPresetRate"],
): Guide {
  const taxRules = getNearestTaxRules(today);
  return GUIDE_BUILDERS[type]({ today, taxRules, getPresetRate });
}
