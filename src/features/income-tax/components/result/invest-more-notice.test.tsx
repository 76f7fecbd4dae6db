import { screen } from "@testing-library/react-native";

import { calculateTaxPlan } from "@/domain/income-tax/tax-plan";
import { buildTaxInput } from "@test/reference-cases/tax-input-builder";
import { renderThemed } from "@test/render-themed";

import { InvestMoreNotice } from "./invest-more-notice";

it.each([
  [
    "too little room is left",
    {
      yearlySalary: 1_800_000,
      oldDeductions: { c80C: 149_996, d80D: 25_000, nps80CCD1B: 50_000, hra: 600_000 },
    },
  ],
  [
    "these deductions don’t reduce equity gains",
    {
      yearlySalary: 1_800_000,
      equityGains: { shortTerm: 1_000_000 },
      oldDeductions: { hra: 1_750_000 },
    },
  ],
])("explains no saving in the old regime with %j", async (expectedReason, fields) => {
  const plan = calculateTaxPlan(buildTaxInput(fields), "2026-01-09");

  await renderThemed(<InvestMoreNotice plan={plan} />);

  expect(screen.getByText(new RegExp(expectedReason))).toBeOnTheScreen();
});
