import {
  formatEventName,
  formatEventSummary,
  formatNextEventName,
  formatRemainingTime,
} from "./event-wording";

const TODAY = "2027-01-09";

it.each([
  ["FD", "END", "Matures"],
  ["CAR_LOAN", "END", "Last payment"],
  ["SWP", "PAYOUT", "Withdrawal"],
])("names the event of %s and %s as %s", (type, kind, expectedName) => {
  expect(formatEventName(type, kind)).toBe(expectedName);
});

it.each([
  ["PAYMENT", "Next premium"],
  ["END", "Cover ends"],
])("names a policy's next %s as %s", (kind, expectedName) => {
  expect(formatNextEventName("PMJJB", kind)).toBe(expectedName);
});

it.each([
  ["2027-03-14", "FD matures 14\u00A0Mar"],
  [TODAY, "FD matures today"],
])("summarizes a maturity on %s", (date, expectedText) => {
  expect(formatEventSummary({ account: { type: "FD" }, kind: "END", date }, TODAY)).toBe(
    expectedText,
  );
});

it.each([
  ["2028-03-14", "1 year 2 months left"],
  ["2027-01-10", "1 day left"],
  [TODAY, "Ends today"],
])("formats the time until %s", (endDate, expectedText) => {
  expect(formatRemainingTime(endDate, TODAY)).toBe(expectedText);
});
