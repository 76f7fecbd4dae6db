import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { getDefaultTdsMonthOffset, isTdsMonthAmbiguous } from "./salary-tds";
import { calculateTaxPlan } from "./tax-plan";

const AUGUST = 4;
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

  it("keeps the higher rate after a bonus", () => {
    const fields = {
      yearlySalary: 2_400_000,
      depositInterest: 200_000,
      oneTimePay: [{ monthOffset: 6, amount: 5_000 }],
    };

    expect(getExpectedTds(264_810, DECEMBER, fields).total).toBe(87_750);
  });

  it("adds the tax on a later bonus to the higher rate", () => {
    const oneTimePay = [{ monthOffset: JANUARY, amount: 50_000 }];

    expect(getExpectedTds(144_300, DECEMBER, { depositInterest: 200_000, oneTimePay }).total).toBe(
      58_500,
    );
  });

  it("is 0 when two employers have deducted nothing through December", () => {
    const monthlySalary = buildMonthlySalary({ 0: 120_000, 6: 160_000 });

    expect(getExpectedTds(0, DECEMBER, { monthlySalary }).total).toBe(0);
  });

  it.each([
    [57_000, 93_800],
    [56_100, 18_700],
  ])("assumes a catch-up only from half of the pro-rata tax: %d gives %d", (amount, expected) => {
    expect(getExpectedTds(amount, DECEMBER).total).toBe(expected);
  });

  it("assumes a catch-up when nothing was deducted in the first five months", () => {
    expect(getExpectedTds(0, AUGUST).total).toBe(150_800);
  });

  it("assumes a catch-up after a raise in the last covered month", () => {
    const monthlySalary = buildMonthlySalary({ 0: 100_000, [DECEMBER]: 250_000 });

    expect(getExpectedTds(37_700, DECEMBER, { monthlySalary }).total).toBe(113_100);
  });

  it("assumes a catch-up when only a later bonus makes the salary taxable", () => {
    const oneTimePay = [{ monthOffset: JANUARY, amount: 600_000 }];

    expect(getExpectedTds(0, DECEMBER, { yearlySalary: 1_200_000, oneTimePay }).total).toBe(
      150_800,
    );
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
    ["2026-01-24", 8],
    ["2027-01-09", 11],
  ])("for 2025-26 on %s is %d", (today, expected) => {
    expect(getDefaultTdsMonthOffset("2025-26", today)).toBe(expected);
  });
});

describe("isTdsMonthAmbiguous", () => {
  it.each([
    ["2026-04-30", false],
    ["2026-12-24", false],
    ["2026-12-25", true],
    ["2027-03-31", true],
    ["2027-04-30", false],
  ])("for 2026-27 on %s is %s", (today, expected) => {
    expect(isTdsMonthAmbiguous("2026-27", today)).toBe(expected);
  });
});
