import { buildDefaultInput, listFormErrors, reparseInput } from "@test/schemes/form-helpers";

import { apyDefinition } from "./apy";
import { epfDefinition } from "./epf";
import { gratuityDefinition } from "./gratuity";
import { npsDefinition } from "./nps";
import { pmjjbDefinition } from "./pmjjb";
import { pmsbDefinition } from "./pmsb";

const DEFINITIONS = {
  NPS: npsDefinition,
  EPF: epfDefinition,
  APY: apyDefinition,
  GRATUITY: gratuityDefinition,
  PMJJB: pmjjbDefinition,
  PMSB: pmsbDefinition,
};
const RUNNING_ACCOUNT = {
  startDate: "2019-07-01",
  passbookBalance: { amount: 420_000, date: "2026-11-30" },
};
const RESULT_LIMIT_MESSAGE =
  "The result would pass ₹10 lakh crore. Lower the amount, rate or term.";

it.each([
  ...Object.keys(DEFINITIONS).map((type) => [type, {}]),
  ["NPS", { ...RUNNING_ACCOUNT, sector: "GOVERNMENT", annuityPercent: 0, stepUpPercent: 8 }],
  [
    "EPF",
    { ...RUNNING_ACCOUNT, voluntaryPercent: 7.5, contributesOnFullWage: false, isEpsMember: false },
  ],
  ["APY", { monthlyPension: 2000, frequency: "HALF_YEARLY" }],
  ["GRATUITY", { totalMonthlyPay: 150_000.5, isFixedTerm: true }],
])("round-trips %s with %j", (type, overrides) => {
  const input = { ...buildDefaultInput(DEFINITIONS[type]), ...overrides };

  expect(reparseInput(DEFINITIONS[type], input).data).toEqual(input);
});

it.each([
  ["NPS", { monthlyContribution: "84", age: "84", exitAge: "85", annuityPercent: "100" }],
  ["EPF", { age: "18", retirementAge: "70", voluntaryPercent: "88", yearlyRaisePercent: "" }],
  ["APY", { age: "40" }],
  ["GRATUITY", { startDate: "2027-01-09", totalMonthlyPay: "50,000" }],
  ["PMJJB", { age: "50" }],
  ["PMSB", { age: "70" }],
])("accepts %s at its limits with %j", (type, values) => {
  expect(listFormErrors(DEFINITIONS[type], values)).toEqual([]);
});

it.each([
  [
    "NPS",
    { monthlyContribution: "83" },
    "monthlyContribution: NPS needs ₹1,000 a year, so at least ₹84 a month",
  ],
  ["NPS", { age: "17" }, "age: You can join NPS at 18 to 84"],
  ["NPS", { exitAge: "86" }, "exitAge: You can leave NPS at 19 to 85"],
  ["NPS", { exitAge: "30" }, "exitAge: Enter an age above 30"],
  ["NPS", { annuityPercent: "101" }, "annuityPercent: Enter 0% to 100%"],
  ["NPS", { monthlyContribution: "1000 Cr" }, `monthlyContribution: ${RESULT_LIMIT_MESSAGE}`],
  ["EPF", { monthlyWage: "0" }, "monthlyWage: Enter ₹100 to ₹1,000 crore"],
  ["EPF", { age: "" }, "age: Enter 18 to 69 years"],
  ["EPF", { age: "60" }, "retirementAge: Enter an age above 60"],
  ["EPF", { retirementAge: "71" }, "retirementAge: Enter 19 to 70 years"],
  [
    "EPF",
    { voluntaryPercent: "89" },
    "voluntaryPercent: Voluntary PF takes up to 88% of basic + DA",
  ],
  ["EPF", { monthlyWage: "1000 Cr", annualRate: "20" }, `monthlyWage: ${RESULT_LIMIT_MESSAGE}`],
  [
    "EPF",
    { startDate: "1990-04-01", passbookBalance: { amount: "5L", date: "2026-12-31" } },
    "passbookBalance.date: Your plan ends on 1 Apr 2018. Make it longer, or use an earlier balance.",
  ],
  ["APY", { age: "41" }, "age: You can join Atal Pension at 18 to 40"],
  ["APY", { monthlyPension: 1500 }, "monthlyPension: Choose one of these pensions"],
  ["GRATUITY", { startDate: "2027-01-10" }, "leavingDate: This is before your joining date"],
  ["GRATUITY", { startDate: "1967-01-09" }, "leavingDate: Service can be up to 60 years"],
  [
    "GRATUITY",
    { totalMonthlyPay: "49,999" },
    "totalMonthlyPay: Total pay includes basic + DA, so it can’t be less",
  ],
  ["PMJJB", { age: "51" }, "age: You can join PMJJBY at 18 to 50"],
  ["PMSB", { age: "71" }, "age: You can join PMSBY at 18 to 70"],
])("rejects %s with %j", (type, values, expectedError) => {
  expect(listFormErrors(DEFINITIONS[type], values)).toEqual([expectedError]);
});

it.each([
  [50_000, 16_667],
  [100, 84],
])("opens NPS with a valid contribution for yearlyAmount=%d", (yearlyAmount, expected) => {
  const { data } = reparseInput(npsDefinition, buildDefaultInput(npsDefinition, yearlyAmount));

  expect(data.monthlyContribution).toBe(expected);
});
