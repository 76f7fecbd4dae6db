import { formatLoanValues, loanFormSchema } from "./loan-form";

const PREPAYMENT = { month: 24, amount: 500_000, mode: "REDUCE_TENURE", frequency: "ONE_TIME" };
const RATE_CHANGE = { month: 12, rate: 9, mode: "KEEP_EMI" };
const LOAN = {
  principal: 5_000_000,
  annualRate: 8.5,
  tenureMonths: 240,
  startMonth: "2026-04",
  prepayments: [],
  rateChanges: [],
};

function listErrors(overrides) {
  const { error } = loanFormSchema.safeParse(formatLoanValues({ ...LOAN, ...overrides }));
  return error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
}

it("parses formatted values back to the input", () => {
  const input = {
    ...LOAN,
    principal: 4_999_999.5,
    prepayments: [PREPAYMENT],
    rateChanges: [RATE_CHANGE],
  };

  expect(loanFormSchema.parse(formatLoanValues(input))).toEqual(input);
});

it.each([
  [{ principal: 0 }, "principal: Enter ₹1 to ₹1,000 crore"],
  [{ annualRate: 51 }, "annualRate: Enter 0% to 50%"],
  [{ tenureMonths: 481 }, "tenureMonths: Enter 1 to 480 months"],
  [{ prepayments: [{ ...PREPAYMENT, amount: 0 }] }, "prepayments.0: Enter ₹1 to ₹1,000 crore"],
  [{ rateChanges: [{ ...RATE_CHANGE, rate: 51 }] }, "rateChanges.0: Enter 0% to 50%"],
])("reports the limit that %j passes", (overrides, expectedError) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

it("marks the last row of a loan with more than 500 rows", () => {
  const prepayments = Array(500).fill({ ...PREPAYMENT, amount: 100 });

  expect(listErrors({ prepayments, rateChanges: [RATE_CHANGE] })).toEqual([
    "rateChanges.0: A loan can have up to 500 prepayments and rate changes. Remove 1 of them.",
  ]);
});

it("does not check rows against an invalid tenure", () => {
  expect(listErrors({ tenureMonths: 0, prepayments: [PREPAYMENT] })).toEqual([
    "tenureMonths: Enter 1 to 480 months",
  ]);
});

describe("an impossible row", () => {
  it("names the last month of the loan", () => {
    expect(listErrors({ prepayments: [{ ...PREPAYMENT, month: 200 }, PREPAYMENT] })).toEqual([
      "prepayments.0: The loan ends in month 195, Jun 2042. Choose an earlier month.",
    ]);
  });

  it("names the balance", () => {
    expect(listErrors({ prepayments: [{ ...PREPAYMENT, amount: 5_000_000 }] })).toEqual([
      "prepayments.0: Only ₹47,92,181 is left to repay by then. Enter that or less.",
    ]);
  });

  it("marks both rate changes of one month", () => {
    expect(listErrors({ rateChanges: [RATE_CHANGE, RATE_CHANGE] })).toEqual([
      "rateChanges.0: This month has another rate change. Keep only one.",
      "rateChanges.1: This month has another rate change. Keep only one.",
    ]);
  });

  it("names the interest that the EMI does not cover", () => {
    expect(listErrors({ rateChanges: [{ ...RATE_CHANGE, rate: 11 }] })).toEqual([
      "rateChanges.0: Your ₹43,391 EMI wouldn’t cover the monthly interest of ₹44,921. Choose “Change EMI”.",
    ]);
  });

  it("names the tenure that passes the limit", () => {
    expect(listErrors({ rateChanges: [{ ...RATE_CHANGE, rate: 10.5 }] })).toEqual([
      "rateChanges.0: At the same EMI the loan would take 522 months, and the limit is 480. Choose “Change EMI”.",
    ]);
  });
});
