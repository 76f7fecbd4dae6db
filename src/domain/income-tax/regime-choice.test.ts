import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateIncomeTax } from "./income-tax";
import { calculateSwitchingSaving, canChooseOldRegime } from "./regime-choice";

describe("canChooseOldRegime", () => {
  it.each([
    ["2025-26", "2026-07-31", true],
    ["2025-26", "2026-08-01", false],
    ["2024-25", "2025-09-16", true],
  ])("for %s on %s is %s", (fy, today, expected) => {
    expect(canChooseOldRegime(fy, today)).toBe(expected);
  });
});

describe("calculateSwitchingSaving", () => {
  it.each([
    ["old", 159_900],
    ["new", 0],
    [null, 0],
  ])("with currentRegime=%s is %d", (currentRegime, expected) => {
    const input = buildTaxInput({ yearlySalary: 1_500_000, currentRegime });

    expect(calculateSwitchingSaving(input, calculateIncomeTax(input))).toBe(expected);
  });
});
