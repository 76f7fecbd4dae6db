import fc from "fast-check";

import { AGE_BANDS } from "@/domain/age-band";
import { addDays } from "@/domain/calendar/dates";
import { buildTaxInput } from "@test/reference-cases/tax-input-builder";

import { HRA_CITIES } from "./hra";
import { calculateIncomeTax } from "./income-tax";
import { projectMonthlySalary } from "./salary";
import { calculateTaxPlan } from "./tax-plan";
import { REGIMES } from "./tax-rule-types";
import { getTaxRules, TAX_YEARS } from "./tax-rules";

fc.configureGlobal({ seed: 20270109, numRuns: 1_000 });

const emptyInput = buildTaxInput();
const GAIN_KEYS = Object.keys(emptyInput.equityGains);
const DEDUCTION_KEYS = Object.keys(emptyInput.oldDeductions);
const OTHER_INCOME_KEYS = ["savingsInterest", "depositInterest", "dividends", "otherIncome"];

const monthOffsets = fc.nat(11);
const dates = fc.nat(1_500).map((dayCount) => addDays("2024-04-01", dayCount));
const increments = fc.oneof(generateAmount(20), generateAmount(20_000), generateAmount(2_000_000));

function generateAmount(maxRupees) {
  return fc.nat(maxRupees * 100).map((paise) => paise / 100);
}

function generateOptionalAmounts(keys, maxRupees) {
  const amounts = fc.oneof(fc.constant(0), generateAmount(maxRupees));
  return Object.fromEntries(keys.map((key) => [key, amounts]));
}

function generateTaxpayer(maxMonthlySalary) {
  const amounts = generateAmount(maxMonthlySalary);
  const hraPeriods = fc.record({
    monthCount: fc.integer({ min: 1, max: 6 }),
    monthlyBasicPlusDa: amounts,
    monthlyHra: amounts,
    monthlyRent: amounts,
    city: fc.constantFrom(null, ...HRA_CITIES),
  });
  return fc.record({
    fy: fc.constantFrom(...TAX_YEARS),
    ageBand: fc.constantFrom(...AGE_BANDS),
    monthlySalary: fc.oneof(
      { weight: 1, arbitrary: fc.constant(emptyInput.monthlySalary) },
      { weight: 5, arbitrary: fc.array(fc.option(amounts), { minLength: 12, maxLength: 12 }) },
    ),
    oneTimePay: fc.array(fc.record({ monthOffset: monthOffsets, amount: amounts }), {
      maxLength: 2,
    }),
    ...generateOptionalAmounts([...OTHER_INCOME_KEYS, "employerNps"], maxMonthlySalary),
    equityGains: fc.record(generateOptionalAmounts(GAIN_KEYS, maxMonthlySalary * 2)),
    oldDeductions: fc.record(
      generateOptionalAmounts(DEDUCTION_KEYS, Math.min(maxMonthlySalary, 300_000)),
    ),
    hraPeriods: fc.array(hraPeriods, { maxLength: 2 }),
    isSpouseSenior: fc.boolean(),
    insuredParents: fc.constantFrom("NONE", "BELOW_60", "SENIOR"),
    basicPlusDa: fc.option(generateAmount(maxMonthlySalary * 2)),
    isGovernmentEmployer: fc.boolean(),
    currentRegime: fc.constantFrom(null, ...REGIMES),
    taxPaid: fc.record({
      salaryTds: fc.option(fc.record({ amount: amounts, throughMonthOffset: monthOffsets })),
      otherTds: fc.option(amounts),
      advanceTax: fc.array(fc.record({ date: dates, amount: amounts }), { maxLength: 3 }),
    }),
  });
}

// Each scale centres the yearly income near one rebate limit or surcharge threshold.
const taxpayers = fc.oneof(
  ...[80_000, 180_000, 650_000, 1_300_000, 3_000_000, 8_000_000].map(generateTaxpayer),
);

function sumField(lines, field) {
  return lines.reduce((sum, line) => sum + line[field], 0);
}

function increaseField(object, key, increment) {
  return { ...object, [key]: object[key] + increment };
}

function increaseDeduction(input, key, increment) {
  return key === "employerNps"
    ? increaseField(input, key, increment)
    : { ...input, oldDeductions: increaseField(input.oldDeductions, key, increment) };
}

function increaseIncome(input, key, increment) {
  if (key === "monthlySalary") {
    const [april, ...laterMonths] = projectMonthlySalary(input.monthlySalary);
    return { ...input, monthlySalary: [april + increment, ...laterMonths] };
  }
  if (key === "oneTimePay") {
    return { ...input, oneTimePay: [...input.oneTimePay, { monthOffset: 0, amount: increment }] };
  }
  return GAIN_KEYS.includes(key)
    ? { ...input, equityGains: increaseField(input.equityGains, key, increment) }
    : increaseField(input, key, increment);
}

/** The exception that surcharge.test.ts explains: exempt gains under both marginal reliefs. */
function isReliefException(fy, incomeKey, regimeTax) {
  return (
    !getTaxRules(fy).regimes[regimeTax.regime].rebate.isTestedOnTotalIncome &&
    incomeKey.startsWith("longTerm") &&
    regimeTax.surchargeRate === 15 &&
    regimeTax.surchargeRelief > 0
  );
}

