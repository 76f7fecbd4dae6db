import { buildDefaultInput, listFormErrors, reparseInput } from "@test/schemes/form-helpers";

import { elssDefinition } from "./elss";
import { lumpsumDefinition } from "./lumpsum";
import { sipDefinition } from "./sip";
import { swpDefinition } from "./swp";

const DEFINITIONS = {
  SIP: sipDefinition,
  LUMPSUM: lumpsumDefinition,
  SWP: swpDefinition,
  ELSS: elssDefinition,
};
const RUNNING_ACCOUNT = {
  startDate: "2022-05-05",
  passbookBalance: { amount: 750_000.5, date: "2026-12-31" },
};
const MAX_GROWTH = { annualRate: "50", years: "50" };
const RESULT_LIMIT_ERROR =
  "years: The result would pass ₹10 lakh crore. Lower the amount, rate or term.";

function buildInvestment(overrides) {
  return { investment: { hasGoal: false, amount: "5,000", goalAmount: "1 Cr", ...overrides } };
}

it.each([
  ...Object.keys(DEFINITIONS).map((type) => [type, {}]),
  ["SIP", { ...RUNNING_ACCOUNT, goalAmount: 25_000_000, stepUpPercent: 7.5, inflationRate: 0 }],
  ["LUMPSUM", RUNNING_ACCOUNT],
  ["LUMPSUM", { goalAmount: 5_000_000, principal: 0 }],
  ["SWP", { ...RUNNING_ACCOUNT, stepUpPercent: 5 }],
  ["ELSS", { ...RUNNING_ACCOUNT, frequency: "ONE_TIME", slabRate: 0, other80C: 60_000 }],
])("round-trips %s with %j", (type, overrides) => {
  const input = { ...buildDefaultInput(DEFINITIONS[type]), ...overrides };

  expect(reparseInput(DEFINITIONS[type], input).data).toEqual(input);
});

it.each([
  ["SIP", { ...buildInvestment({ amount: "100" }), years: "1", annualRate: "0" }],
  ["SIP", { stepUpPercent: "", inflationRate: "", years: "50" }],
  ["SWP", { principal: "100", monthlyWithdrawal: "100" }],
  ["ELSS", { amount: "500", years: "3", other80C: "" }],
])("accepts %s at its limits with %j", (type, values) => {
  expect(listFormErrors(DEFINITIONS[type], values)).toEqual([]);
});

it.each([
  ["SIP", buildInvestment({ amount: "99" }), "investment.amount: Enter ₹100 to ₹1,000 crore"],
  ["SIP", { years: "51" }, "years: Enter 1 to 50 years"],
  ["SIP", { stepUpPercent: "51" }, "stepUpPercent: Enter 0% to 50%"],
  [
    "LUMPSUM",
    buildInvestment({ hasGoal: true, goalAmount: "" }),
    "investment.goalAmount: Enter ₹100 to ₹1,000 crore",
  ],
  ["LUMPSUM", { years: "" }, "years: Enter 1 to 50 years"],
  ["SWP", { principal: "39,999" }, "monthlyWithdrawal: You can’t withdraw more than you invest"],
  ["ELSS", { amount: "499" }, "amount: ELSS takes ₹500 or more"],
  ["ELSS", { amount: "" }, "amount: ELSS takes ₹500 or more"],
  ["ELSS", { years: "2" }, "years: ELSS has a lock-in. Enter 3 to 50 years."],
  ...Object.keys(DEFINITIONS).map((type) => [type, MAX_GROWTH, RESULT_LIMIT_ERROR]),
])("rejects %s with %j", (type, values, expectedError) => {
  expect(listFormErrors(DEFINITIONS[type], values)).toEqual([expectedError]);
});

it.each(Object.keys(DEFINITIONS))("rejects a %s balance dated after the term", (type) => {
  const values = {
    startDate: "2020-01-01",
    years: "5",
    passbookBalance: { amount: "5L", date: "2026-12-31" },
  };

  expect(listFormErrors(DEFINITIONS[type], values)).toEqual([
    "passbookBalance.date: Your plan ends on 1 Jan 2025. Make it longer, or use an earlier balance.",
  ]);
});

it.each([
  ["ONE_TIME", ["startDate: Set this to the day you invested"]],
  ["MONTHLY", []],
])("validates a %s ELSS whose balance is dated on startDate as %j", (frequency, expectedErrors) => {
  const passbookBalance = { amount: "2L", date: "2027-01-09" };
  const values = { frequency, startDate: "2027-01-09", passbookBalance };

  expect(listFormErrors(elssDefinition, values)).toEqual(expectedErrors);
});

describe("hidden fields", () => {
  it.each([{ goalAmount: "1e5" }, { hasGoal: true, amount: "1e5" }])(
    "ignores the invalid text in %j",
    (overrides) => {
      expect(listFormErrors(sipDefinition, buildInvestment(overrides))).toEqual([]);
    },
  );

  it.each(["5L", "1e5"])("drops the balance %j from a lump sum with a goal", (amount) => {
    const input = { ...buildDefaultInput(lumpsumDefinition), goalAmount: 5_000_000 };

    const { data } = reparseInput(lumpsumDefinition, input, {
      passbookBalance: { amount, date: "2026-12-31" },
    });

    expect(data.passbookBalance).toBeNull();
  });
});

it.each([
  [60_000, 18_720],
  [200, 62],
])(
  "opens ELSS with a valid input that saves the tax on yearlyAmount=%d",
  (yearlyAmount, expectedSaving) => {
    const { data } = reparseInput(elssDefinition, buildDefaultInput(elssDefinition, yearlyAmount));

    expect(elssDefinition.calculate(data).totalTaxSaved).toBe(expectedSaving);
  },
);
