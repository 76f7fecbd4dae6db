import { calculateLoan } from "@/domain/loans/calculate-loan";
import { buildCalculation } from "@test/household/calculations";

import { buildAccountSnapshot, calculateTermProgress } from "./account-snapshot";

const TODAY = "2027-01-09";

function buildSnapshot(type, inputOverrides, today = TODAY) {
  return buildAccountSnapshot(buildCalculation(type, inputOverrides), today);
}

describe("balance", () => {
  it("is the schedule's after nine EMIs", () => {
    const { schedule } = calculateLoan(buildCalculation("HOME_LOAN").input).result;
    const { balance } = buildSnapshot("HOME_LOAN");

    expect(balance).toBe(schedule[8].balance);
    expect(balance).toBeCloseTo(4_926_162, 0);
  });

  it("is the passbook balance on its date", () => {
    expect(
      buildSnapshot("SIP", { passbookBalance: { amount: 123_456, date: TODAY } }).balance,
    ).toBe(123_456);
  });
});

describe("status", () => {
  it.each([
    ["2026-03-13", "FUTURE"],
    ["2026-03-14", "RUNNING"],
    ["2027-03-14", "RUNNING"],
    ["2027-03-15", "ENDED"],
  ])("of an FD on %s is %s", (today, expectedStatus) => {
    expect(buildSnapshot("FD", {}, today).status).toBe(expectedStatus);
  });

  it.each(["SAVINGS", "SIP", "LUMPSUM", "SWP", "ELSS"])(
    "of %s after its term is PROJECTION_ENDED",
    (type) => {
      expect(buildSnapshot(type, {}, "2040-01-01").status).toBe("PROJECTION_ENDED");
    },
  );

  it("of a depleted SWP is ENDED", () => {
    expect(buildSnapshot("SWP", { principal: 20_000 }).status).toBe("ENDED");
  });
});

describe("monthlyOutflow", () => {
  it.each([
    ["HOME_LOAN", 43_391],
    ["RD", 5_000],
    ["PPF", 12_500],
    ["PMJJB", 36],
    ["EPF", 6_000],
    ["FD", 0],
    ["SWP", 0],
  ])("of %s is %d", (type, expectedAmount) => {
    expect(buildSnapshot(type).monthlyOutflow).toBeCloseTo(expectedAmount, 0);
  });

  it("excludes an opening deposit made today", () => {
    expect(
      buildSnapshot("SAVINGS", { startDate: TODAY, monthlyDeposit: 2_000 }).monthlyOutflow,
    ).toBe(2_000);
  });

  it("follows a step-up", () => {
    expect(
      buildSnapshot("SIP", { startDate: "2025-04-01", stepUpPercent: 10 }).monthlyOutflow,
    ).toBeCloseTo(11_000);
  });

  it("is 0 once SSY deposits have stopped", () => {
    expect(buildSnapshot("SSY", {}, "2042-01-01").monthlyOutflow).toBe(0);
  });

  it.each([
    ["ONE_TIME", 10, 43_391],
    ["YEARLY", 12, 53_391],
    ["YEARLY", 36, 43_391],
  ])("with a %s prepayment from month %d is %d", (frequency, month, expectedAmount) => {
    const prepayments = [{ month, amount: 120_000, mode: "REDUCE_TENURE", frequency }];

    expect(buildSnapshot("HOME_LOAN", { prepayments }).monthlyOutflow).toBeCloseTo(
      expectedAmount,
      0,
    );
  });
});

describe("nextEvent", () => {
  it.each([
    ["FD", "END", "2027-03-14", 535_930],
    ["NSC", "END", "2031-04-01", 144_903],
    ["HOME_LOAN", "PAYMENT", "2027-01-31", 43_391],
    ["SCSS", "PAYOUT", "2027-04-01", 20_500],
    ["PMJJB", "PAYMENT", "2027-06-01", 436],
  ])("of %s is %s on %s", (type, kind, date, amount) => {
    expect(buildSnapshot(type).nextEvent).toEqual({
      kind,
      date,
      amount: expect.closeTo(amount, 0),
    });
  });

  it("includes a payout dated today", () => {
    expect(buildSnapshot("MIS", {}, "2027-02-01").nextEvent.date).toBe("2027-02-01");
  });

  it("is null when only a projection ends", () => {
    expect(buildSnapshot("LUMPSUM", { years: 1 }).nextEvent).toBeNull();
  });
});

describe("timelineEvents", () => {
  it("lists a loan's last payment without its EMIs", () => {
    expect(buildSnapshot("CAR_LOAN", { tenureMonths: 12 }).timelineEvents).toMatchObject([
      { kind: "END", date: "2027-03-31" },
    ]);
  });

  it("lists a future deposit once", () => {
    expect(buildSnapshot("PPF", { startDate: "2027-04-01" }).timelineEvents).toEqual([
      { kind: "START", date: "2027-04-01", amount: 150_000 },
    ]);
  });

  it("lists 12 monthly payouts when one is dated today", () => {
    expect(buildSnapshot("MIS", {}, "2027-02-01").timelineEvents).toHaveLength(12);
  });

  it("gives the end of a cover no amount", () => {
    expect(buildSnapshot("PMSB", { age: 68 }).timelineEvents).toEqual([
      { kind: "END", date: "2027-05-31", amount: 0 },
    ]);
  });
});

it("measures progress from startDate, not from the passbook date", () => {
  const snapshot = buildSnapshot("SIP", {
    startDate: "2022-01-09",
    passbookBalance: { amount: 800_000, date: TODAY },
  });

  expect(calculateTermProgress(snapshot, TODAY)).toBe(0.5);
});
