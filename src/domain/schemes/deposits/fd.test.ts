import { getBalanceOn } from "@/domain/ledger/ledger";
import { groupByFinancialYear, groupByTermYear } from "@/domain/ledger/ledger-years";

import { calculateFd, isTaxSaverFd } from "./fd";

const FD = {
  provider: "BANK",
  startDate: "2027-01-09",
  annualRate: 8,
  principal: 100_000,
  tenureYears: 0,
  tenureMonths: 0,
  tenureDays: 0,
  compounding: "quarterly",
  payout: "cumulative",
  isTaxSaver: false,
};

describe("cumulative FD", () => {
  it("compounds over years + months/12 + days/365", () => {
    // 1.7 years: 100000 * 1.02 ** 6.8.
    expect(calculateFd({ ...FD, tenureYears: 1, tenureMonths: 6, tenureDays: 73 })).toMatchObject({
      finalBalance: expect.closeTo(114_414.53, 1),
      endDate: "2028-09-20",
    });
  });

  it("pays simple interest under six months", () => {
    expect(calculateFd({ ...FD, tenureMonths: 5 }).totalInterest).toBeCloseTo(3333.33, 2);
  });

  it("compounds at exactly six months", () => {
    expect(calculateFd({ ...FD, tenureMonths: 6 }).totalInterest).toBeCloseTo(4040, 6);
  });

  it("splits interest between financial years by days", () => {
    const { ledger } = calculateFd({ ...FD, annualRate: 7.3, tenureDays: 90 });

    // 20 a day, for 81 and 9 days.
    expect(groupByFinancialYear(ledger).map((year) => Math.round(year.interest))).toEqual([
      1620, 180,
    ]);
  });

  it("closes each term year at the formula's value", () => {
    const years = groupByTermYear(calculateFd({ ...FD, tenureYears: 2 }).ledger);

    expect(years.map((year) => Math.round(year.closingBalance))).toEqual([108_243, 117_166]);
  });

  it("includes accrued interest in the balance during the term", () => {
    const { ledger } = calculateFd({ ...FD, annualRate: 7.3, tenureDays: 90 });

    expect(getBalanceOn(ledger, "2027-02-09")).toBeCloseTo(100_620, 6);
  });
});

describe("payout FD", () => {
  it("discounts a monthly payout", () => {
    expect(calculateFd({ ...FD, tenureYears: 1, payout: "monthly" }).periodicPayout).toEqual({
      amount: expect.closeTo(662.27, 2),
      intervalMonths: 1,
    });
  });

  it("pays simple interest for a broken period at maturity", () => {
    const { ledger } = calculateFd({ ...FD, tenureMonths: 7, payout: "quarterly" });

    expect(ledger.entries.at(-1)).toMatchObject({
      date: "2027-08-09",
      payout: expect.closeTo(666.67, 2),
    });
  });

  it("pays four quarters in 365 days that end before a leap year's anniversary", () => {
    expect(
      calculateFd({ ...FD, startDate: "2028-01-09", tenureDays: 365, payout: "quarterly" }),
    ).toMatchObject({ endDate: "2029-01-08", totalPayout: expect.closeTo(8000, 6) });
  });

  it("has no periodic payout when the term is shorter than the interval", () => {
    expect(calculateFd({ ...FD, tenureMonths: 2, payout: "quarterly" }).periodicPayout).toBeNull();
  });
});

describe("post office time deposit", () => {
  it("pays out rounded interest yearly and never reinvests it", () => {
    expect(
      calculateFd({ ...FD, provider: "POST_OFFICE", annualRate: 7.5, tenureYears: 5 }),
    ).toMatchObject({
      periodicPayout: { amount: 7714, intervalMonths: 12 },
      totalPayout: 38_570,
      finalBalance: 100_000,
    });
  });
});

describe("isTaxSaverFd", () => {
  it.each([
    ["BANK", 5, true, true],
    ["BANK", 5, false, false],
    ["BANK", 3, true, false],
    ["POST_OFFICE", 5, false, true],
    ["POST_OFFICE", 3, true, false],
  ])("%s for %i years with isTaxSaver=%s is %s", (provider, tenureYears, isTaxSaver, expected) => {
    expect(isTaxSaverFd({ ...FD, provider, tenureYears, isTaxSaver })).toBe(expected);
  });
});
