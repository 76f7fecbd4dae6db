import { buildAccount } from "@test/builders";
import { buildCalculation } from "@test/household/calculations";

import { listHoldings } from "./holdings";
import { sumHoldings, sumKindHoldings, sumProfileHoldings } from "./totals";

const TODAY = "2027-01-09";
const ZERO_TOTALS = { savings: 0, debt: 0, monthlyOutflow: 0 };
const HOLDINGS = listHoldings(
  [
    buildAccount(buildCalculation("HOME_LOAN")),
    buildAccount(buildCalculation("PPF")),
    buildAccount(buildCalculation("MIS"), { profileId: "father" }),
  ],
  TODAY,
);

function sumAccount(type, inputOverrides) {
  return sumHoldings(listHoldings([buildAccount(buildCalculation(type, inputOverrides))], TODAY));
}

it("sums savings, debt and the monthly outflow", () => {
  expect(sumHoldings(HOLDINGS)).toEqual({
    savings: 1_050_000,
    debt: 4_926_162,
    monthlyOutflow: 55_891,
  });
});

it("sums by profile", () => {
  expect(sumProfileHoldings(HOLDINGS, "father")).toEqual({ ...ZERO_TOTALS, savings: 900_000 });
});

it("sums by kind", () => {
  expect(sumKindHoldings(HOLDINGS, "DEPOSIT")).toEqual({
    savings: 1_050_000,
    debt: 0,
    monthlyOutflow: 12_500,
  });
});

it("excludes a matured deposit", () => {
  expect(sumAccount("FD", { startDate: "2025-01-01" })).toEqual(ZERO_TOTALS);
});

it("excludes a loan that starts in the future", () => {
  expect(sumAccount("HOME_LOAN", { startMonth: "2027-02" })).toEqual(ZERO_TOTALS);
});

it("keeps a fund's last value after its projection ends", () => {
  expect(sumAccount("LUMPSUM", { startDate: "2025-01-01", years: 1 }).savings).toBe(112_000);
});

it.each(["PMJJB", "PMSB", "APY", "GRATUITY"])("excludes the balance of %s from savings", (type) => {
  expect(sumAccount(type).savings).toBe(0);
});
