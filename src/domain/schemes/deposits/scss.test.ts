import { groupByFinancialYear } from "@/domain/ledger/ledger-years";

import { buildScssLedger } from "./scss";

const SCSS = { startDate: "2027-01-09", annualRate: 8.2, principal: 1_500_000, tenureYears: 5 };

function listPayouts(input) {
  return buildScssLedger(input).entries.filter((entry) => entry.payout > 0);
}

describe("SCSS", () => {
  it("pays 82 of 90 days for the first quarter", () => {
    expect(listPayouts(SCSS)[0]).toMatchObject({ date: "2027-04-01", payout: 28_017 });
  });

  it("pays a whole quarter on the first day of the next", () => {
    expect(listPayouts(SCSS)[1]).toMatchObject({ date: "2027-07-01", payout: 30_750 });
  });

  it("pays 8 of 91 days at maturity", () => {
    expect(listPayouts(SCSS).at(-1)).toMatchObject({ date: "2032-01-09", payout: 2703 });
  });

  it("has no part quarter when it starts with a quarter", () => {
    expect(listPayouts({ ...SCSS, startDate: "2027-01-01" }).map((entry) => entry.payout)).toEqual(
      Array(20).fill(30_750),
    );
  });

  it("counts the payout of 1 April as interest of the year that ended", () => {
    expect(groupByFinancialYear(buildScssLedger(SCSS))[0]).toMatchObject({
      label: "2026-27",
      interest: 28_017,
    });
  });
});
