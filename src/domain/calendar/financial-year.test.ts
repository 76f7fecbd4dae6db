import {
  getFinancialYear,
  getFinancialYearEnd,
  getFinancialYearStart,
  listFinancialYearMonths,
} from "./financial-year";

describe("a financial year", () => {
  it.each([
    ["2027-03-31", "2026-27"],
    ["2027-04-01", "2027-28"],
    ["2099-04", "2099-00"],
  ])("containing %s is %s", (date, expected) => {
    expect(getFinancialYear(date)).toBe(expected);
  });

  it("runs from 1 April to 31 March", () => {
    expect(getFinancialYearStart("2026-27")).toBe("2026-04-01");
    expect(getFinancialYearEnd("2026-27")).toBe("2027-03-31");
  });

  it("lists 12 months from April to March", () => {
    const months = listFinancialYearMonths("2026-27");

    expect(months).toHaveLength(12);
    expect([months[0], months[11]]).toEqual(["2026-04", "2027-03"]);
  });
});
