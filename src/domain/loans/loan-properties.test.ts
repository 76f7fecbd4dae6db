import fc from "fast-check";
import { pmt, pv } from "financial";

import { calculateLoan } from "./calculate-loan";
import { buildScheduleCsv } from "./schedule-csv";

fc.configureGlobal({ seed: 20_270_109, numRuns: 200 });

const rateArbitrary = fc.integer({ min: 0, max: 5000 }).map((basisPoints) => basisPoints / 100);

function buildLoanArbitrary([principal, tenureMonths]) {
  // The narrow range makes several rows share a month.
  const month = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: tenureMonths }));
  const prepayment = fc.record({
    month,
    amount: fc
      .integer({ min: 0, max: 3000 })
      .map((share) => Math.round((principal * share) / 100) / 100),
    mode: fc.constantFrom("REDUCE_EMI", "REDUCE_TENURE"),
    frequency: fc.constantFrom("ONE_TIME", "MONTHLY", "QUARTERLY", "YEARLY"),
  });
  const rateChange = fc.record({
    month,
    rate: rateArbitrary,
    mode: fc.constantFrom("CHANGE_EMI", "KEEP_EMI"),
  });
  return fc.record({
    principal: fc.constant(principal),
    annualRate: rateArbitrary,
    tenureMonths: fc.constant(tenureMonths),
    startMonth: fc.constant("2026-04"),
    prepayments: fc.array(prepayment, { maxLength: 6 }),
    rateChanges: fc.array(rateChange, { maxLength: 3 }),
  });
}

const principalArbitrary = fc.bigInt({ min: 1n, max: 10_000_000_000n }).map(Number);
const loanArbitrary = fc
  .tuple(principalArbitrary, fc.integer({ min: 1, max: 480 }))
  .chain(buildLoanArbitrary);
const validLoanArbitrary = loanArbitrary.filter((input) => calculateLoan(input).isValid);

function assertForValidLoans(assertion) {
  fc.assert(
    fc.property(validLoanArbitrary, (input) => assertion(input, calculateLoan(input).result)),
  );
}

function sumBy(rows, getValue) {
  return rows.reduce((total, row) => total + getValue(row), 0);
}

function parseCsvPaise(csv) {
  const lines = csv.trim().split("\r\n").slice(1);
  return lines.map((line) => {
    const cells = line.split(",").slice(2);
    const [opening, emi, principal, interest, prepayment, closing] = cells.map((cell) =>
      Number(cell.replace(".", "")),
    );
    return { opening, emi, principal, interest, prepayment, closing };
  });
}

describe("any valid loan", () => {
  it("repays the principal through EMIs and prepayments", () => {
    assertForValidLoans((input, { schedule }) => {
      expect(sumBy(schedule, (row) => row.principal + row.prepayment)).toBeCloseTo(input.principal);
    });
  });

  it("has a positive balance until the last row, where it is 0", () => {
    assertForValidLoans((_, { schedule, totalMonths }) => {
      expect(schedule.filter((row) => !(row.balance > 0))).toMatchObject([
        { month: totalMonths, balance: 0 },
      ]);
    });
  });

  it("has a totalPaid that equals the sum of its schedule", () => {
    assertForValidLoans((_, { schedule, totalPaid }) => {
      expect(sumBy(schedule, (row) => row.payment + row.prepayment)).toBeCloseTo(totalPaid);
    });
  });

  it("has CSV rows that add up to the paisa", () => {
    assertForValidLoans((input, result) => {
      const unbalancedRows = parseCsvPaise(buildScheduleCsv(input, result)).filter(
        (row) =>
          row.emi !== row.principal + row.interest ||
          row.closing !== row.opening - row.principal - row.prepayment,
      );

      expect(unbalancedRows).toEqual([]);
    });
  });

  it("has CSV columns that add up to the principal and totalInterest", () => {
    assertForValidLoans((input, result) => {
      const rows = parseCsvPaise(buildScheduleCsv(input, result));

      expect(sumBy(rows, (row) => row.principal + row.prepayment) / 100).toBe(input.principal);
      expect(sumBy(rows, (row) => row.interest) / 100).toBeCloseTo(result.totalInterest, 1);
    });
  });
});

describe("the order of entry", () => {
  function shuffleRows(input) {
    const shuffle = (rows) => fc.shuffledSubarray(rows, { minLength: rows.length });
    return fc
      .record({ prepayments: shuffle(input.prepayments), rateChanges: shuffle(input.rateChanges) })
      .map((lists) => [input, { ...input, ...lists }]);
  }

  function listImpossibleRows(input) {
    const { issues = [] } = calculateLoan(input);
    return issues
      .map(({ list, index, ...cause }) => JSON.stringify([input[list][index], cause]))
      .sort();
  }

  it("does not change the result", () => {
    fc.assert(
      fc.property(validLoanArbitrary.chain(shuffleRows), ([input, shuffledInput]) => {
        expect(calculateLoan(shuffledInput)).toEqual(calculateLoan(input));
      }),
    );
  });

  it("does not change which rows are impossible", () => {
    fc.assert(
      fc.property(loanArbitrary.chain(shuffleRows), ([input, shuffledInput]) => {
        expect(listImpossibleRows(shuffledInput)).toEqual(listImpossibleRows(input));
      }),
    );
  });
});

describe.each([1, 1e10])("principal=%d", (principal) => {
  it.each([
    [0, 1],
    [0, 480],
    [50, 1],
    [50, 480],
  ])(
    "has the closed-form balances at annualRate=%d, tenureMonths=%d",
    (annualRate, tenureMonths) => {
      const monthlyRate = annualRate / 1200;
      const payment = pmt(monthlyRate, tenureMonths, principal);
      const expectedRows = Array.from({ length: tenureMonths }, (_, index) => ({
        payment: expect.closeTo(-payment, 2),
        balance: expect.closeTo(pv(monthlyRate, tenureMonths - index - 1, payment), 2),
      }));

      const { result } = calculateLoan({
        principal,
        annualRate,
        tenureMonths,
        startMonth: "2026-04",
        prepayments: [],
        rateChanges: [],
      });

      expect(result.schedule).toMatchObject(expectedRows);
    },
  );
});
