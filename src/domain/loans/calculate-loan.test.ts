import { calculateLoan } from "./calculate-loan";

const HOME_LOAN = {
  principal: 5_000_000,
  annualRate: 8.5,
  tenureMonths: 240,
  startMonth: "2026-04",
  prepayments: [],
  rateChanges: [],
};

function calculateHomeLoan(overrides = {}) {
  return calculateLoan({ ...HOME_LOAN, ...overrides });
}

function buildPrepayment(month, amount, overrides = {}) {
  return { month, amount, mode: "REDUCE_TENURE", frequency: "ONE_TIME", ...overrides };
}

function buildRateChange(month, rate, mode = "CHANGE_EMI") {
  return { month, rate, mode };
}

function matchRupees(amount) {
  return expect.closeTo(amount, 0);
}

describe("a loan without events", () => {
  it("returns the EMI, totals and end month", () => {
    expect(calculateHomeLoan().result).toMatchObject({
      emi: matchRupees(43_391),
      emiChanges: [],
      totalInterest: matchRupees(5_413_879),
      totalPaid: matchRupees(10_413_879),
      originalEndMonth: "2046-03",
      revisedEndMonth: "2046-03",
      prepaymentSavings: null,
    });
  });

  it("divides the principal equally at 0%", () => {
    const { result } = calculateHomeLoan({ annualRate: 0, tenureMonths: 100 });

    expect(result).toMatchObject({ emi: 50_000, totalInterest: 0 });
  });

  it("has 12 rows for ₹130 at 20% over 12 months", () => {
    const { result } = calculateHomeLoan({ principal: 130, annualRate: 20, tenureMonths: 12 });

    expect(result.schedule).toHaveLength(12);
  });
});

describe("prepayments", () => {
  it("keeps the EMI and ends earlier with REDUCE_TENURE", () => {
    const { result } = calculateHomeLoan({ prepayments: [buildPrepayment(24, 500_000)] });

    expect(result).toMatchObject({
      emiChanges: [],
      originalEndMonth: "2046-03",
      revisedEndMonth: "2042-06",
      prepaymentSavings: { interest: matchRupees(1_457_301), months: 45 },
    });
  });

  it("keeps the tenure and lowers the next EMI with REDUCE_EMI", () => {
    const prepayments = [buildPrepayment(24, 500_000, { mode: "REDUCE_EMI" })];

    expect(calculateHomeLoan({ prepayments }).result).toMatchObject({
      totalMonths: 240,
      emiChanges: [{ month: 25, emi: matchRupees(38_864) }],
    });
  });

  it("applies REDUCE_EMI before REDUCE_TENURE in one month", () => {
    const prepayments = [
      buildPrepayment(24, 100_000),
      buildPrepayment(24, 500_000, { mode: "REDUCE_EMI" }),
    ];

    expect(calculateHomeLoan({ prepayments }).result.emiChanges).toEqual([
      { month: 25, emi: matchRupees(38_864) },
    ]);
  });

  it.each([4_792_181, 4_792_181.5])(
    "closes the loan with %d, within ₹1 of the balance",
    (amount) => {
      const prepayments = [buildPrepayment(24, amount, { mode: "REDUCE_EMI" })];

      expect(calculateHomeLoan({ prepayments }).result).toMatchObject({
        totalMonths: 24,
        emiChanges: [],
      });
    },
  );

  it.each([
    ["MONTHLY", [5, 6, 7, 8, 9, 10]],
    ["QUARTERLY", [5, 8, 11, 14, 17, 20]],
    ["YEARLY", [5, 17, 29, 41, 53, 65]],
  ])("repeats a %s prepayment from its month", (frequency, expectedMonths) => {
    const { result } = calculateHomeLoan({
      prepayments: [buildPrepayment(5, 1000, { frequency })],
    });

    const prepaidRows = result.schedule.filter((row) => row.prepayment === 1000);
    expect(prepaidRows.slice(0, 6).map((row) => row.month)).toEqual(expectedMonths);
  });

  it("sums the rows that fall in one month", () => {
    const prepayments = [
      buildPrepayment(1, 100, { frequency: "MONTHLY" }),
      buildPrepayment(2, 2000, { frequency: "YEARLY" }),
      buildPrepayment(14, 30_000),
    ];

    expect(calculateHomeLoan({ prepayments }).result.schedule[13].prepayment).toBe(32_100);
  });

  it("stops a recurring prepayment at the balance", () => {
    const { result } = calculateHomeLoan({
      principal: 1200,
      annualRate: 0,
      tenureMonths: 12,
      prepayments: [buildPrepayment(1, 700, { frequency: "MONTHLY" })],
    });

    expect(result.schedule.map((row) => row.prepayment)).toEqual([700, 300]);
  });
});

