import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { calculateTaxPlan } from "./tax-plan";

function getAdvanceTax(fields, today = "2025-12-20") {
  return calculateTaxPlan(buildTaxInput(fields), today).advanceTax;
}

/** A tax of 1,24,800, of which TDS leaves 1,00,000. */
function getSchedule(advanceTax, today) {
  return getAdvanceTax(
    { otherIncome: 1_600_000, taxPaid: { otherTds: 24_800, advanceTax } },
    today,
  );
}

describe("advance tax liability", () => {
  it("is unknown until tax paid is entered", () => {
    expect(getAdvanceTax({ yearlySalary: 1_800_000 })).toEqual({ status: "TAX_PAID_UNKNOWN" });
  });

  it.each([246_000, 2_000_000])(
    "does not arise from age 60 on interest of %d",
    (depositInterest) => {
      const pensioner = {
        ageBand: "60-79",
        yearlySalary: 350_000,
        currentRegime: "old",
        taxPaid: { otherTds: 0 },
      };

      expect(getAdvanceTax({ ...pensioner, depositInterest })).toEqual({ status: "SENIOR_EXEMPT" });
    },
  );

  it("does not arise in December for a salary with TDS on course", () => {
    const taxPaid = { salaryTds: { amount: 100_533, throughMonthOffset: 7 } };

    expect(getAdvanceTax({ yearlySalary: 1_800_000, taxPaid })).toEqual({
      status: "BELOW_THRESHOLD",
    });
  });

  it.each([
    [9_999, "BELOW_THRESHOLD"],
    [10_000, "LIABLE"],
  ])("of %d has the status %s", (liability, expected) => {
    const taxPaid = { otherTds: 124_800 - liability };

    expect(getAdvanceTax({ otherIncome: 1_600_000, taxPaid }).status).toBe(expected);
  });

  it("is only the tax that salary TDS will not cover", () => {
    const taxPaid = { salaryTds: { amount: 100_533, throughMonthOffset: 7 }, otherTds: 20_000 };
    const fields = { yearlySalary: 1_800_000, depositInterest: 200_000, taxPaid };

    expect(getAdvanceTax(fields).liability).toBe(21_600);
  });
});

describe("instalments", () => {
  it("count a late payment towards the amount to pay", () => {
    const { instalments } = getSchedule([{ date: "2025-10-01", amount: 50_000 }]);

    expect(instalments.map(({ amountToPay }) => amountToPay)).toEqual([0, 0, 25_000, 50_000]);
  });

  it("round the amount to pay to ₹10", () => {
    const { instalments } = getSchedule([{ date: "2025-12-01", amount: 74_997 }]);

    expect(instalments.map(({ amountToPay }) => amountToPay)).toEqual([0, 0, 0, 25_000]);
  });
});

describe("section 234C interest", () => {
  it("accrues only on instalments whose date has passed", () => {
    const { instalments } = getSchedule([], "2025-12-15");

    expect(instalments.map(({ interest }) => interest)).toEqual([450, 1_350, 0, 0]);
  });

  it.each([
    [12_000, 0],
    [11_999, 90],
  ])("after a June payment of %d is %d", (amount, expected) => {
    expect(getSchedule([{ date: "2025-06-10", amount }], "2025-07-01").interest234C).toBe(expected);
  });

  it("accepts payment on the Monday after a Sunday due date", () => {
    const payments = [{ date: "2025-06-16", amount: 15_000 }];

    expect(getSchedule(payments, "2025-07-01").interest234C).toBe(0);
  });

  it("is an upper bound when the income includes gains", () => {
    const fields = { equityGains: { shortTerm: 1_000_000 }, taxPaid: { otherTds: 0 } };

    expect(getAdvanceTax(fields).isInterestUpperBound).toBe(true);
  });
});

describe("section 234B interest", () => {
  it.each([
    ["2026-03-31", 0],
    ["2026-04-01", 1_000],
    ["2026-07-31", 4_000],
  ])("with nothing paid by %s is %d", (today, expected) => {
    expect(getSchedule([], today).interest234B).toBe(expected);
  });

  it("is 0 when 90% was paid by 31 March", () => {
    const payments = [{ date: "2026-03-31", amount: 90_000 }];

    expect(getSchedule(payments, "2026-07-31").interest234B).toBe(0);
  });

  it("stops after the month in which the rest is paid", () => {
    const payments = [{ date: "2026-05-10", amount: 100_000 }];

    expect(getSchedule(payments, "2027-01-09").interest234B).toBe(2_000);
  });
});
