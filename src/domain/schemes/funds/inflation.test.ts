import { calculatePresentValue } from "./inflation";

const RESULT = { finalBalance: 1_12_360, endDate: "2029-01-09" };

describe("calculatePresentValue", () => {
  it("discounts finalBalance from endDate to today", () => {
    expect(calculatePresentValue(RESULT, 6, "2027-01-09")).toBeCloseTo(1_00_000);
  });

  it("returns finalBalance once endDate has passed", () => {
    expect(calculatePresentValue(RESULT, 6, "2031-01-09")).toBe(1_12_360);
  });
});
