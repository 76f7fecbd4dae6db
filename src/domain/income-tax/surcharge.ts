import { roundToRupee } from "@/domain/money/rounding";

import { calculateBaseTax, calculateSlabLines, sumTax, type TaxSchedule } from "./base-tax";
import type { SurchargeBand } from "./tax-rule-types";

interface TaxableIncome {
  readonly total: number;
  readonly excludingGainsAndDividends: number;
}

interface Surcharge {
  readonly rate: number;
  readonly beforeRelief: number;
  readonly relief: number;
}

const NO_SURCHARGE: Surcharge = { rate: 0, beforeRelief: 0, relief: 0 };

function getExcessIncome(income: TaxableIncome, band: SurchargeBand): number {
  const testedIncome = band.excludesGainsAndDividends
    ? income.excludingGainsAndDividends
    : income.total;
  return testedIncome - band.above;
}

function findHighestBand(income: TaxableIncome, schedule: TaxSchedule): SurchargeBand | null {
  let highestBand: SurchargeBand | null = null;
  for (const band of schedule.surchargeBands) {
    if (getExcessIncome(income, band) > 0) {
      highestBand = band;
    }
  }
  return highestBand;
}

/**
 * Finance Act, First Schedule: the rate on the tax on equity gains and dividends is capped.
 * Dividends are treated as the highest part of the slab income.
 */
function applySurchargeRate(
  rate: number,
  tax: number,
  income: TaxableIncome,
  schedule: TaxSchedule,
): number {
  const cappedRate = schedule.maxSurchargeRateOnGainsAndDividends;
  if (rate <= cappedRate) {
    return roundToRupee((tax * rate) / 100);
  }
  const uncappedTax = sumTax(calculateSlabLines(income.excludingGainsAndDividends, schedule.slabs));
  return roundToRupee((uncappedTax * rate + (tax - uncappedTax) * cappedRate) / 100);
}

/**
 * Surcharge marginal relief: tax and surcharge are at most their amount at the threshold of `band`
 * plus the income above it. That excess is taken from slab income first, then from gains.
 */
function calculateReliefCap(
  income: TaxableIncome,
  band: SurchargeBand,
  schedule: TaxSchedule,
): number {
  const excessIncome = getExcessIncome(income, band);
  const thresholdIncome = {
    total: income.total - excessIncome,
    excludingGainsAndDividends: income.excludingGainsAndDividends - excessIncome,
  };
  const tax = calculateBaseTax(thresholdIncome.total, schedule).afterRebate;
  const rate = findHighestBand(thresholdIncome, schedule)?.rate ?? 0;
  return tax + applySurchargeRate(rate, tax, thresholdIncome, schedule) + excessIncome;
}

/** `tax` is the tax on `income` after the rebate. */
export function calculateSurcharge(
  tax: number,
  income: TaxableIncome,
  schedule: TaxSchedule,
): Surcharge {
  const band = findHighestBand(income, schedule);
  if (band === null) {
    return NO_SURCHARGE;
  }
  const beforeRelief = applySurchargeRate(band.rate, tax, income, schedule);
  const relief = Math.max(0, tax + beforeRelief - calculateReliefCap(income, band, schedule));
  return { rate: band.rate, beforeRelief, relief };
}
