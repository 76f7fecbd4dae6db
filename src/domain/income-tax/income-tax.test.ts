import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateIncomeTax } from "./income-tax";

describe("new regime tax", () => {
  it.each([
    ["no income", {}, 0],
    ["a salary at the rebate limit", { yearlySalary: 1_275_000 }, 0],
    ["January's salary alone", { monthlySalary: buildMonthlySalary({ 9: 150_000 }) }, 150_800],
    ["a whole-year salary", { yearlySalary: 1_375_000 }, 78_000],
    [
      "a December bonus",
      {
        monthlySalary: buildMonthlySalary({ 0: 100_000 }),
        oneTimePay: [{ monthOffset: 8, amount: 200_000 }],
      },
      81_900,
    ],
    ["other income, which has no standard deduction", { otherIncome: 1_250_000 }, 52_000],
    ["rebate relief", { yearlySalary: 1_285_000 }, 10_400],
    ["rebate relief in 2024-25", { fy: "2024-25", yearlySalary: 780_000 }, 5_200],
    ["surcharge relief", { otherIncome: 5_010_000 }, 1_133_600],
    [
      "gains, which the rebate does not cover",
      { yearlySalary: 1_000_000, equityGains: { shortTerm: 100_000 } },
      20_800,
    ],
  ])("with %s", (_, fields, expectedTax) => {
    expect(calculateIncomeTax(buildTaxInput(fields)).new.totalTax).toBe(expectedTax);
  });
});

describe("calculateIncomeTax", () => {
  it("lists each slab that the income reaches", () => {
    expect(calculateIncomeTax(buildTaxInput({ otherIncome: 900_000 })).new.slabs).toEqual([
      { from: 0, upTo: 400_000, rate: 0, amount: 400_000, tax: 0 },
      { from: 400_000, upTo: 800_000, rate: 5, amount: 400_000, tax: 20_000 },
      { from: 800_000, upTo: 1_200_000, rate: 10, amount: 100_000, tax: 10_000 },
    ]);
  });

  it.each([
    [1_200_004.99, 1_200_000],
    [1_200_005, 1_200_010],
  ])("rounds an income of %d to %d", (otherIncome, expected) => {
    expect(calculateIncomeTax(buildTaxInput({ otherIncome })).new.taxableIncome).toBe(expected);
  });

  it.each([
    [1_200_000, false],
    [1_270_580, true],
    [1_270_590, false],
  ])("at an income of %d reports isRebateMarginalRelief as %s", (otherIncome, expected) => {
    const tax = calculateIncomeTax(buildTaxInput({ otherIncome }));

    expect(tax.new.isRebateMarginalRelief).toBe(expected);
  });

  it("names the new regime on equal tax", () => {
    const tax = calculateIncomeTax(buildTaxInput({ yearlySalary: 500_000 }));

    expect(tax).toMatchObject({ cheaperRegime: "new", saving: 0 });
  });

  it("names the old regime when its deductions make it cheaper", () => {
    const input = buildTaxInput({ yearlySalary: 1_800_000, oldDeductions: { hra: 665_000 } });

    expect(calculateIncomeTax(input)).toMatchObject({ cheaperRegime: "old", saving: 7_280 });
  });
});
