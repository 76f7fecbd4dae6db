import { previewEvent } from "./event-preview";

function previewFirstPrepayment(...rows) {
  const loan = {
    principal: 120_000,
    annualRate: 0,
    tenureMonths: 12,
    startMonth: "2026-04",
    prepayments: rows.map((row) => ({ mode: "REDUCE_EMI", frequency: "ONE_TIME", ...row })),
    rateChanges: [],
  };
  return previewEvent(loan, "prepayments", 0).message;
}

it("gives the next EMI and the end month", () => {
  expect(previewFirstPrepayment({ month: 2, amount: 50_000 })).toBe(
    "The next EMI is ₹5,000. The loan ends in Mar 2027, with ₹0 of interest in all.",
  );
});

it("reports a prepayment that closes the loan", () => {
  expect(previewFirstPrepayment({ month: 2, amount: 100_000 })).toBe(
    "This closes the loan in May 2026, with ₹0 of interest in all.",
  );
});

it("counts the other rows that become impossible", () => {
  expect(previewFirstPrepayment({ month: 2, amount: 100_000 }, { month: 5, amount: 1 })).toBe(
    "This fits, but 1 other row will be marked for you to fix.",
  );
});
