import { calculateNps, npsInputSchema, solveContributionByYearEnd } from "./nps";

const INPUT = npsInputSchema.parse({
  startDate: "2027-01-09",
  age: 30,
  exitAge: 60,
  sector: "NON_GOVERNMENT",
  monthlyContribution: 5_000,
  stepUpPercent: 0,
  annualRate: 10,
  annuityPercent: 40,
  annuityRate: 6,
  passbookBalance: null,
});

/** An account that neither grows nor receives contributions, with the smallest annuity allowed. */
function calculateExit(corpus, overrides = {}) {
  return calculateNps({
    ...INPUT,
    monthlyContribution: 0,
    annualRate: 0,
    annuityPercent: 0,
    passbookBalance: { amount: corpus, date: INPUT.startDate },
    ...overrides,
  });
}

describe("calculateNps", () => {
  it("derives monthlyPension from the annuity share of the corpus", () => {
    expect(calculateNps(INPUT).monthlyPension).toBeCloseTo(22_793, 0);
  });

  it("raises the contribution after every 12 months", () => {
    expect(calculateNps({ ...INPUT, age: 58, stepUpPercent: 10 }).totalPaidIn).toBeCloseTo(
      1_26_000,
    );
  });

  it.each([
    ["NON_GOVERNMENT", 8_00_000, 8_00_000],
    ["NON_GOVERNMENT", 9_00_000, 7_20_000],
    ["NON_GOVERNMENT", 20_00_000, 16_00_000],
    ["GOVERNMENT", 8_00_000, 8_00_000],
    ["GOVERNMENT", 9_00_000, 6_00_000],
    ["GOVERNMENT", 12_00_000, 7_20_000],
    ["GOVERNMENT", 20_00_000, 12_00_000],
  ])(
    "limits lumpSum at a normal exit for sector=%s, corpus=%d to %d",
    (sector, corpus, expected) => {
      expect(calculateExit(corpus, { sector }).lumpSum).toBeCloseTo(expected);
    },
  );

  it.each([
    [5_00_000, 5_00_000],
    [6_00_000, 1_20_000],
  ])("limits lumpSum at an early exit for corpus=%d to %d", (corpus, expected) => {
    expect(calculateExit(corpus, { exitAge: 40 }).lumpSum).toBeCloseTo(expected);
  });

  it.each([
    ["NON_GOVERNMENT", 44, true],
    ["NON_GOVERNMENT", 45, false],
    ["GOVERNMENT", 59, true],
    ["GOVERNMENT", 60, false],
  ])("for age=30, sector=%s, exitAge=%d sets isEarlyExit=%s", (sector, exitAge, expected) => {
    expect(calculateNps({ ...INPUT, sector, exitAge }).isEarlyExit).toBe(expected);
  });

  it("taxes the lump sum above 60% of the corpus", () => {
    expect(calculateExit(20_00_000).taxableLumpSum).toBe(4_00_000);
  });
});

describe("solveContributionByYearEnd", () => {
  it.each([
    ["2026-04-01", 4_167],
    ["2027-01-31", 16_667],
    ["2027-03-31", 50_000],
  ])("spreads 50,000 from startDate=%s", (startDate, expected) => {
    expect(solveContributionByYearEnd(50_000, startDate)).toBe(expected);
  });
});
