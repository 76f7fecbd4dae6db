import { createEmptyTaxInput, taxInputSchema } from "./tax-input";

const emptyInput = createEmptyTaxInput("2026-27", "60-79");

describe("taxInputSchema", () => {
  it("restores an empty input from JSON", () => {
    expect(taxInputSchema.parse(JSON.parse(JSON.stringify(emptyInput)))).toEqual(emptyInput);
  });

  it("accepts an amount above the form's limit", () => {
    expect(taxInputSchema.safeParse({ ...emptyInput, otherIncome: 1e12 }).success).toBe(true);
  });

  it.each([
    ["a year without rules", { fy: "1999-00" }],
    ["fewer than 12 months", { monthlySalary: [1000] }],
    ["a month outside the year", { oneTimePay: [{ monthOffset: 12, amount: 1000 }] }],
  ])("rejects %s", (_, overrides) => {
    expect(taxInputSchema.safeParse({ ...emptyInput, ...overrides }).success).toBe(false);
  });
});
