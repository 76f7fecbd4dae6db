import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { getDefaultTdsMonthOffset } from "./salary-tds";
import { calculateTaxPlan } from "./tax-plan";

const SEPTEMBER = 5;
const DECEMBER = 8;
const JANUARY = 9;

/** On 9 January, for a salary whose tax is 1,50,800. */
function getExpectedTds(amount, throughMonthOffset, fields = {}) {
  const taxPaid = { salaryTds: { amount, throughMonthOffset } };
  const input = buildTaxInput({ yearlySalary: 1_800_000, taxPaid, ...fields });
  return calculateTaxPlan(input, "2026-01-09").balance.expectedTds;
}

describe("calculateExpectedTds", () => {
  it("spreads the rest of the tax on salary over the remaining months", () => {
    expect(getExpectedTds(102_000, DECEMBER)).toEqual({
      total: 48_800,
      monthlyAmount: 16_267,
      elapsedMonths: [],
      remainingMonths: ["2026-01", "2026-02", "2026-03"],
    });
  });

  it("assumes that TDS continued in the months since it was entered", () => {
    expect(getExpectedTds(75_400, SEPTEMBER)).toMatchObject({
      monthlyAmount: 12_567,
      elapsedMonths: ["2025-10", "2025-11", "2025-12"],
    });
  });

  it("leaves out the current month once the entered TDS covers it", () => {
    expect(getExpectedTds(125_000, JANUARY).remainingMonths).toEqual(["2026-02", "2026-03"]);
  });

  it("does not cover other income when TDS so far matches the salary alone", () => {
    expect(getExpectedTds(113_100, DECEMBER, { depositInterest: 200_000 }).total).toBe(37_700);
  });

  it("continues at the higher rate of an employer who also covers other income", () => {
    expect(getExpectedTds(144_300, DECEMBER, { depositInterest: 200_000 }).total).toBe(48_100);
  });

  it("does not extrapolate TDS that includes the tax on a bonus", () => {
    const fields = { depositInterest: 200_000, oneTimePay: [{ monthOffset: 0, amount: 200_000 }] };

    expect(getExpectedTds(117_000, SEPTEMBER, fields).total).toBe(75_400);
  });

  it("is 0 once TDS covers the year's tax", () => {
    expect(getExpectedTds(160_000, DECEMBER).total).toBe(0);
  });

  it("is null when no month with pay follows", () => {
    const monthlySalary = buildMonthlySalary({ 0: 200_000, [JANUARY]: 0 });

    expect(getExpectedTds(50_000, DECEMBER, { monthlySalary })).toBeNull();
  });
});

describe("getDefaultTdsMonthOffset", () => {
  it.each([
    ["2025-04-10", 0],
    ["2026-01-31", 8],
    ["2027-01-09", 11],
  ])("for 2025-26 on %s is %d", (today, expected) => {
    expect(getDefaultTdsMonthOffset("2025-26", today)).toBe(expected);
  });
});
