import fc from "fast-check";

import { calculateIncomeTax } from "@/domain/income-tax/income-tax";
import { getTaxRules, TAX_YEARS } from "@/domain/income-tax/tax-rules";
import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { listBreakdownSections } from "./breakdown-rows";

function listSections(overrides, regime) {
  const input = buildTaxInput(overrides);
  const tax = calculateIncomeTax(input);
  return listBreakdownSections(tax.income, tax[regime], getTaxRules(input.fy));
}

it("lists rows that sum to each section's total", () => {
  const amount = fc
    .oneof(fc.constant(0), fc.nat(60_000_000), fc.nat(2_000_000_000))
    .map((paise) => paise / 100);
  const overrides = fc.record({
    fy: fc.constantFrom(...TAX_YEARS),
    yearlySalary: amount,
    dividends: amount,
    equityGains: fc.record({ shortTerm: amount, longTerm: amount }),
    oldDeductions: fc.record({ c80C: amount, homeLoanInterest: amount }),
  });

  fc.assert(
    fc.property(overrides, fc.constantFrom("new", "old"), (inputOverrides, regime) => {
      for (const { rows, total } of listSections(inputOverrides, regime)) {
        expect(rows.reduce((sum, row) => sum + row.amount, 0)).toBeCloseTo(total.amount, 2);
      }
    }),
    { seed: 1 },
  );
});

it("names marginal relief on the rebate", () => {
  const [, , taxSection] = listSections({ yearlySalary: 1_285_000 }, "new");

  expect(taxSection.rows).toContainEqual({
    label: "Rebate (marginal relief)",
    note: "87A\nFor income just above ₹12 lakh",
    amount: -51_500,
  });
});

it("gives a capped deduction its new section number and the amount entered", () => {
  const [, deductionSection] = listSections(
    { fy: "2026-27", yearlySalary: 1_500_000, oldDeductions: { c80C: 180_000 } },
    "old",
  );

  expect(deductionSection.rows).toContainEqual({
    label: "80C investments",
    note: "80C, now section 123\n₹1,80,000 is more than the limit",
    amount: -150_000,
  });
});
