import { calculateKvp } from "./kvp";

const KVP = { startDate: "2027-01-09", annualRate: 7.5, principal: 100_000 };

describe("KVP", () => {
  it("doubles exactly at the end of the term", () => {
    expect(calculateKvp(KVP)).toMatchObject({ finalBalance: 200_000, endDate: "2036-08-09" });
  });

  it.each([
    [6.9, 124],
    [7.6, 113],
    [7.8, 110],
  ])("uses the notified term at annualRate=%d", (annualRate, expected) => {
    expect(calculateKvp({ ...KVP, annualRate }).doublingMonths).toBe(expected);
  });

  it("uses the formula at a rate that was never notified", () => {
    expect(calculateKvp({ ...KVP, annualRate: 8 }).doublingMonths).toBe(108);
  });

  it("has no doubling term at annualRate=0", () => {
    expect(calculateKvp({ ...KVP, annualRate: 0 })).toMatchObject({
      doublingMonths: null,
      finalBalance: 100_000,
    });
  });
});
