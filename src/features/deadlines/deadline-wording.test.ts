import { getFilingDeadline } from "@/domain/income-tax/deadlines";

import { describeDeadline, describeReminderDates, formatHeroDate } from "./deadline-wording";

const CONTEXT = { today: "2027-01-09", selectedYear: "2026-27", hasDateTile: true };

describe("describeDeadline", () => {
  it.each([
    ["RETURN", "2027-01-09", "In 203 days"],
    ["RETURN", "2027-07-31", "Today"],
    ["RETURN", "2027-08-01", "2027"],
    ["PROOF_WINDOW", "2026-12-31", "2027 · Opens on 1 Jan"],
    ["PROOF_WINDOW", "2027-01-01", "Open now, Jan to Mar"],
    ["REVISED_RETURN", "2027-12-31", "2028 · In 91 days\nFee after 31 Dec 2027"],
    ["REVISED_RETURN", "2028-01-01", "In 90 days\nA fee now applies"],
    ["REVISED_RETURN", "2028-04-01", "2028"],
  ])("describes %s on %s as %j", (key, today, expected) => {
    expect(describeDeadline(getFilingDeadline("2026-27", key), { ...CONTEXT, today })).toBe(
      expected,
    );
  });

  it("includes the whole date without a date tile", () => {
    const deadline = getFilingDeadline("2026-27", "RETURN");

    expect(describeDeadline(deadline, { ...CONTEXT, hasDateTile: false })).toBe(
      "31 Jul 2027\nIn 203 days",
    );
  });
});

it.each([
  [["2027-03-15"], "Reminds on 15 Mar"],
  [["2027-03-08", "2027-03-15"], "Reminds on 8 and 15 Mar"],
  [["2027-01-01", "2027-02-01", "2027-03-01"], "Reminds on 1 Jan, 1 Feb and 1 Mar"],
])("describeReminderDates(%j) is %j", (dates, expected) => {
  expect(describeReminderDates(dates)).toBe(expected);
});

it.each([
  ["2027-01-09", "15 March"],
  ["2026-12-16", "15 March 2027"],
])("formatHeroDate on %s is %j", (today, expected) => {
  expect(formatHeroDate("2027-03-15", today)).toBe(expected);
});
