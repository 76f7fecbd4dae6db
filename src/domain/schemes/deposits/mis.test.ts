import { calculateMis } from "./mis";

const MIS = { startDate: "2027-01-31", annualRate: 7.4, principal: 100_000, holding: "SINGLE" };

describe("MIS", () => {
  it("makes 60 payouts, each rounded to the rupee", () => {
    expect(calculateMis(MIS)).toMatchObject({ monthlyPayout: 617, totalPayout: 37_020 });
  });

  it("returns the deposit after five years", () => {
    expect(calculateMis(MIS)).toMatchObject({ finalBalance: 100_000, endDate: "2032-01-31" });
  });

  it("pays on the last day of a month that lacks the start day", () => {
    expect(
      calculateMis(MIS)
        .ledger.entries.slice(1, 3)
        .map((entry) => entry.date),
    ).toEqual(["2027-02-28", "2027-03-31"]);
  });
});