describe("rate changes", () => {
  it("changes the EMI from the next month", () => {
    const { result } = calculateHomeLoan({ rateChanges: [buildRateChange(12, 9)] });

    expect(result.emiChanges).toEqual([{ month: 13, emi: matchRupees(44_932) }]);
  });

  it.each([
    [9, 264],
    [8.5, 240],
  ])("with KEEP_EMI at %d percent runs for %d months", (rate, totalMonths) => {
    const { result } = calculateHomeLoan({ rateChanges: [buildRateChange(12, rate, "KEEP_EMI")] });

    expect(result).toMatchObject({ totalMonths, emiChanges: [] });
  });

  it("works from the tenure that a prepayment left", () => {
    const { result } = calculateHomeLoan({
      prepayments: [buildPrepayment(24, 500_000)],
      rateChanges: [buildRateChange(36, 9)],
    });

    expect(result).toMatchObject({
      totalMonths: 195,
      emiChanges: [{ month: 37, emi: matchRupees(44_558) }],
    });
  });

  it("applies after the prepayments of its month", () => {
    const outcome = calculateHomeLoan({
      prepayments: [buildPrepayment(12, 1_000_000)],
      rateChanges: [buildRateChange(12, 11, "KEEP_EMI")],
    });

    expect(outcome.isValid).toBe(true);
  });

  it("keeps the EMI when a rounded-up tenure absorbs a small rise", () => {
    const { result } = calculateHomeLoan({
      prepayments: [buildPrepayment(24, 500_000)],
      rateChanges: [buildRateChange(36, 8.501)],
    });

    expect(result).toMatchObject({ totalMonths: 195, emiChanges: [] });
  });
});

describe("originalInterest", () => {
  it("ignores prepayments and rate changes", () => {
    const { result } = calculateHomeLoan({
      prepayments: [buildPrepayment(1, 500_000)],
      rateChanges: [buildRateChange(1, 9)],
    });

    expect(result.originalInterest).toEqual(matchRupees(5_413_879));
  });
});

describe("prepaymentSavings", () => {
  it("compares with a loan that has the same rate changes", () => {
    const { result } = calculateHomeLoan({
      prepayments: [buildPrepayment(24, 5_000_000, { frequency: "YEARLY" })],
      rateChanges: [buildRateChange(12, 9, "KEEP_EMI")],
    });

    expect(result).toMatchObject({ totalMonths: 24, prepaymentSavings: { months: 240 } });
  });

  it("is null when the loan is impossible without its prepayments", () => {
    const { result } = calculateHomeLoan({
      prepayments: [buildPrepayment(6, 1_000_000)],
      rateChanges: [buildRateChange(12, 11, "KEEP_EMI")],
    });

    expect(result.prepaymentSavings).toBeNull();
  });
});

describe("issues", () => {
  it("gives the balance that a one-time prepayment exceeds", () => {
    const prepayments = [buildPrepayment(60, 1000), buildPrepayment(24, 4_792_183)];

    expect(calculateHomeLoan({ prepayments }).issues).toEqual([
      { list: "prepayments", index: 1, code: "EXCEEDS_BALANCE", balance: matchRupees(4_792_181) },
    ]);
  });

  it("gives the EMI and the interest that it no longer covers", () => {
    const rateChanges = [buildRateChange(12, 11, "KEEP_EMI")];

    expect(calculateHomeLoan({ rateChanges }).issues).toMatchObject([
      { code: "EMI_BELOW_INTEREST", emi: matchRupees(43_391), interest: matchRupees(44_921) },
    ]);
  });

  it("gives the tenure that passes 480 months", () => {
    const rateChanges = [buildRateChange(12, 10.5, "KEEP_EMI")];

    expect(calculateHomeLoan({ rateChanges }).issues).toEqual([
      { list: "rateChanges", index: 0, code: "TENURE_TOO_LONG", totalMonths: 522 },
    ]);
  });

  it("reports both rate changes of one month", () => {
    const rateChanges = [buildRateChange(12, 9), buildRateChange(6, 8), buildRateChange(12, 10)];

    expect(calculateHomeLoan({ rateChanges }).issues).toEqual([
      { list: "rateChanges", index: 0, code: "DUPLICATE_MONTH" },
      { list: "rateChanges", index: 2, code: "DUPLICATE_MONTH" },
    ]);
  });

  it.each(["ONE_TIME", "MONTHLY"])("reports a %s prepayment in the last month", (frequency) => {
    const prepayments = [buildPrepayment(240, 1000, { frequency })];

    expect(calculateHomeLoan({ prepayments }).issues).toEqual([
      { list: "prepayments", index: 0, code: "AFTER_LOAN_END", lastMonth: 240 },
    ]);
  });

  it("reports every row after the end that a prepayment set", () => {
    const { issues } = calculateHomeLoan({
      prepayments: [
        buildPrepayment(200, 1000),
        buildPrepayment(24, 500_000),
        buildPrepayment(220, 1000, { frequency: "YEARLY" }),
      ],
      rateChanges: [buildRateChange(210, 9)],
    });

    expect(issues).toEqual([
      { list: "prepayments", index: 0, code: "AFTER_LOAN_END", lastMonth: 195 },
      { list: "rateChanges", index: 0, code: "AFTER_LOAN_END", lastMonth: 195 },
      { list: "prepayments", index: 2, code: "AFTER_LOAN_END", lastMonth: 195 },
    ]);
  });
});
