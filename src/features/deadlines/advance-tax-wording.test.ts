import { describeInstalmentStatus, explainAdvanceTax } from "./advance-tax-wording";

it.each([
  [{ isPast: false, paidOnTime: 0, amountToPay: 15_000 }, "₹15,000 to pay"],
  [{ isPast: true, paidOnTime: 5000, amountToPay: 10_000 }, "₹10,000 overdue"],
  [{ isPast: true, paidOnTime: 15_000, amountToPay: 0 }, "Paid"],
  [{ isPast: true, paidOnTime: 14_997, amountToPay: 0 }, "Paid"],
  [{ isPast: true, paidOnTime: 5000, amountToPay: 0 }, "Paid late"],
])("describes the instalment %j as %j", (instalment, expected) => {
  expect(describeInstalmentStatus({ cumulativeDue: 15_000, ...instalment })).toBe(expected);
});

it.each([
  ["TAX_PAID_UNKNOWN", "Add your TDS to find out"],
  ["BELOW_THRESHOLD", "No advance tax is due"],
  ["SENIOR_EXEMPT", "No advance tax is due"],
])("titles the status %s as %j", (status, expected) => {
  expect(explainAdvanceTax({ status }, "2026-27").title).toBe(expected);
});