function getCountedEmployerNps(regimeTax) {
  return regimeTax.deductions.find((line) => line.key === "employerNps")?.counted;
}

describe.each(REGIMES)("the %s regime", (regime) => {
  it("never lowers the tax as income rises", () => {
    const keys = fc.constantFrom("monthlySalary", "oneTimePay", ...OTHER_INCOME_KEYS, ...GAIN_KEYS);

    fc.assert(
      fc.property(taxpayers, keys, increments, (input, key, increment) => {
        const before = calculateIncomeTax(input)[regime];
        const after = calculateIncomeTax(increaseIncome(input, key, increment))[regime];
        fc.pre(!isReliefException(input.fy, key, after));
        // The exception that deductions.test.ts explains: a raise also lifts the 80CCD(2) cap.
        fc.pre(getCountedEmployerNps(after) === getCountedEmployerNps(before));

        expect(after.totalTax).toBeGreaterThanOrEqual(before.totalTax);
      }),
    );
  });

  it("never raises the tax as a deduction rises", () => {
    const keys = fc.constantFrom("employerNps", ...DEDUCTION_KEYS);

    fc.assert(
      fc.property(taxpayers, keys, increments, (input, key, increment) => {
        const before = calculateIncomeTax(input)[regime];
        const after = calculateIncomeTax(increaseDeduction(input, key, increment))[regime];

        expect(after.totalTax).toBeLessThanOrEqual(before.totalTax);
      }),
    );
  });

  it("has income and deduction lines that sum to the taxable income", () => {
    fc.assert(
      fc.property(taxpayers, (input) => {
        const { income, [regime]: tax } = calculateIncomeTax(input);
        const netIncome = sumField(income.lines, "amount") - sumField(tax.deductions, "counted");

        expect(netIncome + tax.roundingAdjustment).toBeCloseTo(tax.taxableIncome, 2);
        // Slab income and four gains are each rounded by at most ₹5.
        expect(Math.abs(tax.roundingAdjustment)).toBeLessThanOrEqual(25);
      }),
    );
  });

  it("has tax lines that sum to the total", () => {
    fc.assert(
      fc.property(taxpayers, (input) => {
        const tax = calculateIncomeTax(input)[regime];
        const taxAfterRebate = sumField([...tax.slabs, ...tax.gains], "tax") - tax.rebate;
        const surcharge = tax.surchargeBeforeRelief - tax.surchargeRelief;

        expect(taxAfterRebate + surcharge + tax.cess).toBe(tax.totalTax);
      }),
    );
  });

  it("has no negative figure", () => {
    fc.assert(
      fc.property(taxpayers, (input) => {
        const { taxableIncome, rebate, surcharge, totalTax } = calculateIncomeTax(input)[regime];

        expect(Math.min(taxableIncome, rebate, surcharge, totalTax)).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});

describe("any taxpayer", () => {
  it("has the same new regime result without the old regime's deductions", () => {
    fc.assert(
      fc.property(taxpayers, (input) => {
        const clearedInput = { ...input, oldDeductions: emptyInput.oldDeductions, hraPeriods: [] };

        expect(calculateIncomeTax(clearedInput).new).toEqual(calculateIncomeTax(input).new);
      }),
    );
  });

  it("saves oldRegimeSaving by raising each section to its cap", () => {
    fc.assert(
      fc.property(taxpayers, dates, (input, today) => {
        const { tax, investMore } = calculateTaxPlan(input, today);
        const filledInput = investMore.sections.reduce(
          (result, { key, unused }) => increaseDeduction(result, key, unused),
          input,
        );
        const saving = tax.old.totalTax - calculateIncomeTax(filledInput).old.totalTax;

        expect(saving).toBe(investMore.oldRegimeSaving);
      }),
    );
  });

  it("has a balance within ₹5 of the tax less the tax paid", () => {
    fc.assert(
      fc.property(taxpayers, dates, (input, today) => {
        const { balance } = calculateTaxPlan(input, today);
        fc.pre(balance !== null);
        const settledTax =
          balance.totalPaid - balance.interestPaid + balance.amountToPay - balance.refund;

        expect(Math.abs(settledTax - balance.totalTax)).toBeLessThanOrEqual(5);
      }),
    );
  });
});

describe("an employee with salary only and TDS on course", () => {
  it("owes no advance tax, whenever the TDS was entered and whatever the date", () => {
    fc.assert(
      fc.property(generateAmount(2e7), monthOffsets, dates, (yearlySalary, monthOffset, today) => {
        const { accrual } = calculateTaxPlan(buildTaxInput({ yearlySalary }), today);
        const salaryTds = {
          amount: accrual.months[monthOffset].taxToDate,
          throughMonthOffset: monthOffset,
        };
        const input = buildTaxInput({ yearlySalary, taxPaid: { salaryTds } });

        expect(calculateTaxPlan(input, today).advanceTax.status).toBe("BELOW_THRESHOLD");
      }),
    );
  });
});
