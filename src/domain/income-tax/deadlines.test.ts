import { getFilingDeadline, listDeadlines, listUpcomingDeadlines } from "./deadlines";

describe("listDeadlines", () => {
  it("lists a year's deadlines in date order", () => {
    expect(listDeadlines("2026-27").map(({ key, date }) => [key, date])).toEqual([
      ["ADVANCE_TAX_JUNE", "2026-06-15"],
      ["ADVANCE_TAX_SEPTEMBER", "2026-09-15"],
      ["ADVANCE_TAX_DECEMBER", "2026-12-15"],
      ["ADVANCE_TAX_MARCH", "2027-03-15"],
      ["PROOF_WINDOW", "2027-03-31"],
      ["LAST_DAY_TO_INVEST", "2027-03-31"],
      ["RETURN", "2027-07-31"],
      ["BELATED_RETURN", "2027-12-31"],
      ["REVISED_RETURN", "2028-03-31"],
    ]);
  });
});

describe("getFilingDeadline", () => {
  it("keeps the usual date beside an extension", () => {
    expect(getFilingDeadline("2024-25", "RETURN")).toMatchObject({
      date: "2025-09-16",
      usualDate: "2025-07-31",
      extendedDate: "2025-09-16",
    });
  });

  it("opens the proof window on 1 January", () => {
    expect(getFilingDeadline("2026-27", "PROOF_WINDOW").startDate).toBe("2027-01-01");
  });
});

describe("listUpcomingDeadlines", () => {
  it("merges an earlier year's deadlines with the running year's", () => {
    expect(listUpcomingDeadlines("2026-07-01").slice(0, 2)).toMatchObject([
      { fy: "2025-26", key: "RETURN" },
      { fy: "2026-27", key: "ADVANCE_TAX_SEPTEMBER" },
    ]);
  });

  it("includes a deadline that falls today", () => {
    expect(listUpcomingDeadlines("2027-03-15")[0].date).toBe("2027-03-15");
  });
});
