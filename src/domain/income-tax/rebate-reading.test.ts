import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateIncomeTax } from "./income-tax";
import { calculateOtherRebateReading } from "./rebate-reading";

describe("calculateOtherRebateReading", () => {
  it.each([
    ["2025-26", { isTestedOnTotalIncome: true, newRegimeTax: 72_150 }],
    ["2026-27", { isTestedOnTotalIncome: false, newRegimeTax: 9_750 }],
  ])("gives the reading that %s does not take", (fy, expected) => {
    const input = buildTaxInput({
      fy,
      yearlySalary: 1_275_000,
      equityGains: { longTerm: 200_000 },
    });

    expect(calculateOtherRebateReading(input, calculateIncomeTax(input))).toEqual(expected);
  });

  it("is null when both readings agree", () => {
    const input = buildTaxInput({ yearlySalary: 2_000_000, equityGains: { longTerm: 200_000 } });

    expect(calculateOtherRebateReading(input, calculateIncomeTax(input))).toBeNull();
  });
});
