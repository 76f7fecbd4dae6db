import { formatCountdown, formatDuration, formatMonth } from "./dates";

it("formats a YearMonth", () => {
  expect(formatMonth("2026-04")).toBe("Apr 2026");
});

it.each([
  [1, "1 month"],
  [12, "1 year"],
  [195, "16 years 3 months"],
])("formatDuration(%d) is %j", (totalMonths, expected) => {
  expect(formatDuration(totalMonths)).toBe(expected);
});

it.each([
  ["2027-01-09", "Today"],
  ["2027-01-10", "Tomorrow"],
  ["2027-03-15", "In 65 days"],
])("formatCountdown(%s) on 9 January is %j", (date, expected) => {
  expect(formatCountdown(date, "2027-01-09")).toBe(expected);
});
