import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateIncomeTax } from "./income-tax";

function calculateTaxBeforeCess(fields, regime = "new") {
  const { totalTax, cess } = calculateIncomeTax(buildTaxInput(fields))[regime];
  return totalTax - cess;
}

describe.each(["new", "old"])("marginal relief in the %s regime", (regime) => {
  it.each([5e6, 1e7, 2e7])("limits the extra tax above %d to the extra income", (threshold) => {
    const taxAtThreshold = calculateTaxBeforeCess({ otherIncome: threshold }, regime);
    const taxAboveThreshold = calculateTaxBeforeCess({ otherIncome: threshold + 1_000 }, regime);

    expect(taxAboveThreshold - taxAtThreshold).toBe(1_000);
  });
});

describe("surcharge", () => {
  it.each([
    ["old", 18_516_625],
    ["new", 18_225_375],
  ])("just above 5 crore gives the %s regime a tax before cess of %d", (regime, expected) => {
    expect(calculateTaxBeforeCess({ otherIncome: 50_001_000 }, regime)).toBe(expected);
  });

  it("leaves dividends out of the 2 crore test", () => {
    const input = buildTaxInput({ otherIncome: 15_000_000, dividends: 10_000_000 });

    expect(calculateIncomeTax(input).new.surchargeRate).toBe(15);
  });

  it("is at most 15% of the tax on dividends", () => {
    const taxWithout = calculateTaxBeforeCess({ otherIncome: 30_000_000 });
    const taxWith = calculateTaxBeforeCess({ otherIncome: 30_000_000, dividends: 1_000_000 });

    expect(taxWith - taxWithout).toBe(345_000);
  });

  // An exception to "tax never falls as income rises". ₹10,000 of exempt gains raises the
  // relief cap by 10,000, but also lowers the slab income of the taxpayer at exactly 1 crore by
  // 10,000. That taxpayer is in rebate relief, and so saves 10,000 plus 10% surcharge.
  it("falls with exempt gains when both marginal reliefs meet at 1 crore in 2025-26", () => {
    const [lowerGainTax, higherGainTax] = [10_000, 20_000].map((longTerm) =>
      calculateTaxBeforeCess({
        otherIncome: 1_250_000,
        equityGains: { shortTerm: 8_750_000, longTerm },
      }),
    );

    expect(higherGainTax - lowerGainTax).toBe(-1_000);
  });
});
