import { calculateLumpsum, lumpsumInputSchema } from "./lumpsum";

const INPUT = lumpsumInputSchema.parse({
  startDate: "2027-01-09",
  principal: 10_00_000,
  annualRate: 12,
  years: 20,
  goalAmount: null,
  inflationRate: 6,
  passbookBalance: null,
});

describe("calculateLumpsum", () => {
  it("compounds yearly", () => {
    expect(calculateLumpsum(INPUT).finalBalance).toBeCloseTo(96_46_293, 0);
  });

  it("solves the smallest whole-rupee principal that reaches goalAmount", () => {
    expect(calculateLumpsum({ ...INPUT, goalAmount: 1_00_00_000 })).toMatchObject({
      principal: 10_36_668,
      totalPaidIn: 10_36_668,
    });
  });

  it("projects from passbookBalance in place of the principal", () => {
    const passbookBalance = { amount: 50_00_000, date: "2046-01-09" };

    expect(calculateLumpsum({ ...INPUT, passbookBalance }).finalBalance).toBeCloseTo(56_00_000);
  });
});
