import type { IsoDate } from "@/domain/calendar/dates";
import { roundToTenRupees } from "@/domain/money/rounding";
import { sumAmounts } from "@/domain/money/sum-amounts";

import type { IncomeTax } from "./income-tax";
import { getCurrentRegimeTax } from "./regime-choice";
import { calculateExpectedTds, calculateTaxOnSalary, type ExpectedTds } from "./salary-tds";
import type { TaxInput } from "./tax-input";
import type { Regime } from "./tax-rule-types";

/** Amounts to pay and the refund are rounded to ₹10, and never negative. */
export interface TaxBalance {
  readonly regime: Regime;
  readonly totalTax: number;
  /** Salary TDS and other TDS, as entered. */
  readonly tdsPaid: number;
  readonly advanceTaxPaid: number;
  readonly totalPaid: number;
  /** The part of `totalPaid` above `totalTax` that covers 234B and 234C interest. */
  readonly interestPaid: number;
  readonly interestDue: number;
  /** Excludes interest. */
  readonly amountToPay: number;
  readonly refund: number;
  readonly expectedTds: ExpectedTds | null;
  /** The part of `amountToPay` that salary TDS will not cover. */
  readonly amountToPayAfterTds: number;
}

export function hasTaxPaidEntry({ taxPaid }: TaxInput): boolean {
  return taxPaid.salaryTds !== null || taxPaid.otherTds !== null || taxPaid.advanceTax.length > 0;
}

/** Blank salary TDS counts as 0 only beside another entry, and only if the salary bears no tax. */
function isTaxPaidKnown(input: TaxInput, regime: Regime): boolean {
  if (input.taxPaid.salaryTds !== null) {
    return true;
  }
  return hasTaxPaidEntry(input) && calculateTaxOnSalary(input, regime) === 0;
}

/** Null while the tax paid is unknown. Section 288B rounds the balance and the refund. */
export function calculateTaxBalance(
  input: TaxInput,
  tax: IncomeTax,
  today: IsoDate,
): TaxBalance | null {
  const { regime, totalTax } = getCurrentRegimeTax(input, tax);
  if (!isTaxPaidKnown(input, regime)) {
    return null;
  }
  const { salaryTds, otherTds, advanceTax } = input.taxPaid;
  const tdsPaid = (salaryTds?.amount ?? 0) + (otherTds ?? 0);
  const advanceTaxPaid = sumAmounts(advanceTax);
  const totalPaid = tdsPaid + advanceTaxPaid;
  const unpaidTax = Math.max(0, totalTax - totalPaid);
  // An employer does not know of advance tax, so it does not lower the expected TDS.
  const expectedTds = calculateExpectedTds(input, regime, Math.max(0, totalTax - tdsPaid), today);
  return {
    regime,
    totalTax,
    tdsPaid,
    advanceTaxPaid,
    totalPaid,
    interestPaid: 0,
    interestDue: 0,
    amountToPay: roundToTenRupees(unpaidTax),
    refund: roundToTenRupees(Math.max(0, totalPaid - totalTax)),
    expectedTds,
    amountToPayAfterTds: roundToTenRupees(Math.max(0, unpaidTax - (expectedTds?.total ?? 0))),
  };
}

/** An excess payment covers `interest` first, and only the rest is a refund. */
export function deductInterestFromRefund(balance: TaxBalance, interest: number): TaxBalance {
  const excessPaid = Math.max(0, balance.totalPaid - balance.totalTax);
  const interestPaid = Math.min(excessPaid, interest);
  return {
    ...balance,
    interestPaid,
    interestDue: roundToTenRupees(interest - interestPaid),
    refund: roundToTenRupees(excessPaid - interestPaid),
  };
}
