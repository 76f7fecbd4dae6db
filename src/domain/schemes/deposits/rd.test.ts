import { groupByFinancialYear, groupByTermYear } from "@/domain/ledger/ledger-years";

import { buildRdLedger, calculateRd } from "./rd";

const RD = {
  provider: "POST_OFFICE",
  startDate: "2027-01-09",
  annualRate: 6.7,
  instalment: 100,
  tenureMonths: 60,
};

describe("RD", () => {
  it("matches the gazette's maturity value on a mid-year start date", () => {
    expect(calculateRd(RD).finalBalance).toBeCloseTo(7136.58, 2);
  });

  it("puts 12 instalments in each term year", () => {
    expect(groupByTermYear(buildRdLedger(RD)).map((year) => year.contribution)).toEqual([
      1200, 1200, 1200, 1200, 1200,
    ]);
  });

  it("accrues the days up to 31 March in the closing financial year", () => {
    const ledger = buildRdLedger({
      ...RD,
      startDate: "2027-03-21",
      annualRate: 8,
      instalment: 100_000,
    });

    // 10/31 of the month's 662.27.
    expect(groupByFinancialYear(ledger)[0].interest).toBeCloseTo(213.64, 2);
  });
});
