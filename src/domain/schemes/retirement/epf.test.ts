import { groupByFinancialYear } from "@/domain/ledger/ledger-years";

import {
  buildEpfLedger,
  calculateEmployeeEpfForMonth,
  calculateEmployeeEpfForYear,
  calculateEpf,
  epfInputSchema,
} from "./epf";

// The March wage is credited in April, so FY 2027-28 has 12 credits of 3,917.
const INPUT = epfInputSchema.parse({
  startDate: "2027-03-01",
  age: 30,
  retirementAge: 58,
  monthlyWage: 25_000,
  yearlyRaisePercent: 0,
  voluntaryPercent: 0,
  contributesOnFullWage: true,
  isEpsMember: true,
  annualRate: 8.25,
  passbookBalance: null,
});

function getFirstSplit(overrides) {
  return calculateEpf({ ...INPUT, ...overrides }).monthlySplit;
}

function getFirstYear(overrides) {
  return groupByFinancialYear(buildEpfLedger({ ...INPUT, ...overrides }))[0];
}

describe("calculateEpf", () => {
  it.each([
    ["2014-08-01", { employee: 780, eps: 541, employerEpf: 239 }],
    ["2026-08-01", { employee: 1_800, eps: 1_250, employerEpf: 550 }],
    ["2026-09-01", { employee: 2_360, eps: 1_638, employerEpf: 722 }],
    ["2026-10-01", { employee: 3_000, eps: 2_083, employerEpf: 917 }],
  ])("applies the wage ceiling of %s", (startDate, expected) => {
    expect(
      getFirstSplit({ startDate, monthlyWage: 50_000, contributesOnFullWage: false }),
    ).toMatchObject(expected);
  });

  it("caps only the EPS share when contributesOnFullWage is set", () => {
    expect(getFirstSplit({ monthlyWage: 50_000 })).toMatchObject({
      employee: 6_000,
      eps: 2_083,
      employerEpf: 3_917,
    });
  });

  it("adds the voluntary share without an employer match", () => {
    expect(getFirstSplit({ voluntaryPercent: 10 })).toMatchObject({
      voluntary: 2_500,
      credit: 6_417,
    });
  });

  it("moves the EPS share to EPF from age 58", () => {
    expect(calculateEpf({ ...INPUT, age: 57, retirementAge: 59 })).toMatchObject({
      totalEpsContribution: 24_996,
      totalEmployerContribution: 47_004,
    });
  });

  it("totals only the credits after the passbook date", () => {
    const passbookBalance = { amount: 40_000, date: "2028-01-20" };

    expect(calculateEpf({ ...INPUT, age: 57, passbookBalance }).totalEmployeeContribution).toBe(
      6_000,
    );
  });
});

describe("buildEpfLedger", () => {
  it("pays interest on each credit from the next month", () => {
    expect(getFirstYear({})).toMatchObject({ contribution: 47_004, interest: 1_777 });
  });

  it("settles the interest of completed months with the last credit", () => {
    const { entries } = buildEpfLedger({ ...INPUT, age: 57 });

    expect(entries.at(-1)).toMatchObject({ date: "2028-03-15", interest: 1_481 });
  });

  it("treats a passbookBalance of 31 March as including that year's interest", () => {
    const passbookBalance = { amount: 5_00_000, date: "2027-03-31" };

    expect(getFirstYear({ passbookBalance })).toMatchObject({ label: "2027-28", interest: 43_027 });
  });

  it("credits the interest accrued before a mid-year passbook date", () => {
    const passbookBalance = { amount: 5_35_253, date: "2028-01-09" };

    expect(getFirstYear({ passbookBalance })).toMatchObject({
      contribution: 11_751,
      interest: 43_027,
    });
  });

  it("accrues interest from April when startDate is the passbook date", () => {
    const passbookBalance = { amount: 5_47_004, date: "2028-03-20" };

    expect(getFirstYear({ startDate: "2028-03-20", passbookBalance }).interest).toBe(43_027);
  });
});

describe("calculateEmployeeEpfForYear", () => {
  it.each([
    ["2025-26", 0],
    ["2026-27", 3_000],
    ["2027-28", 36_000],
    ["2054-55", 33_000],
    ["2055-56", 0],
  ])("sums the wage months of fy=%s to %d", (fy, expected) => {
    expect(calculateEmployeeEpfForYear(INPUT, fy)).toBe(expected);
  });

  it("includes the voluntary share", () => {
    expect(calculateEmployeeEpfForYear({ ...INPUT, voluntaryPercent: 10 }, "2027-28")).toBe(66_000);
  });

  it("includes the months before the passbook date", () => {
    const passbookBalance = { amount: 40_000, date: "2028-01-09" };

    expect(calculateEmployeeEpfForYear({ ...INPUT, passbookBalance }, "2027-28")).toBe(36_000);
  });

  it("follows a ceiling revision within the year", () => {
    const input = { ...INPUT, startDate: "2026-04-01", contributesOnFullWage: false };

    expect(calculateEmployeeEpfForYear(input, "2026-27")).toBe(29_360);
  });
});

describe("calculateEmployeeEpfForMonth", () => {
  it.each([
    ["2027-02-28", 0],
    ["2028-02-29", 3_000],
    ["2028-03-01", 3_300],
  ])("follows the wage on date=%s", (date, expected) => {
    expect(calculateEmployeeEpfForMonth({ ...INPUT, yearlyRaisePercent: 10 }, date)).toBe(expected);
  });
});
