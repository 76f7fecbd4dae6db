import { buildCalculation } from "@test/household/calculations";

import { getMaturityDate } from "./maturity";

it.each([
  ["FD", "2027-03-14"],
  ["RD", "2031-04-01"],
  ["PPF", "2042-03-31"],
  ["SSY", "2047-04-01"],
  ["SCSS", "2031-04-01"],
  ["MIS", "2031-04-01"],
  ["NSC", "2031-04-01"],
  ["KVP", "2035-11-01"],
])("dates the maturity of %s at %s", (type, expectedDate) => {
  expect(getMaturityDate(buildCalculation(type))).toBe(expectedDate);
});

it("uses the legal maturity for a new PPF whose deposits end a year earlier", () => {
  expect(getMaturityDate(buildCalculation("PPF", { isExistingAccount: false }))).toBe("2042-03-31");
});

it.each(["SAVINGS", "SIP", "ELSS", "EPF", "PMJJB", "HOME_LOAN"])("returns null for %s", (type) => {
  expect(getMaturityDate(buildCalculation(type))).toBeNull();
});
