import { calculateElss, elssInputSchema } from "./elss";

const MONTHLY_INPUT = elssInputSchema.parse({
  startDate: "2027-01-09",
  frequency: "MONTHLY",
  amount: 20_000,
  annualRate: 12,
  years: 3,
  slabRate: 30,
  other80C: 0,
  passbookBalance: null,
});

const ONE_TIME_INPUT = elssInputSchema.parse({
  ...MONTHLY_INPUT,
  frequency: "ONE_TIME",
  amount: 10_00_000,
});

describe("calculateElss", () => {
  it("compounds monthly instalments as a SIP", () => {
    expect(calculateElss({ ...MONTHLY_INPUT, amount: 10_000 }).finalBalance).toBeCloseTo(
      4_35_076,
      0,
    );
  });

  it("compounds a one-time investment yearly", () => {
    expect(calculateElss({ ...ONE_TIME_INPUT, years: 20 }).finalBalance).toBeCloseTo(96_46_293, 0);
  });

  it("locks each instalment for three years", () => {
    expect(calculateElss(MONTHLY_INPUT)).toMatchObject({
      firstUnlockDate: "2030-01-09",
      lastUnlockDate: "2032-12-09",
    });
  });

  it("applies the 80C cap to each financial year", () => {
    // Deductions of 60,000 in FY 2026-27 and 1,50,000 in each of the next three years.
    expect(calculateElss(MONTHLY_INPUT).totalTaxSaved).toBe(1_59_120);
  });

  it.each([
    [0, 46_800],
    [1_00_000, 15_600],
    [2_00_000, 0],
  ])("deducts only the unused cap: other80C=%d saves %d", (other80C, expected) => {
    expect(calculateElss({ ...MONTHLY_INPUT, other80C }).yearlyTaxSaved).toBe(expected);
  });

  it("taxes the gain above the long-term exemption, with cess", () => {
    expect(calculateElss(ONE_TIME_INPUT)).toMatchObject({
      gainsTax: { taxableGain: 2_79_930, taxBeforeCess: 34_991, totalTax: 36_391 },
      valueAfterTax: expect.closeTo(13_68_537),
    });
  });

  it("measures the gain from the cost of the units when passbookBalance is set", () => {
    const passbookBalance = { amount: 15_00_000, date: "2029-01-09" };

    expect(calculateElss({ ...ONE_TIME_INPUT, passbookBalance }).gainsTax.gain).toBeCloseTo(
      6_80_000,
    );
  });

  it("charges no tax on a loss", () => {
    const passbookBalance = { amount: 5_00_000, date: "2029-01-09" };

    expect(calculateElss({ ...ONE_TIME_INPUT, passbookBalance }).gainsTax.totalTax).toBe(0);
  });

  it("counts a balance dated startDate as cost", () => {
    const passbookBalance = { amount: 5_00_000, date: MONTHLY_INPUT.startDate };

    expect(calculateElss({ ...MONTHLY_INPUT, annualRate: 0, passbookBalance }).gainsTax.gain).toBe(
      0,
    );
  });
});
