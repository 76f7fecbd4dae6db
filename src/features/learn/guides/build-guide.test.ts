import { CALCULATOR_TYPES } from "@/domain/calculator-type";
import { resolvePresetRate } from "@/domain/rates/preset-rate";
import { RATE_KEYS } from "@/domain/rates/scheme-rate";

import { buildGuide } from "./build-guide";

function buildGuideOn(type, today = "2027-01-09", rateEdits = []) {
  return buildGuide(type, today, (key) => resolvePresetRate(key, rateEdits, today));
}

it.each([
  ["INCOME_TAX", "₹97,500"],
  ["HRA", "₹1,56,000"],
  ["GST", "₹11,800"],
  ["HOME_LOAN", "₹43,391"],
  ["CAR_LOAN", "₹16,607"],
  ["SAVINGS", "₹1,02,524"],
  ["FD", "₹1,36,354"],
  ["RD", "₹3,52,627"],
  ["PPF", "₹40,68,209"],
  ["SSY", "₹71,82,127"],
  ["SCSS", "₹30,750"],
  ["MIS", "₹5,550"],
  ["NSC", "₹1,44,903"],
  ["KVP", "₹2,00,000"],
  ["SIP", "₹50,45,760"],
  ["LUMPSUM", "₹31,05,848"],
  ["SWP", "₹18,65,787"],
  ["ELSS", "₹2,10,739"],
  ["NPS", "₹22,793"],
  ["APY", "₹577"],
  ["GRATUITY", "₹3,30,000"],
  ["PMJJB", "₹2,00,000"],
  ["PMSB", "₹2,00,000"],
])("calculates the %s example as %s", (type, expectedValue) => {
  expect(buildGuideOn(type).example.result.value).toBe(expectedValue);
});

it("splits the EPF example at the current wage ceiling", () => {
  expect(buildGuideOn("EPF").example.rows).toEqual({
    "Your share this month": "₹4,800",
    "Employer, to EPF": "₹2,717",
    "Employer, to EPS": "₹2,083",
  });
});

it("lists each slab with its bounds", () => {
  expect(buildGuideOn("INCOME_TAX").rateTables[1].rows).toEqual({
    "₹0 to ₹2.5 lakh": "Nil",
    "₹2.5 lakh to ₹5 lakh": "5%",
    "₹5 lakh to ₹10 lakh": "20%",
    "Above ₹10 lakh": "30%",
  });
});

it("reads the rebate limit from the rules of the running year", () => {
  expect(buildGuideOn("INCOME_TAX", "2024-10-01").steps[2]).toContain("₹7 lakh in the new regime");
});

it.each([
  ["2026-03-31", "under 80C."],
  ["2026-04-01", "under 80C, now section 123."],
])("names the section on %s as %j", (today, expectedText) => {
  expect(buildGuideOn("PPF", today).taxNotes[1]).toContain(expectedText);
});

it("names both sections that the tax form fills for APY", () => {
  expect(buildGuideOn("APY").taxNotes[1]).toMatch(/80CCD\(1B\).*80C limit/);
});

it("calculates an example at the user's edited rate", () => {
  const rateEdits = [{ scheme: "NSC", rate: 10, asOf: "2027-01-09" }];

  expect(buildGuideOn("NSC", "2027-01-09", rateEdits).example.result.value).toBe("₹1,61,051");
});

it.each([0, 7.15, 50])("formats every guide with all presets edited to %d percent", (rate) => {
  const rateEdits = RATE_KEYS.map((scheme) => ({ scheme, rate, asOf: "2032-02-29" }));

  const guides = CALCULATOR_TYPES.map((type) => buildGuideOn(type, "2032-02-29", rateEdits));

  expect(JSON.stringify(guides)).not.toMatch(/NaN|Infinity|undefined|null/);
});
