import { buildMonthlySalary, buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { createTaxFormSchema } from "./tax-form-schema";
import { formatTaxValues } from "./tax-form-values";

const schema = createTaxFormSchema("2027-01-09");
const EMPTY_VALUES = formatTaxValues(buildTaxInput({ fy: "2026-27" }));
const PERIOD_VALUES = {
  monthCount: "12",
  monthlyBasicPlusDa: "",
  monthlyHra: "",
  monthlyRent: "",
  city: null,
};

function parseValues({ oldDeductions, taxPaid, ...overrides }) {
  return schema.safeParse({
    ...EMPTY_VALUES,
    ...overrides,
    oldDeductions: { ...EMPTY_VALUES.oldDeductions, ...oldDeductions },
    taxPaid: { ...EMPTY_VALUES.taxPaid, ...taxPaid },
  });
}

it.each([
  ["an empty input", {}],
  ["a yearly salary with paise", { salaryEntryMode: "WHOLE_YEAR", yearlySalary: 1_375_000.55 }],
  ["a blank yearly salary", { salaryEntryMode: "WHOLE_YEAR" }],
  [
    "an input with every section filled",
    {
      monthlySalary: buildMonthlySalary({ 0: 0, 3: 106_250.5 }),
      oneTimePay: [{ monthOffset: 8, amount: 200_000 }],
      depositInterest: 46_000,
      equityGains: { longTermBeforeRateChange: 180_000 },
      oldDeductions: { c80C: 180_000, d80DParents: 30_000 },
      hraPeriods: [
        {
          monthCount: 4,
          monthlyBasicPlusDa: 20_000,
          monthlyHra: 4000,
          monthlyRent: 0,
          city: "Pune",
        },
      ],
      insuredParents: "SENIOR",
      employerNps: 60_000,
      basicPlusDa: 500_000,
      currentRegime: "old",
      taxPaid: {
        salaryTds: { amount: 0, throughMonthOffset: 5 },
        otherTds: 0,
        advanceTax: [{ date: "2025-09-15", amount: 20_000 }],
      },
    },
  ],
])("parses the values of %s back to the same input", (_description, overrides) => {
  const input = buildTaxInput(overrides);

  expect(schema.parse(formatTaxValues(input))).toEqual(input);
});

it.each([
  ["yearlySalary", { yearlySalary: "x" }],
  ["monthlySalary", { salaryEntryMode: "WHOLE_YEAR", monthlySalary: Array(12).fill("x") }],
  ["basicPlusDa", { basicPlusDa: "x" }],
  ["d80DParents", { oldDeductions: { d80DParents: "x" } }],
  ["hra", { oldDeductions: { hra: "x" }, hraPeriods: [PERIOD_VALUES] }],
])("ignores invalid text in %s while it is hidden", (_name, overrides) => {
  expect(parseValues(overrides).success).toBe(true);
});

it("leaves out a payment without an amount", () => {
  const { data } = parseValues({ taxPaid: { advanceTax: [{ date: "2026-09-15", amount: "" }] } });

  expect(data.taxPaid.advanceTax).toEqual([]);
});

it("rejects a payment dated before the year", () => {
  const { error } = parseValues({
    taxPaid: { advanceTax: [{ date: "2026-03-31", amount: "500" }] },
  });

  expect(error.issues).toMatchObject([
    {
      path: ["taxPaid", "advanceTax", 0, "date"],
      message: "Choose a payment date from 1 Apr 2026",
    },
  ]);
});

it.each([
  ["2026-27", 8],
  ["2025-26", 11],
])("runs new salary TDS for %s through month offset %i", (fy, expectedOffset) => {
  const { data } = parseValues({ fy, taxPaid: { salaryTds: "1,000" } });

  expect(data.taxPaid.salaryTds).toEqual({ amount: 1000, throughMonthOffset: expectedOffset });
});
