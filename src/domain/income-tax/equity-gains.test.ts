import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateIncomeTax } from "./income-tax";

const equityGains = {
  shortTerm: 100_000,
  shortTermBeforeRateChange: 100_000,
  longTerm: 100_000,
  longTermBeforeRateChange: 100_000,
};

describe("equity gains", () => {
  it.each([
    ["2024-25", [20, 15, 12.5, 10]],
    ["2025-26", [20, 20, 12.5, 12.5]],
  ])("are taxed in %s at %j percent", (fy, expected) => {
    const { gains } = calculateIncomeTax(buildTaxInput({ fy, equityGains })).new;

    expect(gains.map((gain) => gain.rate)).toEqual(expected);
  });

  it("share one long-term exemption, the higher rate first", () => {
    const { gains } = calculateIncomeTax(buildTaxInput({ fy: "2024-25", equityGains })).new;

    expect(gains.map((gain) => gain.exemptAmount)).toEqual([0, 0, 100_000, 25_000]);
  });

  it("take the unused basic exemption, the highest rate first", () => {
    const input = buildTaxInput({ fy: "2024-25", otherIncome: 150_000, equityGains });

    const { gains } = calculateIncomeTax(input).new;

    expect(gains.map((gain) => gain.setOffAmount)).toEqual([100_000, 50_000, 0, 0]);
  });

  it("take the home loan interest that exceeds other income", () => {
    const input = buildTaxInput({
      otherIncome: 50_000,
      equityGains: { shortTerm: 1_000_000 },
      oldDeductions: { homeLoanInterest: 200_000 },
    });

    expect(calculateIncomeTax(input).old).toMatchObject({
      taxableIncome: 850_000,
      gainsTax: 120_000,
    });
  });

  it("are each rounded to ₹10 before they are added", () => {
    const input = buildTaxInput({ equityGains: { shortTerm: 1_004, longTerm: 1_004 } });

    expect(calculateIncomeTax(input).new.taxableIncome).toBe(2_000);
  });

  it.each([
    ["shortTerm", 12_500],
    ["longTerm", 0],
  ])("of kind %s get an old regime rebate of %d", (key, expected) => {
    const input = buildTaxInput({ otherIncome: 250_000, equityGains: { [key]: 200_000 } });

    expect(calculateIncomeTax(input).old.rebate).toBe(expected);
  });
});
