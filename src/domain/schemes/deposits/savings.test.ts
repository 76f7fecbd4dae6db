import { calculateSavings } from "./savings";

// 3.65% a year is 0.01% a day.
const BANK = {
  provider: "BANK",
  startDate: "2026-04-01",
  annualRate: 3.65,
  initialDeposit: 100_000,
  monthlyDeposit: 0,
  tenureMonths: 12,
  passbookBalance: null,
};
const POST_OFFICE = { ...BANK, provider: "POST_OFFICE", annualRate: 4 };

function listCredits(input) {
  return calculateSavings(input).ledger.entries.filter((entry) => entry.interest > 0);
}

describe("bank savings", () => {
  it("credits interest at each quarter end", () => {
    expect(listCredits(BANK).map((entry) => entry.date)).toEqual([
      "2026-06-30",
      "2026-09-30",
      "2026-12-31",
      "2027-03-31",
    ]);
  });

  it("earns on the previous quarter's credit", () => {
    expect(listCredits(BANK)[1].interest).toBeCloseTo(928.37, 2);
  });

  it("earns on each deposit from its own date", () => {
    const input = { ...BANK, initialDeposit: 0, monthlyDeposit: 10_000 };

    // 91, 61 and 30 days.
    expect(listCredits(input)[0].interest).toBeCloseTo(182, 6);
  });

  it("credits a part quarter on the end date", () => {
    const [credit] = listCredits({ ...BANK, tenureMonths: 1 });

    expect(credit).toMatchObject({ date: "2026-05-01", interest: expect.closeTo(300, 6) });
  });

  it("includes the days before the passbook date in the next credit", () => {
    const passbookBalance = { amount: 200_000, date: "2026-09-15" };

    expect(listCredits({ ...BANK, passbookBalance })[0].interest).toBeCloseTo(1840, 6);
  });
});

describe("post office savings", () => {
  it("credits interest once a year, on 31 March", () => {
    expect(listCredits({ ...POST_OFFICE, startDate: "2026-04-10" })).toMatchObject([
      { date: "2027-03-31", interest: 4000 },
    ]);
  });

  it("pays nothing for the month of a deposit after the 10th", () => {
    expect(listCredits({ ...POST_OFFICE, startDate: "2026-04-11" })[0].interest).toBe(3667);
  });

  it("pays nothing on a balance under 500", () => {
    expect(calculateSavings({ ...POST_OFFICE, initialDeposit: 499 }).totalInterest).toBe(0);
  });
});
