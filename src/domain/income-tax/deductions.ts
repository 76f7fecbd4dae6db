import { getEmployerNpsCap, getFamilyHealthCap, getParentsHealthCap } from "./deduction-caps";
import type { GrossIncome } from "./gross-income";
import { calculateHra } from "./hra";
import { isSeniorCitizen, type TaxInput } from "./tax-input";
import type { DeductionKey, Regime, TaxRules } from "./tax-rule-types";

export interface DeductionLine {
  readonly key: DeductionKey;
  readonly entered: number;
  readonly cap: number | null;
  /** `entered`, limited by `cap` and by the income left to deduct it from. */
  readonly counted: number;
}

interface Deductions {
  /** Those with a non-zero `entered`, in the order in which they apply. */
  readonly lines: readonly DeductionLine[];
  readonly total: number;
}

/** Collects deductions while keeping their running total within `incomeLimit`. */
class DeductionAccumulator implements Deductions {
  readonly lines: DeductionLine[] = [];
  total = 0;
  /** The income that the deductions added next may reduce. */
  incomeLimit = 0;

  add(key: DeductionKey, entered: number, cap: number | null): void {
    if (entered > 0) {
      const remainingIncome = Math.max(0, this.incomeLimit - this.total);
      const counted = Math.min(entered, cap ?? entered, remainingIncome);
      this.lines.push({ key, entered, cap, counted });
      this.total += counted;
    }
  }
}

function getHraExemption(input: TaxInput): number {
  return input.hraPeriods.length > 0
    ? calculateHra({ fy: input.fy, periods: input.hraPeriods }).exemption
    : input.oldDeductions.hra;
}

/** Section 16(ia): at most the salary or pension. */
function addStandardDeduction(deductions: DeductionAccumulator, salary: number, cap: number): void {
  deductions.add("standardDeduction", Math.min(salary, cap), cap);
}

/** Section 80TTA covers savings interest. From age 60, section 80TTB covers deposits as well. */
function addInterestDeduction(
  deductions: DeductionAccumulator,
  input: TaxInput,
  rules: TaxRules,
): void {
  const caps = rules.deductionCaps;
  if (isSeniorCitizen(input)) {
    const interest = input.savingsInterest + input.depositInterest;
    deductions.add("interest80TTB", interest, caps.interest80TTB);
  } else {
    deductions.add("interest80TTA", input.savingsInterest, caps.interest80TTA);
  }
}

/** Section 115BAC allows only the standard deduction and the employer's NPS contribution. */
function calculateNewDeductions(input: TaxInput, income: GrossIncome, rules: TaxRules): Deductions {
  const regimeRules = rules.regimes.new;
  const employerNpsCap = getEmployerNpsCap(input, income.salary, regimeRules);
  const deductions = new DeductionAccumulator();
  deductions.incomeLimit = income.atSlabRates;
  addStandardDeduction(deductions, income.salary, regimeRules.standardDeduction);
  deductions.add("employerNps", input.employerNps, employerNpsCap);
  return deductions;
}

function calculateOldDeductions(input: TaxInput, income: GrossIncome, rules: TaxRules): Deductions {
  const regimeRules = rules.regimes.old;
  const employerNpsCap = getEmployerNpsCap(input, income.salary, regimeRules);
  const caps = rules.deductionCaps;
  const entered = input.oldDeductions;
  const deductions = new DeductionAccumulator();

  // Sections 10(13A) and 16 reduce salary only.
  deductions.incomeLimit = income.salary;
  deductions.add("hra", getHraExemption(input), null);
  addStandardDeduction(deductions, income.salary, regimeRules.standardDeduction);
  deductions.add("professionalTax", entered.professionalTax, caps.professionalTax);

  // Section 71: the loss from a self-occupied house reduces any income, gains included.
  deductions.incomeLimit = income.atSlabRates + income.totalGains;
  deductions.add("homeLoanInterest", entered.homeLoanInterest, caps.homeLoanInterest);

  // Chapter VI-A never reduces equity gains.
  deductions.incomeLimit = income.atSlabRates;
  deductions.add("c80C", entered.c80C, caps.c80C);
  deductions.add("nps80CCD1B", entered.nps80CCD1B, caps.nps80CCD1B);
  deductions.add("employerNps", input.employerNps, employerNpsCap);
  deductions.add("d80D", entered.d80D, getFamilyHealthCap(input, rules));
  deductions.add("d80DParents", entered.d80DParents, getParentsHealthCap(input, rules));
  deductions.add("educationLoanInterest", entered.educationLoanInterest, null);
  deductions.add("donations", entered.donations, null);
  addInterestDeduction(deductions, input, rules);
  deductions.add("other", entered.other, null);
  return deductions;
}

export function calculateDeductions(
  input: TaxInput,
  income: GrossIncome,
  regime: Regime,
  rules: TaxRules,
): Deductions {
  return regime === "new"
    ? calculateNewDeductions(input, income, rules)
    : calculateOldDeductions(input, income, rules);
}
