import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateMonthlyAccrual } from "./monthly-accrual";

const throughDecember = buildTaxInput({ monthlySalary: buildMonthlySalary({ 8: 150_000 }) });

describe("calculateMonthlyAccrual", () => {
  it("accrues a twelfth of the tax for each entered month", () => {
    expect(calculateMonthlyAccrual(throughDecember, 150_800).lastEnteredMonth).toEqual({
      month: "2025-12",
      salary: 150_000,
      salaryToDate: 1_350_000,
      taxToDate: 113_100,
      isProjected: false,
    });
  });

  it("marks the months after the last entry as projected", () => {
    const { months } = calculateMonthlyAccrual(throughDecember, 150_800);

    expect(months.findIndex((month) => month.isProjected)).toBe(9);
  });

  it("counts one-time pay in its own month only", () => {
    const input = { ...throughDecember, oneTimePay: [{ monthOffset: 8, amount: 200_000 }] };

    const { months } = calculateMonthlyAccrual(input, 0);

    expect(months.slice(7, 10).map((month) => month.salary)).toEqual([150_000, 350_000, 150_000]);
  });

  it("has no last entered month without a salary", () => {
    expect(calculateMonthlyAccrual(buildTaxInput(), 0).lastEnteredMonth).toBeNull();
  });
});
