import { resolvePresetRate } from "@/domain/rates/preset-rate";

import { summarizeProfiles, summarizeRates } from "./more-summaries";

it.each([
  [1, "Me · add your family"],
  [2, "Me and 1 other"],
  [4, "Me and 3 others"],
])("summarizes profileCount=%d as %j", (profileCount, expectedSummary) => {
  expect(summarizeProfiles(profileCount, "Me")).toBe(expectedSummary);
});

it.each([
  ["2026-12-31", "As of 1 Oct 2026"],
  ["2027-01-01", "As of 1 Oct 2026, may have changed"],
])("summarizes unedited rates on %s as %j", (today, expectedSummary) => {
  expect(summarizeRates((key) => resolvePresetRate(key, [], today))).toBe(expectedSummary);
});

it("counts only the edits that are newer than the bundled rates", () => {
  const edits = [
    { scheme: "PPF", rate: 7.3, asOf: "2027-01-02" },
    { scheme: "NSC", rate: 7.5, asOf: "2026-01-02" },
  ];

  expect(summarizeRates((key) => resolvePresetRate(key, edits, "2027-01-09"))).toBe(
    "1 rate set by you",
  );
});
