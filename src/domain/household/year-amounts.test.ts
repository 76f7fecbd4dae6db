import { buildCalculation } from "@test/household/calculations";

import {
  calculateYearContribution,
  calculateYearEmployeeEpf,
  calculateYearSavingsInterest,
} from "./year-amounts";

const TODAY = "2027-01-09";

function buildRunningCalculation(type, balance, inputOverrides) {
  return buildCalculation(type, {
    passbookBalance: { amount: balance, date: TODAY },
    ...inputOverrides,
  });
}

describe("calculateYearContribution", () => {
  it("includes a deposit made before the passbook balance", () => {
    expect(calculateYearContribution(buildRunningCalculation("PPF", 150_000), "2026-27")).toBe(
      150_000,
    );
  });

  it.each([
    ["PPF", 150_000],
    ["SSY", 150_000],
    ["ELSS", 60_000],
    ["NPS", 48_000],
  ])(
    "covers the whole year of a running %s whose startDate is the passbook date",
    (type, expectedAmount) => {
      const calculation = buildRunningCalculation(type, 800_000, { startDate: TODAY });

      expect(calculateYearContribution(calculation, "2026-27")).toBe(expectedAmount);
    },
  );

  it("still covers the whole year after the passbook balance is updated", () => {
    const nps = buildRunningCalculation("NPS", 800_000, { startDate: "2026-10-01" });

    expect(calculateYearContribution(nps, "2026-27")).toBe(48_000);
  });

  it("assumes no more earlier instalments than the balance holds", () => {
    const nps = buildRunningCalculation("NPS", 12_500, { startDate: TODAY });

    expect(calculateYearContribution(nps, "2026-27")).toBe(20_000);
  });

  it("assumes no earlier instalments when high returns explain the balance", () => {
    const elss = buildRunningCalculation("ELSS", 28_000, { startDate: "2026-10-01" });

    expect(calculateYearContribution(elss, "2026-27")).toBe(30_000);
  });

  it.each(["PPF", "SSY"])("caps the past deposits of %s at the passbook balance", (type) => {
    expect(calculateYearContribution(buildRunningCalculation(type, 40_000), "2026-27")).toBe(
      40_000,
    );
  });

  it("adds the deposits after the passbook date to the capped amount", () => {
    const ppf = buildRunningCalculation("PPF", 40_000, { frequency: "MONTHLY", deposit: 10_000 });

    expect(calculateYearContribution(ppf, "2026-27")).toBe(60_000);
  });

  it("does not cap a fund whose value has fallen", () => {
    expect(calculateYearContribution(buildRunningCalculation("ELSS", 40_000), "2026-27")).toBe(
      60_000,
    );
  });

  it("never repeats a one-time investment", () => {
    const elss = buildRunningCalculation("ELSS", 800_000, {
      startDate: TODAY,
      frequency: "ONE_TIME",
    });

    expect(calculateYearContribution(elss, "2026-27")).toBe(5_000);
  });
});

describe("calculateYearEmployeeEpf", () => {
  it("covers 12 wage months of a running account whose startDate is the passbook date", () => {
    const { input } = buildRunningCalculation("EPF", 800_000, { startDate: TODAY });

    expect(calculateYearEmployeeEpf(input, "2026-27")).toBe(72_000);
  });

  it("counts from startDate without a passbook balance", () => {
    expect(
      calculateYearEmployeeEpf(buildCalculation("EPF", { startDate: TODAY }).input, "2026-27"),
    ).toBe(18_000);
  });
});

describe("calculateYearSavingsInterest", () => {
  // 2,00,000 on 1 April earns 4,555 by 31 December and 6,068 by 31 March.
  it.each(["2024-04-01", TODAY])(
    "estimates from the passbook balance when startDate is %s",
    (startDate) => {
      const { input } = buildRunningCalculation("SAVINGS", 204_555, { startDate });

      expect(calculateYearSavingsInterest(input, "2026-27")).toBeCloseTo(6_068, 0);
    },
  );

  it.each(["2024-04-01", "2026-04-01", "2026-04-02"])(
    "covers the whole year of an account without deposits whose startDate is %s",
    (startDate) => {
      const overrides = { startDate, annualRate: 2.5, initialDeposit: 0 };
      const { input } = buildRunningCalculation("SAVINGS", 800_000, overrides);

      expect(calculateYearSavingsInterest(input, "2026-27")).toBeCloseTo(19_813, 0);
    },
  );

  it("keeps earning on the last balance, without deposits, after the term", () => {
    const overrides = { initialDeposit: 0, monthlyDeposit: 200_000, tenureMonths: 1 };
    const { input } = buildCalculation("SAVINGS", overrides);

    expect(calculateYearSavingsInterest(input, "2026-27")).toBeCloseTo(6_068, 0);
  });
});
