import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateTaxPlan } from "./tax-plan";

function getInvestMore(fields, today = "2026-01-09") {
  return calculateTaxPlan(buildTaxInput(fields), today).investMore;
}

describe("deduction usage", () => {
  it("is the cap less the amount entered, and never negative", () => {
    expect(getInvestMore({ oldDeductions: { c80C: 100_000, d80D: 40_000 } }).sections).toEqual([
      { key: "c80C", cap: 150_000, used: 100_000, unused: 50_000 },
      { key: "d80D", cap: 25_000, used: 25_000, unused: 0 },
      { key: "nps80CCD1B", cap: 50_000, used: 0, unused: 50_000 },
    ]);
  });

  it("includes the parents' cap once they are insured", () => {
    expect(getInvestMore({ insuredParents: "SENIOR" }).totalUnused).toBe(275_000);
  });
});

describe("the effect of investing", () => {
  it("is nil when the new regime stays cheaper", () => {
    expect(getInvestMore({ yearlySalary: 1_500_000 })).toMatchObject({
      oldRegimeSaving: 70_200,
      netSaving: 0,
      amountToInvest: 0,
    });
  });

  it("is measured from the new regime when investing makes the old one cheaper", () => {
    const oldDeductions = { c80C: 100_000, d80D: 15_000, hra: 440_000 };

    expect(getInvestMore({ yearlySalary: 1_800_000, oldDeductions })).toMatchObject({
      oldRegimeSaving: 34_320,
      netSaving: 7_280,
      amountToInvest: 110_000,
    });
  });

  it("needs less than totalUnused when a smaller deduction qualifies for the rebate", () => {
    const fields = { yearlySalary: 1_400_000, oldDeductions: { hra: 830_000 } };

    expect(getInvestMore(fields)).toMatchObject({ netSaving: 17_160, amountToInvest: 20_000 });
  });
});

describe("breakEvenDeduction", () => {
  it("is the least multiple of ₹10 that makes the old regime strictly cheaper", () => {
    expect(getInvestMore({ yearlySalary: 1_500_000 }).breakEvenDeduction).toBe(543_760);
  });

  it.each([
    ["the new regime's tax is 0", { yearlySalary: 1_200_000 }],
    ["the old regime is cheaper", { yearlySalary: 1_800_000, oldDeductions: { hra: 700_000 } }],
  ])("is null when %s", (_, fields) => {
    expect(getInvestMore(fields).breakEvenDeduction).toBeNull();
  });
});

describe("hasYearEnded", () => {
  it.each([
    ["2026-03-31", false],
    ["2026-04-01", true],
  ])("on %s is %s", (today, expected) => {
    expect(getInvestMore({}, today).hasYearEnded).toBe(expected);
  });
});
