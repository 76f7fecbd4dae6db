import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateIncomeTax } from "./income-tax";

function getCountedAmounts(fields, regime = "old") {
  const tax = calculateIncomeTax(buildTaxInput({ yearlySalary: 2_000_000, ...fields }));
  return Object.fromEntries(tax[regime].deductions.map((line) => [line.key, line.counted]));
}

describe("old regime deductions", () => {
  it.each([
    ["c80C", 150_000],
    ["nps80CCD1B", 50_000],
    ["d80D", 25_000],
    ["homeLoanInterest", 200_000],
    ["professionalTax", 2_500],
    ["hra", 300_000],
    ["educationLoanInterest", 300_000],
    ["donations", 300_000],
    ["other", 300_000],
  ])("counts 3,00,000 under %s as %d", (key, expected) => {
    expect(getCountedAmounts({ oldDeductions: { [key]: 300_000 } })[key]).toBe(expected);
  });

  it("keeps the entered amount beside the counted one", () => {
    const input = buildTaxInput({ otherIncome: 900_000, oldDeductions: { c80C: 180_000 } });

    expect(calculateIncomeTax(input).old.deductions).toEqual([
      { key: "c80C", entered: 180_000, cap: 150_000, counted: 150_000 },
    ]);
  });

  it("takes HRA from the periods instead of the typed amount", () => {
    const hraPeriods = [
      {
        monthCount: 6,
        monthlyBasicPlusDa: 50_000,
        monthlyHra: 10_000,
        monthlyRent: 20_000,
        city: null,
      },
    ];

    expect(getCountedAmounts({ hraPeriods, oldDeductions: { hra: 99_000 } }).hra).toBe(60_000);
  });

  it("limits the salary deductions to the salary", () => {
    const fields = {
      yearlySalary: 60_000,
      otherIncome: 900_000,
      oldDeductions: { hra: 20_000, professionalTax: 2_500 },
    };

    expect(getCountedAmounts(fields)).toEqual({
      hra: 20_000,
      standardDeduction: 40_000,
      professionalTax: 0,
    });
  });

  it("does not deduct 80C from equity gains", () => {
    const fields = {
      yearlySalary: 80_000,
      equityGains: { shortTerm: 900_000 },
      oldDeductions: { c80C: 150_000 },
    };

    expect(getCountedAmounts(fields).c80C).toBe(30_000);
  });
});

describe("section 80D", () => {
  const oldDeductions = { d80D: 60_000, d80DParents: 60_000 };

  it.each([{ ageBand: "60-79" }, { isSpouseSenior: true }])(
    "raises the family cap with %j",
    (fields) => {
      expect(getCountedAmounts({ ...fields, oldDeductions }).d80D).toBe(50_000);
    },
  );

  it.each([
    ["NONE", 0],
    ["BELOW_60", 25_000],
    ["SENIOR", 50_000],
  ])("caps the premium of insuredParents=%s at %d", (insuredParents, expected) => {
    expect(getCountedAmounts({ insuredParents, oldDeductions }).d80DParents).toBe(expected);
  });
});

describe("interest deductions", () => {
  it("covers only savings interest under age 60", () => {
    const fields = { savingsInterest: 4_000, depositInterest: 90_000 };

    expect(getCountedAmounts(fields)).toEqual({ standardDeduction: 50_000, interest80TTA: 4_000 });
  });

  it("brings a pensioner with deposit interest within the rebate through 80TTB", () => {
    const input = buildTaxInput({
      ageBand: "60-79",
      yearlySalary: 350_000,
      depositInterest: 246_000,
    });

    expect(calculateIncomeTax(input).old).toMatchObject({
      deductions: [{ key: "standardDeduction" }, { key: "interest80TTB", counted: 50_000 }],
      totalTax: 0,
    });
  });
});

describe("employer NPS", () => {
  it.each([
    ["new", {}, 140_000],
    ["old", {}, 100_000],
    ["old", { isGovernmentEmployer: true }, 140_000],
    ["new", { basicPlusDa: 800_000 }, 112_000],
    ["new", { basicPlusDa: 9_000_000 }, 280_000],
  ])("in the %s regime with %j is capped at %d", (regime, fields, expected) => {
    const counted = getCountedAmounts({ ...fields, employerNps: 300_000 }, regime);

    expect(counted.employerNps).toBe(expected);
  });

  // An exception to "tax never falls as income rises". The standard deduction absorbs the whole
  // raise, while the higher basic + DA lifts the cap by 1,400, which reduces the other income.
  it("lowers the tax on other income when a salary under the standard deduction rises", () => {
    const [taxBefore, taxAfter] = [50_000, 70_000].map((yearlySalary) => {
      const input = buildTaxInput({ yearlySalary, otherIncome: 3_000_000, employerNps: 10_000 });
      return calculateIncomeTax(input).new.slabTax;
    });

    expect(taxAfter - taxBefore).toBe(-420);
  });
});
