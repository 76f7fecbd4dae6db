import { calculateSwp, swpInputSchema } from "./swp";

const INPUT = swpInputSchema.parse({
  startDate: "2027-01-09",
  principal: 5_00_000,
  monthlyWithdrawal: 10_000,
  stepUpPercent: 0,
  annualRate: 10,
  years: 5,
  passbookBalance: null,
});

describe("calculateSwp", () => {
  it("withdraws before each month's growth", () => {
    expect(calculateSwp(INPUT).finalBalance).toBeCloseTo(41_831, 0);
  });

  it("has no depletionDate when a balance remains", () => {
    expect(calculateSwp(INPUT)).toMatchObject({ depletionDate: null, withdrawalCount: 60 });
  });

  it("ends with a partial withdrawal in the month of depletion", () => {
    expect(calculateSwp({ ...INPUT, principal: 25_000, annualRate: 0 })).toMatchObject({
      depletionDate: "2027-03-09",
      withdrawalCount: 3,
      totalPayout: 25_000,
    });
  });

  it("treats a floating-point remainder as depletion", () => {
    const input = { ...INPUT, principal: 300.3, monthlyWithdrawal: 100.1, annualRate: 0 };

    expect(calculateSwp(input).withdrawalCount).toBe(3);
  });

  it("raises the withdrawal after every 12 months", () => {
    expect(calculateSwp({ ...INPUT, years: 2, stepUpPercent: 10 }).totalPayout).toBeCloseTo(
      2_52_000,
    );
  });

  it("derives depletionDate from passbookBalance", () => {
    const passbookBalance = { amount: 15_000, date: "2028-06-30" };

    expect(calculateSwp({ ...INPUT, passbookBalance }).depletionDate).toBe("2028-08-09");
  });
});
