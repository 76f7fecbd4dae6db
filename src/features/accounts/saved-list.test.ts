import { buildSavedList, formatLastUpdate } from "./saved-list";

const LOAN = { id: "loan", type: "HOME_LOAN", createdAt: "2026-01-01T00:00:00Z" };
const OLDER_FD = { id: "older", type: "FD", createdAt: "2026-02-01T00:00:00Z" };
const NEWER_FD = { id: "newer", type: "FD", createdAt: "2026-03-01T00:00:00Z" };

it("groups accounts in the catalogue's order, oldest first", () => {
  expect(buildSavedList([LOAN, NEWER_FD, OLDER_FD])).toEqual([
    { kind: "header", type: "FD" },
    { kind: "account", account: OLDER_FD, isFirstInGroup: true, isLastInGroup: false },
    { kind: "account", account: NEWER_FD, isFirstInGroup: false, isLastInGroup: true },
    { kind: "header", type: "HOME_LOAN" },
    { kind: "account", account: LOAN, isFirstInGroup: true, isLastInGroup: true },
  ]);
});

it.each([
  ["2027-01-09T00:05", "Updated today"],
  ["2027-01-08T23:55", "Updated yesterday"],
  ["2027-01-02T10:00", "Updated 2 Jan 2027"],
])("formats an update at local time %s as %j", (localTime, expectedText) => {
  expect(formatLastUpdate(new Date(localTime).toISOString(), "2027-01-09")).toBe(expectedText);
});
