import { CALCULATOR_TYPES } from "@/domain/calculator-type";

import { searchCatalogue } from "./search-catalogue";

function searchTargets(query) {
  return searchCatalogue(query).map((entry) => entry.target);
}

it.each([
  ["provident", ["PPF", "EPF"]],
  ["pension", ["APY", "NPS", "EPF"]],
  ["  Fixed DEP ", ["FD"]],
  ["SIP calculator", ["SIP"]],
  ["p.p.f.", ["PPF"]],
  ["80CCD(1B)", ["NPS"]],
  ["bitcoin", []],
])("finds %j as %j", (query, expected) => {
  expect(searchTargets(query)).toEqual(expected);
});

it.each(["80C", "80 c", "section 80C"])("finds the tax-saving schemes for %j", (query) => {
  expect(searchTargets(query)).toEqual(expect.arrayContaining(["PPF", "ELSS", "NSC", "SSY"]));
});

it("lists every calculator once", () => {
  expect(searchTargets("").sort()).toEqual([...CALCULATOR_TYPES, "DEADLINES"].sort());
});
