import { countEntriesThrough, getBalanceOn, getLastEntry } from "@/domain/ledger/ledger";
import { groupByFinancialYear } from "@/domain/ledger/ledger-years";

import { calculateLoan } from "./calculate-loan";
import { buildLoanLedger } from "./loan-ledger";

const input = {
  principal: 5_000_000,
  annualRate: 8.5,
  tenureMonths: 240,
  startMonth: "2026-04",
  prepayments: [{ month: 24, amount: 500_000, mode: "REDUCE_TENURE", frequency: "ONE_TIME" }],
  rateChanges: [],
};
const { result } = calculateLoan(input);
const ledger = buildLoanLedger(input, result);

describe("buildLoanLedger", () => {
  it("opens with the principal on the first day of startMonth", () => {
    expect(ledger).toMatchObject({ openingDate: "2026-04-01", openingBalance: 5_000_000 });
  });

  it("closes on the last day of the revised end month", () => {
    expect(getLastEntry(ledger)).toMatchObject({ date: "2042-06-30", balance: 0 });
  });

  it("has nine EMIs paid on 2027-01-09", () => {
    expect(countEntriesThrough(ledger.entries, "2027-01-09")).toBe(9);
    expect(getBalanceOn(ledger, "2027-01-09")).toBe(result.schedule[8].balance);
  });

  it("groups into financial years, with prepayments as principal", () => {
    const rows = groupByFinancialYear(ledger).map((year) => [
      year.label,
      ...[year.contribution - year.interest, year.interest, year.closingBalance].map(Math.round),
    ]);

    expect(rows.slice(0, 2)).toEqual([
      ["2026-27", 99_511, 421_182, 4_900_489],
      ["2027-28", 608_307, 412_387, 4_292_181],
    ]);
  });
});
