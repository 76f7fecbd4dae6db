import { calculateHra } from "./hra";

const yearInBengaluru = {
  monthCount: 12,
  monthlyBasicPlusDa: 50_000,
  monthlyHra: 25_000,
  monthlyRent: 35_000,
  city: "Bengaluru",
};

describe("calculateHra", () => {
  it("applies the limits to each period, not to the yearly totals", () => {
    const home = { monthlyRent: 10_000, city: "Mumbai" };
    const periods = [
      { ...home, monthCount: 4, monthlyBasicPlusDa: 20_000, monthlyHra: 4_000 },
      { ...home, monthCount: 8, monthlyBasicPlusDa: 50_000, monthlyHra: 10_000 },
    ];

    expect(calculateHra({ fy: "2025-26", periods })).toMatchObject({
      exemption: 56_000,
      taxableHra: 40_000,
      periods: [
        { exemption: 16_000, appliedLimit: "hraReceived" },
        { exemption: 40_000, appliedLimit: "excessRent" },
      ],
    });
  });

  it.each([
    ["2025-26", 40, 240_000],
    ["2026-27", 50, 300_000],
  ])("limits Bengaluru in %s to %d percent of salary", (fy, salaryPercent, exemption) => {
    expect(calculateHra({ fy, periods: [yearInBengaluru] })).toMatchObject({
      exemption,
      periods: [{ salaryPercent }],
    });
  });

  it("names the salary share when it is the lowest limit", () => {
    const { periods } = calculateHra({ fy: "2025-26", periods: [yearInBengaluru] });

    expect(periods[0].appliedLimit).toBe("salaryShare");
  });

  it("exempts nothing when the rent is under 10% of salary", () => {
    const periods = [{ ...yearInBengaluru, monthlyRent: 4_000 }];

    expect(calculateHra({ fy: "2025-26", periods }).exemption).toBe(0);
  });
});
