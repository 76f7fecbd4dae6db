import { buildAccount } from "@test/builders";
import { buildCalculation } from "@test/household/calculations";

import { listHoldings } from "./holdings";
import { buildTimeline, findNextEvent } from "./timeline";

const TODAY = "2027-01-09";

function buildHoldings(types) {
  return listHoldings(
    types.map((type) => buildAccount(buildCalculation(type))),
    TODAY,
  );
}

it("merges account events and tax deadlines in date order", () => {
  const [firstMonth] = buildTimeline(buildHoldings(["PMJJB", "FD"]), TODAY);

  expect(firstMonth.month).toBe("2027-03");
  expect(firstMonth.events.slice(0, 2)).toMatchObject([
    { kind: "END", date: "2027-03-14", account: { type: "FD" } },
    { kind: "DEADLINE", date: "2027-03-15", deadline: { key: "ADVANCE_TAX_MARCH" } },
  ]);
});

it("omits deadlines beyond 12 months", () => {
  expect(buildTimeline([], TODAY).at(-1).month).toBe("2027-12");
});

it("finds the earliest event other than a monthly payment", () => {
  expect(findNextEvent(buildHoldings(["PMJJB", "HOME_LOAN", "FD", "SCSS"]))).toMatchObject({
    date: "2027-03-14",
    account: { type: "FD" },
  });
});

it("finds no event beyond 12 months", () => {
  expect(findNextEvent(buildHoldings(["NSC"]))).toBeUndefined();
});
