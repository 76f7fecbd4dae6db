import { spreadYearlySalary } from "@/domain/income-tax/salary";
import { createEmptyTaxInput, taxInputSchema } from "@/domain/income-tax/tax-input";

const strictInputSchema = taxInputSchema.strict();

/**
 * An input for FY 2025-26 and an age under 60, with `overrides` merged in one level deep.
 * `yearlySalary` fills `monthlySalary`. An unknown top-level key throws.
 */
export function buildTaxInput({ yearlySalary, ...overrides } = {}) {
  const emptyInput = createEmptyTaxInput("2025-26", "<60");
  return strictInputSchema.parse({
    ...emptyInput,
    ...(yearlySalary !== undefined && { monthlySalary: spreadYearlySalary(yearlySalary) }),
    ...overrides,
    equityGains: { ...emptyInput.equityGains, ...overrides.equityGains },
    oldDeductions: { ...emptyInput.oldDeductions, ...overrides.oldDeductions },
    taxPaid: { ...emptyInput.taxPaid, ...overrides.taxPaid },
  });
}

/** Twelve months from `salaryByOffset`, with null in the months that it omits. */
export function buildMonthlySalary(salaryByOffset) {
  return Array.from({ length: 12 }, (_, monthOffset) => salaryByOffset[monthOffset] ?? null);
}
