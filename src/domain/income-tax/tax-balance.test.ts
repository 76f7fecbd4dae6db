import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateTaxPlan } from "./tax-plan";

function getBalance(fields) {
  return calculateTaxPlan(buildTaxInput(fields), "2026-06-01").balance;
}

function buildYearlyTds(amount) {
  return { salaryTds: { amount, throughMonthOffset: 11 } };
}

describe("calculateTaxBalance", () => {
  it("is null while no tax paid is entered", () => {
    expect(getBalance({ otherIncome: 1_800_000 })).toBeNull();
  });

  it("is null while TDS on a taxable salary is blank", () => {
    expect(getBalance({ yearlySalary: 1_800_000, taxPaid: { otherTds: 5_000 } })).toBeNull();
  });

  it("needs no salary TDS when the salary bears no tax", () => {
    expect(getBalance({ yearlySalary: 350_000, taxPaid: { otherTds: 5_000 } }).refund).toBe(5_000);
  });

  it("leaves the whole tax to pay when two employers deduct nothing", () => {
    const monthlySalary = buildMonthlySalary({ 0: 120_000, 6: 160_000 });

    expect(getBalance({ monthlySalary, taxPaid: buildYearlyTds(0) })).toMatchObject({
      amountToPay: 125_840,
      amountToPayAfterTds: 125_840,
    });
  });

  it("gives a refund when TDS exceeds the year's tax", () => {
    const balance = getBalance({ yearlySalary: 1_800_000, taxPaid: buildYearlyTds(160_000) });

    expect(balance).toMatchObject({ totalTax: 150_800, amountToPay: 0, refund: 9_200 });
  });

  it("rounds the amount to pay to ₹10", () => {
    const balance = getBalance({ yearlySalary: 1_800_000, taxPaid: buildYearlyTds(150_005) });

    expect(balance.amountToPay).toBe(800);
  });

  it("adds salary TDS, other TDS and advance tax", () => {
    const advanceTax = [{ date: "2025-12-01", amount: 300 }];
    const taxPaid = { ...buildYearlyTds(10_000), otherTds: 2_000, advanceTax };

    expect(getBalance({ yearlySalary: 1_800_000, taxPaid }).totalPaid).toBe(12_300);
  });

  it("uses the regime that the taxpayer is on", () => {
    const fields = { yearlySalary: 1_500_000, currentRegime: "old", taxPaid: buildYearlyTds(0) };

    expect(getBalance(fields)).toMatchObject({ regime: "old", amountToPay: 257_400 });
  });
});

describe("a July payment for 58,500 of tax and 5,289 of interest", () => {
  it.each([
    [60_000, { interestPaid: 1_500, refund: 0 }],
    [63_790, { interestPaid: 5_289, refund: 0 }],
    [70_000, { interestPaid: 5_289, refund: 6_210 }],
  ])("of %d covers the interest before any refund", (amount, expected) => {
    const taxPaid = { ...buildYearlyTds(292_500), advanceTax: [{ date: "2026-07-20", amount }] };
    const input = buildTaxInput({ yearlySalary: 2_400_000, depositInterest: 200_000, taxPaid });

    expect(calculateTaxPlan(input, "2026-07-20").balance).toMatchObject(expected);
  });
});
