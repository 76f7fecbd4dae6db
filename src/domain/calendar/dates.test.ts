import {
  addDays,
  addMonths,
  addYears,
  buildYearMonth,
  countDaysBetween,
  countDaysInMonth,
  countMonthsBetween,
  getLocalDate,
  getMonthIndex,
  yearMonthSchema,
} from "./dates";

describe("yearMonthSchema", () => {
  it.each([
    ["2026-12", true],
    ["2026-13", false],
    ["2026-4", false],
    ["2026-04-01", false],
  ])("parses %s with success=%s", (text, expected) => {
    expect(yearMonthSchema.safeParse(text).success).toBe(expected);
  });
});

describe("month indexes", () => {
  it("are consecutive across a year end", () => {
    expect(buildYearMonth(getMonthIndex("2026-12") + 1)).toBe("2027-01");
  });

  it.each([
    ["2028-02", 29],
    ["2100-02", 28],
    ["2026-12", 31],
  ])("give %s %d days", (yearMonth, expected) => {
    expect(countDaysInMonth(getMonthIndex(yearMonth))).toBe(expected);
  });
});

describe("date arithmetic", () => {
  it.each([
    ["2027-01-31", 1, "2027-02-28"],
    ["2027-01-31", 2, "2027-03-31"],
    ["2027-01-09", -1, "2026-12-09"],
  ])("addMonths(%s, %d) is %s", (date, monthCount, expected) => {
    expect(addMonths(date, monthCount)).toBe(expected);
  });

  it("addYears clamps a leap day", () => {
    expect(addYears("2028-02-29", 1)).toBe("2029-02-28");
  });

  it.each([
    ["2028-02-28", 2, "2028-03-01"],
    ["2027-01-01", -1, "2026-12-31"],
  ])("addDays(%s, %d) is %s", (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it.each([
    ["2028-01-01", "2029-01-01", 366],
    ["2027-01-09", "2027-01-01", -8],
  ])("countDaysBetween(%s, %s) is %d", (startDate, endDate, expected) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expected);
  });

  it.each([
    ["2026-04-10", "2027-01-09", 8],
    ["2026-04-10", "2027-01-10", 9],
    ["2027-01-31", "2027-02-28", 1],
    ["2027-01-10", "2027-01-09", -1],
  ])("countMonthsBetween(%s, %s) is %d", (startDate, endDate, expected) => {
    expect(countMonthsBetween(startDate, endDate)).toBe(expected);
  });
});

describe("getLocalDate", () => {
  it.each([0, 23])("returns the device's date at hour=%d", (hour) => {
    expect(getLocalDate(new Date(2027, 0, 9, hour, 30))).toBe("2027-01-09");
  });
});
