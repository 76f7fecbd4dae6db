import { roundToRupee, roundToTenRupees } from "@/domain/money/rounding";

import type { TaxInput } from "./tax-input";
import type { EquityGainsRule } from "./tax-rule-types";

export type GainKey = keyof TaxInput["equityGains"];

export interface EquityGain {
  readonly key: GainKey;
  readonly isLongTerm: boolean;
  /** Rounded to ₹10. */
  readonly amount: number;
  readonly rate: number;
  /** The part covered by the yearly exemption for long-term gains. */
  readonly exemptAmount: number;
}

/** `amount - exemptAmount - setOffAmount = taxableAmount`. */
export interface GainLine extends EquityGain {
  /** The part covered by basic exemption and home loan interest that other income left unused. */
  readonly setOffAmount: number;
  readonly taxableAmount: number;
  readonly tax: number;
}

/**
 * The non-zero gains, highest rate first. Section 112A has one exemption for the year, which goes
 * to the higher long-term rate first.
 */
export function listEquityGains(
  amounts: TaxInput["equityGains"],
  rule: EquityGainsRule,
): EquityGain[] {
  const gains: EquityGain[] = [];
  let unusedExemption = rule.longTermExemption;

  function addGain(key: GainKey, enteredAmount: number, rate: number, isLongTerm: boolean): void {
    if (enteredAmount > 0) {
      const amount = roundToTenRupees(enteredAmount);
      const exemptAmount = isLongTerm ? Math.min(amount, unusedExemption) : 0;
      unusedExemption -= exemptAmount;
      gains.push({ key, isLongTerm, amount, rate, exemptAmount });
    }
  }

  const { shortTerm, shortTermBeforeRateChange, longTerm, longTermBeforeRateChange } = amounts;
  const earlierRule = rule.beforeRateChange ?? rule;
  addGain("shortTerm", shortTerm, rule.shortTermRate, false);
  addGain("shortTermBeforeRateChange", shortTermBeforeRateChange, earlierRule.shortTermRate, false);
  addGain("longTerm", longTerm, rule.longTermRate, true);
  addGain("longTermBeforeRateChange", longTermBeforeRateChange, earlierRule.longTermRate, true);
  return gains;
}

/** Sections 111A and 112A. `availableSetOff` reduces `gains` in order, so the highest rate first. */
export function calculateGainLines(
  gains: readonly EquityGain[],
  availableSetOff: number,
): GainLine[] {
  let unusedSetOff = availableSetOff;
  return gains.map(({ key, isLongTerm, amount, rate, exemptAmount }) => {
    const setOffAmount = Math.min(amount - exemptAmount, unusedSetOff);
    unusedSetOff -= setOffAmount;
    const taxableAmount = amount - exemptAmount - setOffAmount;
    const tax = roundToRupee((taxableAmount * rate) / 100);
    return { key, isLongTerm, amount, rate, exemptAmount, setOffAmount, taxableAmount, tax };
  });
}
