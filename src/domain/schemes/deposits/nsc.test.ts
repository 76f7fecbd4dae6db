import { groupByFinancialYear, groupByTermYear } from "@/domain/ledger/ledger-years";

import { buildNscLedger } from "./nsc";

const NSC = { startDate: "2027-01-09", annualRate: 7.7, principal: 100_000 };

describe("NSC", () => {
  it("compounds on each anniversary", () => {
    expect(
      groupByTermYear(buildNscLedger(NSC)).map((year) => Math.round(year.closingBalance)),
    ).toEqual([107_700, 115_993, 124_924, 134_544, 144_903]);
  });

  it("accrues 81 days in the first financial year", () => {
    // 100000 * (1.077 ** (81 / 365) - 1).
    expect(groupByFinancialYear(buildNscLedger(NSC))[0].interest).toBeCloseTo(1660, 0);
  });
});
