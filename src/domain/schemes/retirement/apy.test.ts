import { apyInputSchema, buildApyLedger, calculateApy } from "./apy";

const INPUT = apyInputSchema.parse({
  startDate: "2027-01-31",
  age: 40,
  monthlyPension: 5_000,
  frequency: "MONTHLY",
});

describe("calculateApy", () => {
  it.each([
    ["MONTHLY", 1_454],
    ["QUARTERLY", 4_333],
    ["HALF_YEARLY", 8_581],
  ])("reads the %s contribution from the chart", (frequency, expected) => {
    expect(calculateApy({ ...INPUT, frequency }).contribution).toBe(expected);
  });

  it("totals the contributions until age 60", () => {
    expect(calculateApy(INPUT)).toMatchObject({ totalPaidIn: 3_48_960, endDate: "2047-01-31" });
  });

  it("returns the nomineeCorpus of monthlyPension", () => {
    expect(calculateApy(INPUT).nomineeCorpus).toBe(8_50_000);
  });

  it.each([
    ["2022-09-30", false],
    ["2022-10-01", true],
  ])("for startDate=%s sets excludesTaxpayers=%s", (startDate, expected) => {
    expect(calculateApy({ ...INPUT, startDate }).excludesTaxpayers).toBe(expected);
  });

  it("throws for an age outside the chart", () => {
    expect(() => calculateApy({ ...INPUT, age: 41 })).toThrow(
      "No APY contribution for age=41, monthlyPension=5000",
    );
  });
});

describe("buildApyLedger", () => {
  it("dates each contribution on the day of startDate, clamped to its month", () => {
    const { entries } = buildApyLedger({ ...INPUT, frequency: "QUARTERLY" });

    expect(entries.slice(0, 3).map((entry) => entry.date)).toEqual([
      "2027-01-31",
      "2027-04-30",
      "2027-07-31",
    ]);
  });
});
