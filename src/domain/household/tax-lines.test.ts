import { buildAccount } from "@test/builders";
import { buildCalculation } from "@test/household/calculations";

import { listTaxLines, sumTaxLines } from "./tax-lines";

function getAmountByField(calculation, fy = "2026-27") {
  const lines = listTaxLines([buildAccount(calculation)], fy);
  return Object.fromEntries(lines.map(({ field, amount }) => [field, amount]));
}

it("offers a home loan's principal under 80C and its whole interest under 24(b)", () => {
  const account = buildAccount(buildCalculation("HOME_LOAN"), { id: "flat", name: "Flat" });
  const source = { accountId: "flat", accountName: "Flat", type: "HOME_LOAN" };

  expect(listTaxLines([account], "2026-27")).toEqual([
    { ...source, field: "c80C", amount: 99_511 },
    { ...source, field: "homeLoanInterest", amount: 421_182 },
  ]);
});

it("counts a prepayment as principal", () => {
  const prepayments = [
    { month: 12, amount: 100_000, mode: "REDUCE_TENURE", frequency: "ONE_TIME" },
  ];

  expect(getAmountByField(buildCalculation("HOME_LOAN", { prepayments })).c80C).toBe(199_511);
});

it.each([
  ["PPF", { c80C: 150_000 }],
  ["SSY", { c80C: 150_000 }],
  ["ELSS", { c80C: 60_000 }],
  ["EPF", { c80C: 72_000 }],
  ["PMJJB", { c80C: 436 }],
  ["NPS", { nps80CCD1B: 48_000 }],
  ["APY", { nps80CCD1B: 6_924 }],
  ["SCSS", { c80C: 1_000_000, depositInterest: 82_000 }],
  ["MIS", { depositInterest: 66_600 }],
  ["SAVINGS", { savingsInterest: 3_034 }],
])("offers %s as %j", (type, expectedAmounts) => {
  expect(getAmountByField(buildCalculation(type))).toEqual(expectedAmounts);
});

it.each(["FD", "RD", "KVP"])("offers only the interest of %s", (type) => {
  expect(Object.keys(getAmountByField(buildCalculation(type)))).toEqual(["depositInterest"]);
});

it.each(["CAR_LOAN", "SIP", "LUMPSUM", "SWP", "GRATUITY", "PMSB"])(
  "offers nothing for %s",
  (type) => {
    expect(getAmountByField(buildCalculation(type))).toEqual({});
  },
);

it("accrues a time deposit's first yearly payout to 31 March", () => {
  const timeDeposit = buildCalculation("FD", {
    provider: "POST_OFFICE",
    principal: 1_500_000,
    annualRate: 7.5,
    startDate: "2026-04-10",
  });

  // 356 of the 365 days of a payout of 1,15,704.
  expect(getAmountByField(timeDeposit)).toEqual({ depositInterest: 112_851 });
});

it("offers a tax-saver FD under 80C only in the year of the deposit", () => {
  const fd = buildCalculation("FD", { principal: 150_000, tenureYears: 5, isTaxSaver: true });

  expect(getAmountByField(fd, "2025-26").c80C).toBe(150_000);
  expect(getAmountByField(fd, "2026-27").c80C).toBeUndefined();
});

it("offers reinvested NSC interest under 80C too", () => {
  expect(getAmountByField(buildCalculation("NSC", { startDate: "2026-03-31" }))).toEqual({
    c80C: 7_700,
    depositInterest: 7_700,
  });
});

it("excludes the fifth year of NSC interest from 80C", () => {
  expect(getAmountByField(buildCalculation("NSC", { startDate: "2022-03-31" }))).toEqual({
    depositInterest: 10_360,
  });
});

it("shares the 80CCD(1B) cap between NPS and APY, and moves the excess to 80C", () => {
  const accounts = ["NPS", "APY"].map((type) => buildAccount(buildCalculation(type)));

  expect(sumTaxLines(listTaxLines(accounts, "2026-27"))).toMatchObject({
    nps80CCD1B: 50_000,
    c80C: 4_924,
  });
});

it("excludes plans", () => {
  expect(
    listTaxLines([buildAccount(buildCalculation("PPF"), { isPlan: true })], "2026-27"),
  ).toEqual([]);
});

it("offers nothing for a year before the account starts", () => {
  expect(getAmountByField(buildCalculation("HOME_LOAN"), "2025-26")).toEqual({});
});
