import { getBalanceOn, sumEntries } from "./ledger";

const LEDGER = {
  openingDate: "2026-04-01",
  openingBalance: 500,
  entries: [
    { date: "2026-05-01", contribution: 100, interest: 0, payout: 0, balance: 600 },
    { date: "2026-06-01", contribution: 0, interest: 10, payout: 4, balance: 606 },
    { date: "2026-06-01", contribution: 100, interest: 0, payout: 0, balance: 706 },
  ],
};

describe("sumEntries", () => {
  it("sums each column", () => {
    expect(sumEntries(LEDGER.entries)).toEqual({ contribution: 200, interest: 10, payout: 4 });
  });
});

describe("getBalanceOn", () => {
  it("is openingBalance before the first entry", () => {
    expect(getBalanceOn(LEDGER, "2026-04-30")).toBe(500);
  });

  it("is the earlier balance between two entries", () => {
    expect(getBalanceOn(LEDGER, "2026-05-31")).toBe(600);
  });

  it("includes every entry of that date", () => {
    expect(getBalanceOn(LEDGER, "2026-06-01")).toBe(706);
  });
});
