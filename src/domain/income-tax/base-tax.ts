import { roundToRupee } from "@/domain/money/rounding";

import { calculateGainLines, type EquityGain, type GainLine } from "./equity-gains";
import type { RebateRule, Slab, SurchargeBand } from "./tax-rule-types";

/** One taxpayer's rates and gains in one regime: what maps a total income to its tax. */
export interface TaxSchedule {
  readonly slabs: readonly Slab[];
  readonly gains: readonly EquityGain[];
  readonly totalGains: number;
  readonly rebateRule: RebateRule;
  readonly surchargeBands: readonly SurchargeBand[];
  readonly maxSurchargeRateOnGainsAndDividends: number;
}

export interface SlabLine extends Slab {
  readonly from: number;
  /** The income inside this slab. */
  readonly amount: number;
  readonly tax: number;
}

interface TaxBeforeRebate {
  readonly slabIncome: number;
  readonly slabs: readonly SlabLine[];
  readonly slabTax: number;
  readonly gains: readonly GainLine[];
  readonly gainsTax: number;
}

/** Tax before surcharge and cess. */
interface BaseTax {
  readonly beforeRebate: TaxBeforeRebate;
  readonly rebate: number;
  readonly isRebateMarginalRelief: boolean;
  readonly afterRebate: number;
}

export function sumTax(lines: readonly { readonly tax: number }[]): number {
  return lines.reduce((sum, line) => sum + line.tax, 0);
}

/** One line for each slab that `slabIncome` reaches. */
export function calculateSlabLines(slabIncome: number, slabs: readonly Slab[]): SlabLine[] {
  const lines: SlabLine[] = [];
  let from = 0;
  for (let index = 0; from < slabIncome; index += 1) {
    const { upTo, rate } = slabs[index];
    const end = Math.min(slabIncome, upTo ?? slabIncome);
    const amount = end - from;
    lines.push({ from, upTo, rate, amount, tax: roundToRupee((amount * rate) / 100) });
    from = end;
  }
  return lines;
}

function calculateTaxBeforeRebate(totalIncome: number, schedule: TaxSchedule): TaxBeforeRebate {
  // Negative when a loss exceeds the other income; the set-off then passes it on to the gains.
  const incomeExcludingGains = totalIncome - schedule.totalGains;
  const basicExemption = schedule.slabs[0].upTo ?? 0;
  const availableSetOff = Math.max(0, basicExemption - incomeExcludingGains);
  const slabIncome = Math.max(0, incomeExcludingGains);
  const slabs = calculateSlabLines(slabIncome, schedule.slabs);
  const gains = calculateGainLines(schedule.gains, availableSetOff);
  return { slabIncome, slabs, slabTax: sumTax(slabs), gains, gainsTax: sumTax(gains) };
}

/** Section 87A, within the income limit. Section 112A(6) bars it for long-term gains. */
function calculateRebate(tax: TaxBeforeRebate, rule: RebateRule): number {
  const coveredGainsTax = rule.coversShortTermGains
    ? sumTax(tax.gains.filter((gain) => !gain.isLongTerm))
    : 0;
  return Math.min(tax.slabTax + coveredGainsTax, rule.maxRebate);
}

/** Section 87A marginal relief: it caps the tax at `excessIncome`, and covers slab tax only. */
function calculateRebateRelief(
  tax: TaxBeforeRebate,
  excessIncome: number,
  rule: RebateRule,
): number {
  if (!rule.hasMarginalRelief) {
    return 0;
  }
  const testedTax = rule.isTestedOnTotalIncome ? tax.slabTax + tax.gainsTax : tax.slabTax;
  return Math.min(tax.slabTax, Math.max(0, testedTax - excessIncome));
}

export function calculateBaseTax(totalIncome: number, schedule: TaxSchedule): BaseTax {
  const rule = schedule.rebateRule;
  const beforeRebate = calculateTaxBeforeRebate(totalIncome, schedule);
  const testedIncome = rule.isTestedOnTotalIncome ? totalIncome : beforeRebate.slabIncome;
  const excessIncome = testedIncome - rule.incomeLimit;
  const rebate =
    excessIncome > 0
      ? calculateRebateRelief(beforeRebate, excessIncome, rule)
      : calculateRebate(beforeRebate, rule);
  return {
    beforeRebate,
    rebate,
    isRebateMarginalRelief: excessIncome > 0 && rebate > 0,
    afterRebate: beforeRebate.slabTax + beforeRebate.gainsTax - rebate,
  };
}
