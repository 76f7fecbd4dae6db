import fc from "fast-check";

import { buildLedger } from "@/domain/accounts/build-ledger";
import { addDays } from "@/domain/calendar/dates";
import { buildCalculation } from "@test/household/calculations";

import { truncateTerm } from "./truncate-term";

function listEntriesBefore(calculation, limitDate) {
  return buildLedger(calculation).entries.filter(({ date }) => date < limitDate);
}

it("ends a long term in the year after limitDate", () => {
  expect(truncateTerm(buildCalculation("NPS"), "2028-01-09").input.exitAge).toBe(33);
});

it.each([
  ["SAVINGS", { monthlyDeposit: 2_000 }],
  ["SIP", { stepUpPercent: 10 }],
  ["SIP", { goalAmount: 5_000_000 }],
  ["LUMPSUM", { goalAmount: 5_000_000 }],
  ["SWP", { monthlyWithdrawal: 25_000 }],
  ["ELSS", {}],
  ["NPS", { passbookBalance: { amount: 800_000, date: "2027-01-09" } }],
  ["EPF", { yearlyRaisePercent: 6, passbookBalance: { amount: 800_000, date: "2027-01-09" } }],
])("keeps the entries before limitDate for %s with %j", (type, inputOverrides) => {
  const calculation = buildCalculation(type, inputOverrides);
  const property = fc.property(fc.nat(12_000), (dayOffset) => {
    const limitDate = addDays("2024-01-01", dayOffset);

    expect(listEntriesBefore(truncateTerm(calculation, limitDate), limitDate)).toEqual(
      listEntriesBefore(calculation, limitDate),
    );
  });
  fc.assert(property, { seed: 8, numRuns: 30 });
});
