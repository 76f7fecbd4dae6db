import { getBalanceOn } from "@/domain/ledger/ledger";
import { groupByTermYear } from "@/domain/ledger/ledger-years";

import { buildSipLedger, calculateSip, sipInputSchema } from "./sip";

function buildInput(overrides = {}) {
  return sipInputSchema.parse({
    startDate: "2027-01-09",
    monthlyInstalment: 10_000,
    annualRate: 12,
    years: 15,
    stepUpPercent: 0,
    goalAmount: null,
    inflationRate: 6,
    passbookBalance: null,
    ...overrides,
  });
}

describe("calculateSip", () => {
  it("compounds start-of-month instalments at one twelfth of annualRate", () => {
    expect(calculateSip(buildInput())).toMatchObject({
      finalBalance: expect.closeTo(50_45_760, 0),
      totalPaidIn: 18_00_000,
      endDate: "2042-01-09",
    });
  });

  it("raises the instalment after every 12 months", () => {
    expect(calculateSip(buildInput({ years: 3, stepUpPercent: 10 }))).toMatchObject({
      firstInstalment: 10_000,
      lastInstalment: expect.closeTo(12_100),
      totalPaidIn: expect.closeTo(3_97_200),
    });
  });

  it("solves the smallest whole-rupee instalment that reaches goalAmount", () => {
    expect(calculateSip(buildInput({ goalAmount: 1_00_00_000 })).firstInstalment).toBe(19_819);
  });

  it("solves a displayed final value back to its instalment", () => {
    expect(calculateSip(buildInput({ goalAmount: 50_45_760 })).firstInstalment).toBe(10_000);
  });

  it("includes the step-up when solving for goalAmount", () => {
    const input = buildInput({ goalAmount: 16_87_163, years: 10, stepUpPercent: 10 });

    expect(calculateSip(input).firstInstalment).toBe(5_000);
  });

  it("solves only for the shortfall after passbookBalance", () => {
    const passbookBalance = { amount: 40_000, date: "2027-12-31" };
    const input = buildInput({ goalAmount: 1_00_000, years: 2, annualRate: 0, passbookBalance });

    expect(calculateSip(input).firstInstalment).toBe(5_000);
  });

  it("solves an instalment of 0 when passbookBalance alone reaches goalAmount", () => {
    const passbookBalance = { amount: 90_000, date: "2027-12-31" };

    expect(
      calculateSip(buildInput({ goalAmount: 1_00_000, passbookBalance })).firstInstalment,
    ).toBe(0);
  });
});

describe("buildSipLedger", () => {
  it("groups 12 instalments and 12 months of growth into each term year", () => {
    expect(groupByTermYear(buildSipLedger(buildInput({ years: 3 })))).toMatchObject([
      { contribution: 1_20_000, closingBalance: expect.closeTo(1_28_093, 0) },
      { contribution: 1_20_000, closingBalance: expect.closeTo(2_72_432, 0) },
      { contribution: 1_20_000, closingBalance: expect.closeTo(4_35_076, 0) },
    ]);
  });

  it("includes the growth to date in a mid-year balance", () => {
    expect(getBalanceOn(buildSipLedger(buildInput()), "2027-03-20")).toBe(30_301);
  });

  it("clamps the instalment day in short months only", () => {
    const { entries } = buildSipLedger(buildInput({ startDate: "2027-01-31" }));

    expect(entries.slice(1, 3)).toMatchObject([{ date: "2027-02-28" }, { date: "2027-03-31" }]);
  });

  it("treats an instalment on the passbook date as included in passbookBalance", () => {
    const passbookBalance = { amount: 5_00_000, date: "2030-04-09" };

    expect(buildSipLedger(buildInput({ passbookBalance })).entries[0].date).toBe("2030-05-09");
  });

  it("grows passbookBalance for the part month before the next instalment", () => {
    const passbookBalance = { amount: 1_00_000, date: "2030-04-16" };

    const { entries } = buildSipLedger(buildInput({ startDate: "2027-01-01", passbookBalance }));

    expect(entries[0].interest).toBeCloseTo(498.76);
  });

  it("counts step-ups from startDate when passbookBalance is set", () => {
    const passbookBalance = { amount: 3_00_000, date: "2029-06-30" };

    const { entries } = buildSipLedger(buildInput({ stepUpPercent: 10, passbookBalance }));

    expect(entries[0].contribution).toBeCloseTo(12_100);
  });

  it("keeps a passbookBalance dated after the term unchanged", () => {
    const passbookBalance = { amount: 48_00_000, date: "2043-01-01" };

    expect(buildSipLedger(buildInput({ passbookBalance })).entries).toEqual([
      { date: "2043-01-01", contribution: 0, interest: 0, payout: 0, balance: 48_00_000 },
    ]);
  });
});
