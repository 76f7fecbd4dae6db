import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { roundToPaisa, roundToRupee, roundToTenRupees } from "@/domain/money/rounding";

import { calculateBaseTax, type SlabLine, type TaxSchedule } from "./base-tax";
import { calculateDeductions, type DeductionLine } from "./deductions";
import type { GainLine } from "./equity-gains";
import type { GrossIncome } from "./gross-income";
import { calculateSurcharge } from "./surcharge";
import type { TaxInput } from "./tax-input";
import type { Regime, TaxRules } from "./tax-rule-types";

/**
 * `gross income - totalDeductions + roundingAdjustment = taxableIncome`, and
 * `slabTax + gainsTax - rebate + surcharge + cess = totalTax`.
 */
export interface RegimeTax {
  readonly regime: Regime;
  readonly deductions: readonly DeductionLine[];
  readonly totalDeductions: number;
  /** The signed effect of rounding the income and each gain to ₹10. */
  readonly roundingAdjustment: number;
  /** Total income, equity gains included. */
  readonly taxableIncome: number;
  readonly slabIncome: number;
  readonly slabs: readonly SlabLine[];
  readonly slabTax: number;
  readonly gains: readonly GainLine[];
  readonly gainsTax: number;
  readonly rebate: number;
  /** True when the income is above the rebate limit, so that `rebate` is marginal relief. */
  readonly isRebateMarginalRelief: boolean;
  readonly surchargeRate: number;
  readonly surchargeBeforeRelief: number;
  readonly surchargeRelief: number;
  readonly surcharge: number;
  readonly cess: number;
  readonly totalTax: number;
  readonly monthlyAverage: number;
  /** `totalTax` as a percentage of gross income. */
  readonly effectiveRate: number;
}

function buildTaxSchedule(
  input: TaxInput,
  income: GrossIncome,
  regime: Regime,
  rules: TaxRules,
): TaxSchedule {
  const regimeRules = rules.regimes[regime];
  return {
    slabs: regimeRules.slabsByAgeBand[input.ageBand] ?? regimeRules.slabs,
    gains: income.gains,
    totalGains: income.totalGains,
    rebateRule: regimeRules.rebate,
    surchargeBands: regimeRules.surchargeBands,
    maxSurchargeRateOnGainsAndDividends: rules.maxSurchargeRateOnGainsAndDividends,
  };
}

export function calculateRegimeTax(
  input: TaxInput,
  income: GrossIncome,
  regime: Regime,
  rules: TaxRules,
): RegimeTax {
  const deductions = calculateDeductions(input, income, regime, rules);
  const incomeExcludingGains = income.atSlabRates - deductions.total;
  const taxableIncome = {
    total: roundToTenRupees(incomeExcludingGains) + income.totalGains,
    excludingGainsAndDividends: roundToTenRupees(incomeExcludingGains - input.dividends),
  };

  const schedule = buildTaxSchedule(input, income, regime, rules);
  const baseTax = calculateBaseTax(taxableIncome.total, schedule);
  const surcharge = calculateSurcharge(baseTax.afterRebate, taxableIncome, schedule);
  const surchargeAfterRelief = surcharge.beforeRelief - surcharge.relief;
  const taxBeforeCess = baseTax.afterRebate + surchargeAfterRelief;
  const cess = roundToRupee((taxBeforeCess * rules.cessRate) / 100);
  const totalTax = taxBeforeCess + cess;

  return {
    regime,
    deductions: deductions.lines,
    totalDeductions: deductions.total,
    roundingAdjustment: roundToPaisa(taxableIncome.total - (income.total - deductions.total)),
    taxableIncome: taxableIncome.total,
    slabIncome: baseTax.beforeRebate.slabIncome,
    slabs: baseTax.beforeRebate.slabs,
    slabTax: baseTax.beforeRebate.slabTax,
    gains: baseTax.beforeRebate.gains,
    gainsTax: baseTax.beforeRebate.gainsTax,
    rebate: baseTax.rebate,
    isRebateMarginalRelief: baseTax.isRebateMarginalRelief,
    surchargeRate: surcharge.rate,
    surchargeBeforeRelief: surcharge.beforeRelief,
    surchargeRelief: surcharge.relief,
    surcharge: surchargeAfterRelief,
    cess,
    totalTax,
    monthlyAverage: roundToRupee(totalTax / MONTHS_PER_YEAR),
    effectiveRate: income.total > 0 ? (totalTax / income.total) * 100 : 0,
  };
}
