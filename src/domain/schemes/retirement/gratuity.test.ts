import {
  buildGratuityLedger,
  calculateGratuity,
  gratuityInputSchema,
  listServiceYears,
} from "./gratuity";

// A wage of 26,000 earns 15,000 for each counted year.
const INPUT = gratuityInputSchema.parse({
  startDate: "2020-04-01",
  leavingDate: "2027-03-31",
  monthlyWage: 26_000,
  totalMonthlyPay: null,
  isFixedTerm: false,
});

function calculateAmount(overrides) {
  return calculateGratuity({ ...INPUT, ...overrides }).finalBalance;
}

describe("calculateGratuity", () => {
  it("counts the joining day and the leaving day as service", () => {
    expect(calculateGratuity(INPUT).service).toEqual({ years: 7, months: 0, days: 0 });
  });

  it.each([
    ["2026-09-30", 90_000],
    ["2026-10-01", 1_05_000],
  ])("counts a part-year only above six months: leavingDate=%s", (leavingDate, expected) => {
    expect(calculateAmount({ leavingDate })).toBe(expected);
  });

  it.each([
    ["2025-03-30", 0],
    ["2025-03-31", 75_000],
  ])("requires five years before rounding: leavingDate=%s", (leavingDate, expected) => {
    expect(calculateAmount({ leavingDate })).toBe(expected);
  });

  it.each([
    ["2025-11-20", 0],
    ["2025-11-21", 15_000],
  ])(
    "requires one fixed-term year from 21 November 2025: leavingDate=%s",
    (leavingDate, expected) => {
      expect(calculateAmount({ startDate: "2024-10-01", leavingDate, isFixedTerm: true })).toBe(
        expected,
      );
    },
  );

  it.each([
    ["2025-11-20", 26_000],
    ["2025-11-21", 40_000],
  ])(
    "counts half of totalMonthlyPay from 21 November 2025: leavingDate=%s",
    (leavingDate, expected) => {
      expect(
        calculateGratuity({ ...INPUT, leavingDate, totalMonthlyPay: 80_000 }).countedWage,
      ).toBe(expected);
    },
  );

  it("keeps a monthlyWage above half of totalMonthlyPay", () => {
    expect(calculateGratuity({ ...INPUT, totalMonthlyPay: 40_000 }).countedWage).toBe(26_000);
  });

  it("caps the amount at 20 lakh", () => {
    expect(calculateGratuity({ ...INPUT, monthlyWage: 5_20_000 })).toMatchObject({
      formulaAmount: 21_00_000,
      finalBalance: 20_00_000,
      isCapped: true,
    });
  });
});

describe("buildGratuityLedger", () => {
  it("raises the balance on each date when the payable amount changes", () => {
    expect(buildGratuityLedger(INPUT).entries.map(({ date, balance }) => [date, balance])).toEqual([
      ["2025-03-31", 75_000],
      ["2025-10-01", 90_000],
      ["2026-10-01", 1_05_000],
      ["2027-03-31", 1_05_000],
    ]);
  });
});

describe("listServiceYears", () => {
  function listYears(leavingDate) {
    const input = { ...INPUT, leavingDate };
    return listServiceYears(input, calculateGratuity(input));
  }

  it("makes the accrued amount payable from year 5", () => {
    expect(listYears("2025-03-31").slice(3)).toEqual([
      { accruedAmount: 60_000, payableAmount: 0 },
      { accruedAmount: 75_000, payableAmount: 75_000 },
    ]);
  });

  it.each([
    ["2026-09-30", 90_000],
    ["2026-10-01", 1_05_000],
  ])("ends a part-year at the gratuity payable: leavingDate=%s", (leavingDate, expected) => {
    expect(listYears(leavingDate)[6]).toEqual({ accruedAmount: expected, payableAmount: expected });
  });
});
