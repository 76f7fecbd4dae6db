import { groupByFinancialYear, groupByTermYear } from "./ledger-years";

function buildLedger(entries) {
  return {
    openingDate: "2026-01-15",
    openingBalance: 0,
    entries: entries.map((entry) => ({ contribution: 0, interest: 0, payout: 0, ...entry })),
  };
}

const SPARSE_LEDGER = buildLedger([
  { date: "2026-01-15", contribution: 100, balance: 100 },
  { date: "2029-01-15", interest: 30, balance: 130 },
]);

describe("groupByFinancialYear", () => {
  it("splits between 31 March and 1 April", () => {
    const ledger = buildLedger([
      { date: "2026-01-15", contribution: 100, balance: 100 },
      { date: "2026-03-31", interest: 2, balance: 102 },
      { date: "2026-04-01", contribution: 50, balance: 152 },
    ]);

    expect(groupByFinancialYear(ledger)).toMatchObject([
      { label: "2025-26", contribution: 100, interest: 2, closingBalance: 102 },
      { label: "2026-27", contribution: 50, interest: 0, closingBalance: 152 },
    ]);
  });

  it("omits a year without entries", () => {
    const labels = groupByFinancialYear(SPARSE_LEDGER).map((year) => year.label);

    expect(labels).toEqual(["2025-26", "2028-29"]);
  });
});

describe("groupByTermYear", () => {
  it("puts an anniversary's interest in the old year and its contribution in the new", () => {
    const ledger = buildLedger([
      { date: "2026-01-15", contribution: 100, balance: 100 },
      { date: "2027-01-15", interest: 10, balance: 110 },
      { date: "2027-01-15", contribution: 100, balance: 210 },
      { date: "2028-01-15", interest: 21, balance: 231 },
    ]);

    expect(groupByTermYear(ledger)).toMatchObject([
      { label: "1", contribution: 100, interest: 10, closingBalance: 110 },
      { label: "2", contribution: 100, interest: 21, closingBalance: 231 },
    ]);
  });

  it("keeps the year numbers after a year without entries", () => {
    expect(groupByTermYear(SPARSE_LEDGER).map((year) => year.label)).toEqual(["1", "3"]);
  });
});
